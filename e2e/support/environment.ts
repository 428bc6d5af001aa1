import path from 'node:path';

import { PROJECT_ROOT } from '@dev/commands/serverProcess';
import { DEV_PORT_OFFSET, getDevPorts, getLoopbackUrl } from '@dev/ports';

/** Differs from the development offset, so that the tests can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = DEV_PORT_OFFSET + 10;
export const TEST_PORTS = getDevPorts(TEST_PORT_OFFSET);

export const APP_URL = getLoopbackUrl(TEST_PORTS.metro);
export const SERVER_URL = getLoopbackUrl(TEST_PORTS.server);
export const EXPORT_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');
