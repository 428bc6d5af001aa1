import { expect, type Locator, type Page } from '@playwright/test';
import { MathUtils } from 'three';

import { SECOND_MS } from '@/domain/time/duration';

import { drawTouches } from './overlay';
import { dispatchTouches, type Gesture, getCenter } from '../../e2e/support/gestures';

const TAP_SECONDS = 0.2;
const SKIPPED_FRAME_MS = 100;
const SETTLING_FRAME_COUNT = 4;
const VISIBILITY_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Records a page whose clock is paused. Each frame advances that clock by one frame interval, so
 * the result is smooth however long a frame takes to render.
 */
export class Recorder {
  /** JPEG images. */
  readonly frames: Buffer[] = [];

  constructor(
    private readonly page: Page,
    private readonly framesPerSecond: number,
  ) {}

  /** Awaits `updatePage` before each frame, with an eased `fraction` that ends at 1. */
  async recordMotion(
    durationSeconds: number,
    updatePage?: (fraction: number) => Promise<void>,
  ): Promise<void> {
    const frameCount = this.countFrames(durationSeconds);
    for (let frameNumber = 1; frameNumber <= frameCount; frameNumber++) {
      await updatePage?.(MathUtils.smoothstep(frameNumber, 0, frameCount));
      this.frames.push(await this.captureNextFrame());
    }
  }

  /** Repeats one capture. */
  async recordStill(durationSeconds: number): Promise<void> {
    const frame = await this.captureNextFrame();
    this.frames.push(...Array<Buffer>(this.countFrames(durationSeconds)).fill(frame));
  }

  async recordGesture(durationSeconds: number, gesture: Gesture): Promise<void> {
    await dispatchTouches(this.page, gesture, this.countFrames(durationSeconds), async (points) => {
      await drawTouches(this.page, points);
      this.frames.push(await this.captureNextFrame());
    });
    await drawTouches(this.page, []);
  }

  async recordTap(locator: Locator): Promise<void> {
    const center = await getCenter(locator);
    await drawTouches(this.page, [center]);
    await this.recordMotion(TAP_SECONDS);
    await drawTouches(this.page, []);
    await this.page.touchscreen.tap(center.x, center.y);
  }

  /** Runs unrecorded frames until `locator` is visible and its screen has been laid out and drawn. */
  async skipUntilVisible(locator: Locator): Promise<void> {
    await expect(async () => {
      await this.page.clock.fastForward(SKIPPED_FRAME_MS);
      expect(await locator.isVisible()).toBe(true);
    }).toPass({ intervals: [0], timeout: VISIBILITY_TIMEOUT_MS });
    for (let frameIndex = 0; frameIndex < SETTLING_FRAME_COUNT; frameIndex++) {
      await this.page.clock.fastForward(SKIPPED_FRAME_MS);
      // Layout events wait for the browser to render, which a capture forces.
      await this.captureNextFrame();
    }
  }

  private async captureNextFrame(): Promise<Buffer> {
    // Unlike runFor, fastForward runs a single animation frame.
    await this.page.clock.fastForward(Math.round(SECOND_MS / this.framesPerSecond));
    return this.page.screenshot({ type: 'jpeg', quality: 95, caret: 'initial' });
  }

  private countFrames(durationSeconds: number): number {
    return Math.ceil(durationSeconds * this.framesPerSecond);
  }
}
