import { View } from 'react-native';

import { type MapPickerProps, useNativeViews } from '@/components/NativeViewsContext';
import { Pill } from '@/components/Pill';
import { formatPosition } from '@/domain/geo/format';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** The map and a read-back of the position. A build without a map shows nothing here. */
export function SiteMap({ position, onPick }: MapPickerProps) {
  const styles = useStyles();
  const { MapPicker } = useNativeViews();
  if (!MapPicker) return null;
  return (
    <View style={styles.frame}>
      <MapPicker position={position} onPick={onPick} />
      <View style={styles.caption}>
        <Pill
          color={position ? 'accentHighlight' : 'textPrimary'}
          label={position ? formatPosition(position) : 'Tap the map to drop a pin'}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 170,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // At the top, because Google's logo at the bottom must stay visible.
  caption: { position: 'absolute', top: spacing.sm, alignSelf: 'center', pointerEvents: 'none' },
}));
