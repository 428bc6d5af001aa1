import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StepSlider } from '@/components/StepSlider';
import { MIN_EPOCH_YEAR } from '@/domain/aurora/ovalModel';
import { selectCurrentYear } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectEpochYear, updateSettings } from '@/state/settings';
import { spacing } from '@/theme/tokens';

const PRESET_YEARS = [MIN_EPOCH_YEAR, 1950, 2000];

export function EpochPicker() {
  const dispatch = useAppDispatch();
  const epochYear = useAppSelector(selectEpochYear);
  const currentYear = useAppSelector(selectCurrentYear);
  // The current year is stored as null, so that the epoch keeps following the calendar.
  const selectYear = (year: number) =>
    dispatch(updateSettings({ epochYear: year >= currentYear ? null : year }));

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <AppText variant="overline" role="heading">
            Magnetic epoch
          </AppText>
          <AppText variant="caption">The poles drift, and the ovals with them</AppText>
        </View>
        <AppText variant="title" aria-hidden>
          {epochYear}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="One year earlier"
          disabled={epochYear <= MIN_EPOCH_YEAR}
          onPress={() => selectYear(epochYear - 1)}
        />
        <View style={styles.flexible}>
          <StepSlider
            label="Magnetic epoch"
            valueText={String(epochYear)}
            value={epochYear}
            min={MIN_EPOCH_YEAR}
            max={currentYear}
            onValueChange={selectYear}
          />
        </View>
        <IconButton
          icon="add"
          label="One year later"
          disabled={epochYear >= currentYear}
          onPress={() => selectYear(epochYear + 1)}
        />
      </View>
      <View style={styles.row}>
        {[...PRESET_YEARS, currentYear].map((year) => (
          <Button
            key={year}
            label={String(year)}
            aria-selected={year === epochYear}
            variant={year === epochYear ? 'primary' : 'secondary'}
            style={styles.preset}
            onPress={() => selectYear(year)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1, gap: 2 },
  preset: { flex: 1, paddingHorizontal: 0 },
});
