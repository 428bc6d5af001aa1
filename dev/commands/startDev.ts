// npm run dev [-- --kp-forecast <path>] [<Expo options>]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseKpForecast } from '@/domain/forecast/parseKpForecast';
import type { KpForecastBin } from '@/domain/forecast/types';

import { assertPortsAreFree } from './assertPortsAreFree';
import { type DevOptions, parseDevOptions } from './devOptions';
import { runCommand } from './runCommand';
import { prepareServerEnvironment } from './serverEnvironment';
import { PROJECT_ROOT, startServerProcess } from './serverProcess';
import { DEV_PORTS } from '../ports';
import { formatPush } from '../upstream/receivedPush';
import { startUpstream } from '../upstream/startUpstream';

const SERVER_FEATURES = 'place search, satellites and storm alerts';

function readRecording(recordingPath: string): KpForecastBin[] {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const callerDirectory = String(process.env.INIT_CWD ?? '.');
  const text = readFileSync(path.resolve(callerDirectory, recordingPath), 'utf8');
  try {
    return parseKpForecast(text, Date.now());
  } catch (cause) {
    throw new Error(`${recordingPath} is not a NOAA Kp forecast response.`, { cause });
  }
}

/** Gives Expo the terminal, and resolves when Expo exits or this process is told to stop. */
async function runExpo({ expoArgs, isLive }: DevOptions): Promise<number> {
  const args = ['start', 'dev', '--dev-client', '--port', String(DEV_PORTS.metro), ...expoArgs];
  const expo = spawn('expo', args, {
    cwd: PROJECT_ROOT,
    // Ovalis uses none of Expo's hosted services, so its CLI needs no internet.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_DEV_LIVE: isLive ? '1' : '' },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

runCommand(async (args) => {
  const options = parseDevOptions(args);
  const { bindAddress, isLive, kpForecastPath } = options;
  const recordedBins = kpForecastPath === undefined ? undefined : readRecording(kpForecastPath);
  await assertPortsAreFree(DEV_PORTS, bindAddress);

  const upstream = await startUpstream({
    ports: DEV_PORTS,
    bindAddress,
    recordedBins,
    onPush: (push) => console.log(formatPush(push)),
  });

  console.log(`The server's first build takes a few minutes; only ${SERVER_FEATURES} wait for it.`);
  const dataDirectory = path.join(PROJECT_ROOT, 'dev/.data');
  const server = startServerProcess(
    prepareServerEnvironment({ ports: DEV_PORTS, dataDirectory, bindAddress, isLive }),
  );
  let isStopping = false;
  const reportServerExit = (cause: string) => {
    if (!isStopping) console.error(`${cause} The app runs without ${SERVER_FEATURES}.`);
  };
  server.exited.then(
    () => reportServerExit('The server has exited; its output is above.'),
    (error: Error) => reportServerExit(error.message),
  );

  try {
    process.exitCode = await runExpo(options);
  } finally {
    isStopping = true;
    await server.stop();
    await upstream.stop();
  }
});
