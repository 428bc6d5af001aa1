// npm run dev:storm -- <Kp>

import { setTimeout as delay } from 'node:timers/promises';

import { getStormLevel, MAX_KP } from '@/domain/forecast/kp';
import { SECOND_MS } from '@/domain/time/duration';

import { runCommand } from './runCommand';
import { SAMPLE_POLL_INTERVAL_SECONDS } from './serverEnvironment';
import { DEV_PORTS, getLoopbackUrl } from '../ports';
import type { UpstreamStatus } from '../upstream/controlRoutes';
import { formatPush } from '../upstream/receivedPush';
import { createUpstreamControl } from '../upstream/upstreamControl';

const DEFAULT_KP = '5.33';
const PUSH_WAIT_MS = 3 * SAMPLE_POLL_INTERVAL_SECONDS * SECOND_MS;

function explainMissingPush(kp: number, before: UpstreamStatus, after: UpstreamStatus): string {
  const level = getStormLevel(kp);
  if (level === 0) return `Kp ${kp} is not a storm. G1 starts at Kp 4.67.`;
  if (after.mode !== 'normal') {
    return `the stand-in upstream is ${after.mode}. Run \`npm run dev:upstream -- normal\`.`;
  }
  if (after.kpResponseCount === before.kpResponseCount) {
    return 'the server did not poll the stand-in. It is still building, has exited, or was started by dev:live.';
  }
  return (
    `either no device has alerts on with a threshold of G${level} or lower, or this storm was ` +
    `already announced at G${level} or higher. Check Settings in the app, or inject a higher Kp.`
  );
}

runCommand(async ([kpText = DEFAULT_KP]) => {
  const kp = Number(kpText.replace(',', '.'));
  if (!(kp >= 0 && kp <= MAX_KP)) {
    throw new Error(`Kp must be a number from 0 to ${MAX_KP}, not "${kpText}".`);
  }

  const upstream = createUpstreamControl(getLoopbackUrl(DEV_PORTS.upstream));
  const before = await upstream.getStatus();
  const binStart = new Date(await upstream.injectPredictedKp(kp)).toUTCString();
  console.log(`Kp ${kp} is now predicted for ${binStart}. Waiting for the server to poll…`);
  await delay(PUSH_WAIT_MS);

  const after = await upstream.getStatus();
  const pushes = after.pushes.slice(before.pushes.length);
  pushes.forEach((push) => console.log(formatPush(push)));
  if (pushes.length === 0) console.log(`No push: ${explainMissingPush(kp, before, after)}`);
});
