import { computeOval } from '@/domain/aurora/oval';
import { getPrimaryModel } from '@/domain/aurora/ovalModel';
import type { GeoPosition } from '@/domain/geo/position';
import { computeAuroraInstant } from '@/domain/tonight/instant';
import { formatInstantHeadline, type InstantHeadline } from '@/domain/tonight/instantText';

import type { GlobeInput } from './scene/types';

/** The card's answer for the time and the oval that the globe shows. */
export function computeHeadline(
  { timeMs, kp, epochYear, layers }: GlobeInput,
  observer: GeoPosition | null,
  isOffline: boolean,
): InstantHeadline {
  switch (kp.coverage) {
    case 'none':
      return {
        title: isOffline ? 'Connect to load forecast' : 'Loading forecast…',
        detail: 'The oval appears with the first forecast',
      };
    case 'gap':
      return { title: 'No forecast', detail: 'The Kp value for this time is missing' };
    case 'beyond':
      return { title: 'Beyond the forecast', detail: 'The dimmed oval keeps the last forecast Kp' };
    case 'forecast': {
      if (!observer)
        return { title: 'Aurora tonight?', detail: 'Choose a place to see your chance' };
      const oval = computeOval({
        model: getPrimaryModel(layers),
        kp: kp.ovalKp,
        timeMs,
        epochYear,
      });
      return formatInstantHeadline(computeAuroraInstant(oval, observer));
    }
  }
}
