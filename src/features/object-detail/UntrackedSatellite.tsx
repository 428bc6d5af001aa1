import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { ScreenTitle } from '@/components/ScreenTitle';
import { getSatelliteLink } from '@/domain/links';
import { isTleExpired } from '@/domain/satellites/satellite';
import type { SatelliteTle } from '@/domain/satellites/tle';
import { useTleRetryAction } from '@/features/satellites/useTleRetryAction';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectTles } from '@/state/satellites';

import { ObjectActions } from './ObjectActions';

const MESSAGES = {
  expired: {
    picture: 'time-outline',
    title: 'Its orbit is out of date',
    message:
      'The last known orbit is more than 14 days old, too old to say where it is. Go online to update it.',
  },
  decayed: {
    picture: 'flame-outline',
    title: 'No longer in orbit',
    message: 'By its last known orbit, it has fallen back into the atmosphere.',
  },
  unlisted: {
    picture: 'radio-outline',
    title: 'No longer tracked',
    message: 'It is not in the latest list of satellites.',
  },
} as const;

function getCause(tle: SatelliteTle | undefined, nowMs: number): keyof typeof MESSAGES {
  if (!tle) return 'unlisted';
  return isTleExpired(tle, nowMs) ? 'expired' : 'decayed';
}

/** Says why a satellite has no position. */
export function UntrackedSatellite({ noradId }: { noradId: number }) {
  const tle = useAppSelector(selectTles).find((candidate) => candidate.noradId === noradId);
  const cause = getCause(tle, useAppSelector(selectNowMs));
  const retryAction = useTleRetryAction();
  return (
    <>
      <ScreenTitle overline="Satellite" title={tle?.name ?? `Number ${noradId}`} />
      <MessageState {...MESSAGES[cause]}>
        {cause === 'expired' && <Button label="Update orbits" icon="refresh" {...retryAction} />}
        <ObjectActions link={getSatelliteLink(noradId)} />
      </MessageState>
    </>
  );
}
