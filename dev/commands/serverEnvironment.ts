import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type DevPorts, getLoopbackUrl, LOOPBACK_ADDRESS } from '../ports';
import { FCM_TOKEN_PATH } from '../upstream/pushRoutes';

/** How often the server polls the stand-in upstream. */
export const SAMPLE_POLL_INTERVAL_SECONDS = 2;

interface ServerOptions {
  ports: DevPorts;
  /** Receives the database and the provider keys. */
  dataDirectory: string;
  bindAddress?: string;
  /** Leaves the server on the real NOAA and CelesTrak. Pushes still go to the stand-in. */
  isLive?: boolean;
}

/** Writes throwaway provider keys and returns the variables that configure the Rust server. */
export function prepareServerEnvironment(options: ServerOptions): Record<string, string> {
  const { ports, dataDirectory, bindAddress = LOOPBACK_ADDRESS, isLive = false } = options;
  const upstreamUrl = getLoopbackUrl(ports.upstream);
  const apnsUrl = getLoopbackUrl(ports.apns);
  mkdirSync(dataDirectory, { recursive: true });

  return {
    OVALIS_BIND_ADDRESS: `${bindAddress}:${ports.server}`,
    // Separate databases keep sample satellites and storms out of a live session.
    OVALIS_DATABASE_PATH: path.join(dataDirectory, isLive ? 'live.sqlite' : 'sample.sqlite'),
    OVALIS_APNS_KEY_PATH: writeApnsKey(dataDirectory),
    OVALIS_APNS_KEY_ID: 'DEVKEY0000',
    OVALIS_APNS_TEAM_ID: 'DEVTEAM000',
    OVALIS_APNS_PRODUCTION_URL: apnsUrl,
    OVALIS_APNS_SANDBOX_URL: apnsUrl,
    OVALIS_FCM_SERVICE_ACCOUNT_PATH: writeFcmServiceAccount(dataDirectory, upstreamUrl),
    OVALIS_FCM_BASE_URL: upstreamUrl,
    ...(!isLive && {
      OVALIS_NOAA_BASE_URL: upstreamUrl,
      OVALIS_CELESTRAK_BASE_URL: upstreamUrl,
      OVALIS_POLL_INTERVAL_SECONDS: String(SAMPLE_POLL_INTERVAL_SECONDS),
    }),
  };
}

function writeApnsKey(dataDirectory: string): string {
  const keyPath = path.join(dataDirectory, 'apns-key.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyPath, formatPem(privateKey));
  return keyPath;
}

function writeFcmServiceAccount(dataDirectory: string, upstreamUrl: string): string {
  const accountPath = path.join(dataDirectory, 'fcm-service-account.json');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const account = {
    type: 'service_account',
    project_id: 'ovalis-dev',
    private_key: formatPem(privateKey),
    client_email: 'push@ovalis-dev.invalid',
    token_uri: upstreamUrl + FCM_TOKEN_PATH,
  };
  writeFileSync(accountPath, JSON.stringify(account));
  return accountPath;
}

function formatPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
