import { memo } from 'react';
import { View } from 'react-native';

import { ChartLabel } from '@/components/ChartLabel';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { addOpacity, getKpColorName } from '@/theme/colors';

import { getKpHeight } from './chartScale';

/** Keeps Kp 0 visible. */
const MIN_BAR_HEIGHT = 3;

interface KpBarProps {
  /** Undefined in a gap of the forecast. */
  kp: number | undefined;
  isPast: boolean;
  isSelected: boolean;
}

export const KpBar = memo(function KpBar({ kp, isPast, isSelected }: KpBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.slot, isSelected && styles.selected]}>
      {kp === undefined ? (
        <ChartLabel style={styles.missingMark}>?</ChartLabel>
      ) : (
        <View
          testID="kp-bar"
          style={[
            styles.bar,
            isPast && !isSelected && styles.past,
            {
              height: Math.max(getKpHeight(kp), MIN_BAR_HEIGHT),
              backgroundColor: colors[getKpColorName(kp)],
            },
          ]}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, justifyContent: 'flex-end', borderRadius: 3 },
  selected: {
    zIndex: 1,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accentHighlight,
    backgroundColor: addOpacity(colors.accent, 0.25),
  },
  bar: { marginHorizontal: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  past: { opacity: 0.45 },
  missingMark: { textAlign: 'center' },
}));
