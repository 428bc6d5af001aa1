import type { Notifications } from '@/services/notifications';

import { loadStandInPushToken } from '../standInPushToken';

const subscribeToNothing = () => () => undefined;

/** A push for the preview ends at the stand-in provider, so the browser needs no permission. */
export const browserNotifications: Notifications = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  fetchPushToken: loadStandInPushToken,
  subscribeToTokenRotation: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
};
