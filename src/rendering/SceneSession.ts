import type { WebGLRenderer } from 'three';

import { SECOND_MS } from '@/domain/time/duration';

import { TextureQueue } from './TextureQueue';
import { disposeObject } from './disposeObject';
import type {
  Appearance,
  HostContext,
  RenderContext,
  SceneView,
  SharedUniforms,
  Viewport,
} from './types';

/**
 * Keeps the time precise in a 32-bit float. The aurora drifts by multiples of 0.001 hours of MLT per
 * second, so it completes whole turns in this period and does not jump.
 */
const ANIMATION_PERIOD_MS = 24_000 * SECOND_MS;

export interface Surface {
  renderer: WebGLRenderer;
  presentFrame: () => void;
}

export interface SceneProps<Input> {
  input: Input;
  viewport: Viewport;
  appearance: Appearance;
}

/** Everything that belongs to one GL context: the renderer, the view and its textures. */
export class SceneSession<Input, View extends SceneView<Input>> {
  readonly view: View;
  private readonly textureQueue: TextureQueue;
  private readonly sharedUniforms: SharedUniforms = {
    uNightVision: { value: 0 },
    uPixelRatio: { value: 1 },
    uAnimationSeconds: { value: 0 },
  };
  private animationMs = 0;
  private previousProps: SceneProps<Input> | null = null;

  constructor(
    private readonly surface: Surface,
    hostContext: HostContext,
    createView: (context: RenderContext) => View,
  ) {
    this.textureQueue = new TextureQueue(hostContext);
    const { loadTexture } = this.textureQueue;
    this.view = createView({ ...hostContext, loadTexture, sharedUniforms: this.sharedUniforms });
  }

  /** Returns true when the view requests another frame. */
  drawFrame(props: SceneProps<Input>, deltaMs: number): boolean {
    const { renderer, presentFrame } = this.surface;
    const { input, viewport } = props;
    const { isNightVision, isMotionReduced } = props.appearance;

    if (viewport !== this.previousProps?.viewport) {
      renderer.setDrawingBufferSize(viewport.width, viewport.height, viewport.pixelRatio);
    }
    if (input !== this.previousProps?.input) this.view.update(input);
    this.previousProps = props;

    this.sharedUniforms.uNightVision.value = Number(isNightVision);
    this.sharedUniforms.uPixelRatio.value = viewport.pixelRatio;
    if (!isMotionReduced) this.animationMs = (this.animationMs + deltaMs) % ANIMATION_PERIOD_MS;
    this.sharedUniforms.uAnimationSeconds.value = this.animationMs / SECOND_MS;

    this.textureQueue.uploadNextTexture(renderer);
    const needsNextFrame = this.view.prepareFrame({ deltaMs, viewport, isMotionReduced });
    renderer.render(this.view.scene, this.view.camera);
    presentFrame();
    return needsNextFrame;
  }

  /** expo-gl's `isContextLost` is always false, but queries on a destroyed context return nothing. */
  isContextLost(): boolean {
    const gl = this.surface.renderer.getContext();
    return !gl.getParameter(gl.VERSION);
  }

  dispose(): void {
    this.view.dispose?.();
    disposeObject(this.view.scene);
    this.textureQueue.dispose();
    this.surface.renderer.dispose();
  }
}
