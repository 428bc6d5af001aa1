import { useEffect, useEffectEvent, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TWILIGHT_LABELS } from '@/domain/astronomy/bodyText';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { formatCompassHeadline } from '@/domain/compass/snapshotText';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import type { SkySelection } from './model/selection';
import { type CardText, formatSelection } from './model/selectionText';

/** Describes the selection, or the aurora when there is none, and announces each new selection. */
export function useCardText(snapshot: SkySnapshot, selection: SkySelection | null): CardText {
  const { haptics } = useServices();
  const units = useAppSelector(selectUnits);
  const text = useMemo((): CardText => {
    const { position, timeMs, aurora, sun } = snapshot;
    if (selection) return formatSelection(selection, position, timeMs);
    if (aurora) return { overline: 'Aurora forecast', ...formatCompassHeadline(aurora, units) };
    return {
      overline: 'No aurora forecast',
      title: TWILIGHT_LABELS[getTwilightPhase(sun.elevationDeg)],
      detail: 'Tap a star, or aim the laser, to name it.',
    };
  }, [snapshot, selection, units]);

  const announceSelection = useEffectEvent(() => {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`${text.title}. ${text.overline}`);
  });
  useEffect(() => {
    if (selection) announceSelection();
  }, [selection]);

  return text;
}
