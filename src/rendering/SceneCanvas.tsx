import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/ErrorBoundary';

import { GlSurface, type GlSurfaceProps } from './GlSurface';

interface SceneCanvasProps<Input> extends GlSurfaceProps<Input> {
  /** Each of its gestures must set `runOnJS`: the three.js objects live on the JavaScript thread. */
  gesture?: ComposedGesture;
  /** Padding that keeps the error state clear of whatever covers the canvas. */
  errorInsets?: ViewStyle;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** Fills its parent with a 3D view and its overlays, or with an error state. */
export function SceneCanvas<Input>({
  gesture,
  errorInsets,
  children,
  ...surfaceProps
}: SceneCanvasProps<Input>) {
  const picture = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <GlSurface {...surfaceProps} />
      {children}
    </View>
  );
  // The boundary is outside the detector, whose tap would cancel a press on "Try again".
  return (
    <View style={[StyleSheet.absoluteFill, errorInsets]}>
      <ErrorBoundary title="The 3D view could not be drawn">
        {gesture ? <GestureDetector gesture={gesture}>{picture}</GestureDetector> : picture}
      </ErrorBoundary>
    </View>
  );
}
