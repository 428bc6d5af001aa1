import type { Services } from '@/services/services';

/** Copies the raw value of `key` to a new key, so that a later write to `key` destroys nothing. */
export async function backUpDocument({ storage, clock }: Services, key: string): Promise<void> {
  const text = await storage.getItem(key);
  if (text !== null) await storage.setItem(`${key}/backup/${clock.getTimeMs()}`, text);
}
