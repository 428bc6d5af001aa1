import type { MotionSensor } from '@/services/motionSensor';

import { createAttitude } from '../createAttitude';

const query = new URLSearchParams(window.location.search);
const attitude = createAttitude(Number(query.get('heading')), Number(query.get('pitch')));

/** A motionless device at the URL's magnetic `?heading=` and optional `&pitch=`, in degrees. */
export const browserMotionSensor: MotionSensor = {
  isAvailable: () => Promise.resolve(query.has('heading') && Number.isFinite(attitude.w)),
  subscribe: (listener) => {
    const timer = setTimeout(() => listener(attitude));
    return () => clearTimeout(timer);
  },
};
