import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** The server receives the device's credential and stations, so only HTTPS is accepted. */
export function parseServerUrl(value: unknown): string {
  const result = httpsUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`OVALIS_SERVER_URL must be an HTTPS URL; received ${JSON.stringify(value)}`);
  }
  return result.data;
}
