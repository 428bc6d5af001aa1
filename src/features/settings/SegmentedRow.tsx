import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

import { RowIcon } from './RowIcon';

const TITLE_WIDTH = 92;
const MIN_CONTROL_WIDTH = 152;

interface SegmentedRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** The control wraps below the title when large text leaves no room beside it. */
export function SegmentedRow<Value>({
  icon,
  title,
  options,
  value,
  onValueChange,
}: SegmentedRowProps<Value>) {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const labels = options.map((option) => option.label);
  return (
    <View style={styles.row}>
      <View style={{ width: TITLE_WIDTH * Math.max(1, fontScale) }}>
        <ListRow title={title} leading={<RowIcon name={icon} />} />
      </View>
      <SegmentedControl
        values={labels}
        // On Android the package uses each test ID as the segment's accessibility label.
        testIDS={labels}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={({ nativeEvent }) => {
          haptics.playSelection();
          onValueChange(options[nativeEvent.selectedSegmentIndex].value);
        }}
        appearance="dark"
        backgroundColor={colors.surfaceMuted}
        tintColor={colors.accent}
        fontStyle={{ color: colors.textPrimary, fontSize: 14 }}
        activeFontStyle={{ color: colors.onAccent, fontSize: 14, fontWeight: '700' }}
        style={[styles.control, { width: MIN_CONTROL_WIDTH * fontScale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  control: { flexGrow: 1, maxWidth: '100%', height: MIN_TOUCH_SIZE, marginVertical: spacing.sm },
});
