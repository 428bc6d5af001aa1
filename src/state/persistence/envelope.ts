import { z } from 'zod';

export const STORAGE_VERSION = 1;

/** Every stored value is this envelope as JSON. */
export const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}
