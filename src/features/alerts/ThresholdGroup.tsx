import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { THRESHOLD_OPTIONS } from '@/domain/alerts/thresholds';
import type { StormThreshold } from '@/domain/settings/settings';
import { RowGroup } from '@/features/settings/RowGroup';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings, updateSettings } from '@/state/settings';
import { getStormColorName } from '@/theme/colors';

export function ThresholdGroup() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { stormThreshold } = useAppSelector(selectSettings);

  const setThreshold = (level: StormThreshold) => {
    haptics.playSelection();
    dispatch(updateSettings({ stormThreshold: level }));
  };

  return (
    <RowGroup
      role="radiogroup"
      title="Alert me from"
      footnote="Each place has a fair chance from that level up. Days are NOAA’s averages over a solar cycle. While it is night at your first station, an alert is silent unless the storm is within 3 hours and a station will be dark."
    >
      {THRESHOLD_OPTIONS.map(({ level, name, kp, reach, frequency }) => (
        <ListRow
          key={level}
          role="radio"
          aria-checked={level === stormThreshold}
          title={`${name} · Kp ${kp}`}
          description={`As far as ${reach}\n${frequency}`}
          leading={<Pill label={`G${level}`} color={getStormColorName(level)} />}
          trailing={
            level === stormThreshold ? (
              <Icon name="checkmark-circle" size={24} color="accent" />
            ) : (
              <Icon name="ellipse-outline" size={24} color="textSecondary" />
            )
          }
          onPress={() => setThreshold(level)}
        />
      ))}
    </RowGroup>
  );
}
