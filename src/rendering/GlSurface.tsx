import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
// The package's index installs a fake `document` and adds over 2 MB to the app.
import Renderer from 'expo-three/build/Renderer';
import { useEffect, useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { useTheme } from '@/theme/ThemeContext';

import type { SceneHost } from './SceneHost';
import type { Viewport } from './types';

/** The scenes are limited by fill rate, and a ratio of 3 has 2.25 times as many pixels. */
const MAX_PIXEL_RATIO = 2;

/** Offered to screen readers in place of a gesture. */
export interface CanvasAction {
  label: string;
  onPerform: () => void;
}

export interface GlSurfaceProps<Input> {
  host: SceneHost<Input>;
  /** Memoize it: the view is updated whenever its identity changes. */
  input: Input;
  /** The spoken summary of the picture. */
  summary: string;
  actions?: readonly CanvasAction[];
}

/** Fills its parent with the host's view, and draws only while the screen is visible. */
export function GlSurface<Input>({ host, input, summary, actions }: GlSurfaceProps<Input>) {
  const { isNightVision } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isVisible = useIsScreenVisible();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [renderError, setRenderError] = useState<Error | null>(null);

  useEffect(() => {
    if (viewport)
      host.setProps({ input, viewport, appearance: { isNightVision, isMotionReduced } });
  }, [host, input, viewport, isNightVision, isMotionReduced]);
  useEffect(() => host.setRunning(isVisible), [host, isVisible]);
  useEffect(() => () => host.detachSurface(), [host]);

  // An error boundary sees only errors that are thrown during a React render.
  if (renderError) throw renderError;
  const reportError = (cause: unknown) =>
    setRenderError(new Error(`Scene rendering failed: ${String(cause)}`, { cause }));

  const attachContext = (gl: ExpoWebGLRenderingContext) => {
    try {
      const renderer = new Renderer({ gl });
      // The native view is not opaque, and three would clear it with alpha 0.
      renderer.setClearAlpha(1);
      host.attachSurface({ renderer, presentFrame: () => gl.endFrameEXP() }, reportError);
    } catch (error) {
      reportError(error);
    }
  };

  // The native buffer always has the screen's density, so a smaller view is scaled up instead.
  const pixelRatio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const scale = PixelRatio.get() / pixelRatio;
  const size = `${100 / scale}%` as const;

  // gl.drawingBufferWidth is fixed when the context is created, so the size comes from the layout.
  const updateViewport = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width > 0 && height > 0)
      setViewport({ width: width * scale, height: height * scale, pixelRatio });
  };

  return (
    <GLView
      accessible
      role="img"
      aria-label={summary}
      accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find(({ label }) => label === nativeEvent.actionName)?.onPerform()
      }
      // The shaders smooth their own edges, since Android has no multisampling.
      msaaSamples={0}
      style={[styles.surface, { width: size, height: size, transform: [{ scale }] }]}
      onContextCreate={attachContext}
      onLayout={updateViewport}
    />
  );
}

const styles = StyleSheet.create({ surface: { transformOrigin: 'left top' } });
