import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PlotPoint } from './plotGeometry';

/** Larger than any label or marker. */
const BOX_SIZE = 80;

interface PlotItemProps {
  point: PlotPoint;
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Centres `children` on `point`, in a parent whose centre is the plot's. */
export function PlotItem({ point, style, children }: PlotItemProps) {
  const offset = { marginLeft: point.x - BOX_SIZE / 2, marginTop: point.y - BOX_SIZE / 2 };
  return (
    <Animated.View aria-hidden style={[styles.box, offset, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
