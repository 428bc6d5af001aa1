import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings, updateSettings } from '@/state/settings';

import { RowGroup } from './RowGroup';
import { RowIcon } from './RowIcon';
import { SegmentedRow } from './SegmentedRow';

const UNITS_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const CLOCK_OPTIONS = [
  { value: '24h', label: '24-hour' },
  { value: '12h', label: '12-hour' },
] as const;

export function DisplayGroup() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowGroup title="Display">
      <SegmentedRow
        icon="speedometer-outline"
        title="Units"
        options={UNITS_OPTIONS}
        value={settings.units}
        onValueChange={(units) => dispatch(updateSettings({ units }))}
      />
      <SegmentedRow
        icon="time-outline"
        title="Clock"
        options={CLOCK_OPTIONS}
        value={settings.clock}
        onValueChange={(clock) => dispatch(updateSettings({ clock }))}
      />
      <SwitchRow
        title="Night vision"
        description="Dim red, for eyes used to the dark"
        leading={<RowIcon name="eye-outline" />}
        value={settings.nightVision}
        onValueChange={(nightVision) => dispatch(updateSettings({ nightVision }))}
      />
    </RowGroup>
  );
}
