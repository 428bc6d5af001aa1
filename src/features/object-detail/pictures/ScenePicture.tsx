import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChartLabel } from '@/components/ChartLabel';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SceneHost } from '@/rendering/SceneHost';
import type { RenderContext, SceneView } from '@/rendering/types';
import { useServices } from '@/services/ServicesContext';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

interface ScenePictureProps {
  /** Read once, on mount. The view's input is the current time. */
  createView: (context: RenderContext) => SceneView<number>;
  summary: string;
  caption?: string;
  aspectRatio?: number;
  /** Drawn over the canvas. */
  children?: ReactNode;
}

export function ScenePicture({
  createView,
  summary,
  caption,
  aspectRatio = 1.55,
  children,
}: ScenePictureProps) {
  const styles = useStyles();
  const { assetReader } = useServices();
  const nowMs = useAppSelector(selectNowMs);
  const [host] = useState(() => new SceneHost<number>(assetReader, createView));
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <SceneCanvas host={host} input={nowMs} summary={summary} />
      {children}
      {caption !== undefined && (
        <View style={styles.caption}>
          <ChartLabel>{caption}</ChartLabel>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: addOpacity(colors.background, 0.75),
  },
}));
