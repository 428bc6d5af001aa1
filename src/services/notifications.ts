import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushToken } from './http/pushGateway';

/** The system prompts while it is "requestable"; only its settings can change "denied". */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

type Unsubscribe = () => void;

export interface Notifications {
  /** Never shows a system prompt. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Needs no permission. Rejects without a push service, and may never settle offline. */
  fetchPushToken: () => Promise<PushToken>;
  /** Reports that the push service replaced the token. `listener` may fetch the new one. */
  subscribeToTokenRotation: (listener: () => void) => Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  subscribeToTaps: (listener: () => void) => Unsubscribe;
}

// Shows a push that arrives in the foreground. Its channel or payload can still make it silent.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

let lastTokenValue: string | undefined;

/** Idempotent. The server addresses the channels by these IDs. */
async function createAndroidChannels(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync('storm-alerts', {
    name: 'Storm alerts',
    description: 'A geomagnetic storm is forecast or under way.',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await ExpoNotifications.setNotificationChannelAsync('storm-alerts-silent', {
    name: 'Quiet storm alerts',
    description: 'Alerts at night that are no reason to get up yet.',
    importance: ExpoNotifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

/**
 * Android 13 and later report the status "denied" before the first prompt, and `granted` whenever
 * the runtime permission is held, even while notifications are disabled.
 */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function fetchTokenValue(): Promise<string> {
  lastTokenValue = String((await ExpoNotifications.getDevicePushTokenAsync()).data);
  return lastTokenValue;
}

export const deviceNotifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    if (Platform.OS === 'android') await createAndroidChannels();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async fetchPushToken() {
    if (Platform.OS === 'android') {
      // Settings restored from a backup turn alerts on without a permission request.
      await createAndroidChannels();
      return { platform: 'android', value: await fetchTokenValue() };
    }
    // An App Store build has no provisioning profile, so its environment is null.
    const environment = await getIosPushNotificationServiceEnvironmentAsync();
    const apnsEnvironment = environment === 'development' ? 'sandbox' : 'production';
    return { platform: 'ios', value: await fetchTokenValue(), apnsEnvironment };
  },

  subscribeToTokenRotation(listener) {
    // The event also fires on every fetch, so reporting an unchanged token would loop.
    const subscription = ExpoNotifications.addPushTokenListener(({ data }) => {
      const previousValue = lastTokenValue;
      lastTokenValue = String(data);
      if (previousValue !== undefined && previousValue !== lastTokenValue) listener();
    });
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    const reportTap = () => {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    if (ExpoNotifications.getLastNotificationResponse()) reportTap();
    return () => subscription.remove();
  },
};
