import { expect } from '@playwright/test';

import { assertPortsAreFree } from '@dev/commands/assertPortsAreFree';
import { prepareServerEnvironment } from '@dev/commands/serverEnvironment';
import { type ServerProcess, startServerProcess } from '@dev/commands/serverProcess';
import { LOOPBACK_ADDRESS } from '@dev/ports';

import { SERVER_URL, TEST_PORTS } from './environment';

/** The real server binary, connected to the stand-in upstream. */
export class TestServer {
  readonly url = SERVER_URL;
  private readonly environment: Record<string, string>;
  private serverProcess?: ServerProcess;

  constructor(dataDirectory: string) {
    this.environment = {
      ...prepareServerEnvironment({ ports: TEST_PORTS, dataDirectory }),
      CARGO_TERM_QUIET: 'true',
      OVALIS_LOG_LEVEL: 'error',
      OVALIS_POLL_INTERVAL_SECONDS: '1',
    };
  }

  async start(): Promise<void> {
    await assertPortsAreFree({ server: TEST_PORTS.server }, LOOPBACK_ADDRESS);
    this.serverProcess = startServerProcess(this.environment);
    // /tles answers 503 until the first download, and the app does not retry it at once.
    await expect(async () => {
      expect((await fetch(`${this.url}/tles`)).status).toBe(200);
    }).toPass({ intervals: [100], timeout: 60_000 });
  }

  async stop(): Promise<void> {
    await this.serverProcess?.stop();
  }

  /** Starts a new process on the same database. */
  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }
}
