import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { LayerId } from '@/domain/settings/settings';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectLayers, toggleLayer } from '@/state/settings';
import { spacing } from '@/theme/tokens';

import { EpochPicker } from './EpochPicker';
import { LAYER_OPTIONS, LAYER_SECTIONS } from './layerOptions';

const LAYER_IDS = Object.keys(LAYER_OPTIONS) as LayerId[];

/** Covers half of the screen, so that the view behind it shows each change. */
export function LayersSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Layers" height="50%" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {LAYER_SECTIONS.map((section) => (
          <View key={section}>
            <AppText variant="overline" role="heading">
              {section}
            </AppText>
            {LAYER_IDS.filter((id) => LAYER_OPTIONS[id].section === section).map((id) => (
              <LayerRow key={id} layerId={id} />
            ))}
          </View>
        ))}
        <EpochPicker />
      </ScrollView>
    </Sheet>
  );
}

function LayerRow({ layerId }: { layerId: LayerId }) {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectLayers(state)[layerId]);
  const { title, description, icon, color = 'textSecondary' } = LAYER_OPTIONS[layerId];
  return (
    <SwitchRow
      title={title}
      description={description}
      leading={<Icon name={icon} color={color} />}
      value={isEnabled}
      onValueChange={() => dispatch(toggleLayer(layerId))}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingBottom: spacing.sm } });
