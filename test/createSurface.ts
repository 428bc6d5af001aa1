import { WebGLRenderer } from 'three';

import type { SceneProps, Surface } from '@/rendering/SceneSession';

import type { RecordingGl } from './RecordingGl';

/** Lets a test or a benchmark run a view without React. */
export function createSurface({ context }: RecordingGl): Surface {
  const canvas = new EventTarget() as HTMLCanvasElement;
  return { renderer: new WebGLRenderer({ canvas, context }), presentFrame: context.endFrameEXP };
}

export function createSceneProps<Input>(input: Input): SceneProps<Input> {
  return {
    input,
    viewport: { width: 390, height: 844, pixelRatio: 3 },
    appearance: { isNightVision: false, isMotionReduced: false },
  };
}
