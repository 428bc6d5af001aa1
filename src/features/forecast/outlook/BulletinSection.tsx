import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { OutlookBlock, OutlookSection } from '@/domain/forecast/outlookText';
import type { ColorName } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

import { BulletinTable } from './BulletinTable';

/** Leads with the forecaster's rationale, which the bulletin prints last. */
export function BulletinSection({ title, blocks }: OutlookSection) {
  const rationaleIndex = blocks.findIndex(
    (block) => block.kind === 'paragraph' && block.isRationale,
  );
  const splitIndex = rationaleIndex < 0 ? blocks.length : rationaleIndex;
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <BlockList blocks={blocks.slice(splitIndex)} color="textPrimary" />
      <BlockList blocks={blocks.slice(0, splitIndex)} color="textSecondary" />
    </View>
  );
}

function BlockList({ blocks, color }: { blocks: OutlookBlock[]; color: ColorName }) {
  return blocks.map((block, index) =>
    block.kind === 'table' ? (
      <BulletinTable key={index} {...block} />
    ) : (
      <AppText key={index} color={color} selectable>
        {block.text}
      </AppText>
    ),
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
