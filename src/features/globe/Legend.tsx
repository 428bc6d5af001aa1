import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getEnabledModels } from '@/domain/aurora/ovalModel';
import { LAYER_OPTIONS } from '@/features/layers/layerOptions';
import { useAppSelector } from '@/state/hooks';
import { selectLayers } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

/** Names the colors of the ovals, unless the default model is the only one. */
export function Legend() {
  const styles = useStyles();
  const models = getEnabledModels(useAppSelector(selectLayers));
  if (models.length === 1 && models[0] === 'kpBoundary') return null;
  return (
    <View style={styles.legend}>
      {models.length === 0 && <AppText variant="captionBold">No oval model is on</AppText>}
      {models.map((model) => (
        <View key={model} style={styles.entry}>
          <Icon name="ellipse" size={10} color={model} />
          <AppText variant="captionBold">{LAYER_OPTIONS[model].title}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: addOpacity(colors.background, 0.75),
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
