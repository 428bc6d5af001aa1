import type { AssetReader } from '@/services/assetReader';

import { type SceneProps, SceneSession, type Surface } from './SceneSession';
import type { RenderContext, SceneView } from './types';

const NOMINAL_FRAME_MS = 1000 / 60;
const MAX_FRAME_MS = 100;

/**
 * The frame loop of one canvas. It outlives GL contexts, draws only on request, and schedules
 * nothing while it is paused.
 */
export class SceneHost<Input, View extends SceneView<Input> = SceneView<Input>> {
  private session: SceneSession<Input, View> | null = null;
  private reportError: ((error: unknown) => void) | null = null;
  private props: SceneProps<Input> | null = null;
  private isRunning = false;
  private frameRequestId: number | null = null;
  private previousFrameMs: number | null = null;

  constructor(
    private readonly assetReader: AssetReader,
    private readonly createView: (context: RenderContext) => View,
  ) {}

  /** Null while there is no GL context. */
  getView(): View | null {
    return this.session?.view ?? null;
  }

  /** Builds the view on a new GL context, replacing the view of the previous one. */
  attachSurface(surface: Surface, reportError: (error: unknown) => void): void {
    this.detachSurface();
    const { assetReader, requestFrame } = this;
    this.reportError = reportError;
    this.session = new SceneSession(
      surface,
      { assetReader, requestFrame, reportError },
      this.createView,
    );
    this.requestFrame();
  }

  detachSurface(): void {
    this.cancelFrame();
    this.session?.dispose();
    this.session = null;
  }

  setProps(props: SceneProps<Input>): void {
    this.props = props;
    this.requestFrame();
  }

  setRunning(isRunning: boolean): void {
    this.isRunning = isRunning;
    if (isRunning) this.requestFrame();
    else this.cancelFrame();
  }

  readonly requestFrame = (): void => {
    if (this.isRunning && this.session)
      this.frameRequestId ??= requestAnimationFrame(this.drawFrame);
  };

  private cancelFrame(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.previousFrameMs = null;
  }

  private readonly drawFrame = (frameMs: number): void => {
    this.frameRequestId = null;
    if (!this.session || !this.props) return;
    const deltaMs =
      this.previousFrameMs === null ? NOMINAL_FRAME_MS : frameMs - this.previousFrameMs;
    try {
      const needsNextFrame = this.session.drawFrame(this.props, Math.min(deltaMs, MAX_FRAME_MS));
      this.previousFrameMs = needsNextFrame ? frameMs : null;
      if (needsNextFrame) this.requestFrame();
    } catch (error) {
      // Android destroys the context of a hidden screen, and a frame can precede its replacement.
      if (!this.session.isContextLost()) this.reportError?.(error);
    }
  };
}
