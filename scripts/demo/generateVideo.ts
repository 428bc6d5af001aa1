/**
 * Usage: npm run generate:video. Records assets/video/demo.mp4, with ffmpeg from PATH.
 * DEMO_FRAMES_PER_SECOND=5 gives a quick draft.
 */
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { Recorder } from './Recorder';
import { openDemoApp } from './demoApp';
import { addOverlay, CAPTION_HEIGHT } from './overlay';
import { TOUR_SCENES } from './tour';
import { pauseClock } from '../../e2e/support/clock';
import { expect, test } from '../../e2e/support/fixtures';

const OUTPUT_PATH = path.join(__dirname, '../../assets/video/demo.mp4');
const FRAMES_PER_SECOND = Number(process.env.DEMO_FRAMES_PER_SECOND ?? 30);
const MAX_FILE_BYTES = 5_000_000;

test.use({
  // 588 × 1266 pixels: yuv420p needs even dimensions.
  viewport: { width: 392, height: 844 },
  deviceScaleFactor: 1.5,
  contextOptions: { reducedMotion: 'no-preference' },
});

test.beforeAll('check that ffmpeg is on PATH', () => {
  execFileSync('ffmpeg', ['-version']);
});

test('record the demonstration video', async ({ page, upstream }) => {
  await openDemoApp(page, upstream, { top: CAPTION_HEIGHT, bottom: 0 });
  await pauseClock(page);
  await addOverlay(page);

  const recorder = new Recorder(page, FRAMES_PER_SECOND);
  for (const recordScene of TOUR_SCENES) {
    await recordScene(page, recorder);
    console.log(`${recordScene.name}: ${recorder.frames.length} frames in total`);
  }
  encodeVideo(recorder.frames);

  expect(statSync(OUTPUT_PATH).size).toBeLessThan(MAX_FILE_BYTES);
});

function encodeVideo(jpegFrames: Buffer[]): void {
  const options = [
    '-y -loglevel error',
    `-f image2pipe -framerate ${FRAMES_PER_SECOND} -codec:v mjpeg -i -`,
    // JPEG is full-range BT.601, and phone decoders expect limited-range BT.709.
    '-vf scale=out_range=tv:out_color_matrix=bt709,format=yuv420p',
    '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709',
    '-codec:v libx264 -preset slow -crf 20 -level 4.0 -movflags +faststart',
  ];
  execFileSync('ffmpeg', [...options.join(' ').split(' '), OUTPUT_PATH], {
    input: Buffer.concat(jpegFrames),
  });
}
