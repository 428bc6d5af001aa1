import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getStormLevel } from '@/domain/forecast/kp';
import type { OutlookTable } from '@/domain/forecast/outlookText';
import { createThemedStyles } from '@/theme/ThemeContext';
import { getStormColorName } from '@/theme/colors';
import type { ColorName } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

export function BulletinTable({ caption, columns, rows }: OutlookTable) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <AppText variant="captionBold">{caption}</AppText>
      <View aria-hidden style={styles.row}>
        <View style={styles.rowLabel} />
        {columns.map((column) => (
          <AppText key={column} variant="caption" style={styles.cell}>
            {column}
          </AppText>
        ))}
      </View>
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          aria-label={[label, ...cells.map((cell, index) => `${columns[index]}: ${cell}`)].join(
            '. ',
          )}
          style={styles.row}
        >
          <AppText variant="caption" style={styles.rowLabel}>
            {label}
          </AppText>
          {cells.map((cell, index) => (
            <AppText
              key={index}
              variant="caption"
              color={getCellColorName(cell)}
              style={styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A storm's cell reads, for example, "5.67 (G2)". */
function getCellColorName(cell: string): ColorName {
  return cell.includes('(G') ? getStormColorName(getStormLevel(parseFloat(cell))) : 'textPrimary';
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rowLabel: { flex: 1 },
  cell: { flex: 1, paddingLeft: spacing.xs },
}));
