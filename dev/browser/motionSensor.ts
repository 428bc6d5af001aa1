import type { MotionSensor } from '@/services/motionSensor';

import { createAttitude } from '../createAttitude';

const parseQuery = () => new URLSearchParams(window.location.search);

function readAttitude() {
  const query = parseQuery();
  return createAttitude(Number(query.get('heading')), Number(query.get('pitch')));
}

/**
 * A device at the URL's magnetic `?heading=` and optional `&pitch=`, in degrees. It emits one
 * reading on subscription, and another on each `popstate` event.
 */
export const browserMotionSensor: MotionSensor = {
  isAvailable: () =>
    Promise.resolve(parseQuery().has('heading') && Number.isFinite(readAttitude().w)),
  subscribe: (listener) => {
    const emitReading = () => listener(readAttitude());
    const timer = setTimeout(emitReading);
    window.addEventListener('popstate', emitReading);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('popstate', emitReading);
    };
  },
};
