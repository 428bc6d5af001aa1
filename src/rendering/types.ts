import type { Camera, IUniform, Object3D, Scene, Texture } from 'three';

import type { AssetReader } from '@/services/assetReader';

/** The canvas size in points, and the pixels per point. */
export interface Viewport {
  width: number;
  height: number;
  pixelRatio: number;
}

export interface Appearance {
  isNightVision: boolean;
  isMotionReduced: boolean;
}

export interface Frame {
  /** Since the previous frame; one nominal frame after an idle period. */
  deltaMs: number;
  viewport: Viewport;
  isMotionReduced: boolean;
}

/** `createMaterial` declares these in every shader. */
export interface SharedUniforms {
  /** 1 in night vision, otherwise 0. */
  uNightVision: IUniform<number>;
  uPixelRatio: IUniform<number>;
  /** Drives decorative motion. It stands still when the user reduces motion. */
  uAnimationSeconds: IUniform<number>;
}

export interface HostContext {
  assetReader: AssetReader;
  requestFrame: () => void;
  /** Replaces the canvas with its error state. */
  reportError: (error: unknown) => void;
}

/** What a view and its layers may use. It lives as long as one GL context. */
export interface RenderContext extends HostContext {
  sharedUniforms: SharedUniforms;
  /** Returns at once with a null value, which samples as black until the image is uploaded. */
  loadTexture: (moduleId: number) => IUniform<Texture | null>;
}

/** One visual element. Whatever `object` holds when the view closes is disposed with it. */
export interface Layer<Input> {
  object: Object3D;
  update: (input: Input) => void;
}

/** A 3D view. It is rebuilt with each GL context, so camera state must live outside it. */
export interface SceneView<Input> {
  scene: Scene;
  camera: Camera;
  /** Called at most once per frame, and only when the input has changed. */
  update: (input: Input) => void;
  /** Called before each frame is drawn. Returns true to request another frame. */
  prepareFrame: (frame: Frame) => boolean;
  /** Releases what is not reachable from `scene`, such as a cache. */
  dispose?: () => void;
}
