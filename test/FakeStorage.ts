import { serializeEnvelope } from '@/state/persistence/envelope';

export class FakeStorage {
  items = new Map<string, string>();
  isFull = false;

  /** `documents` maps a document's name, such as "stations", to its data. */
  constructor(documents = {}) {
    for (const [name, data] of Object.entries(documents)) {
      this.items.set(`ovalis/${name}`, serializeEnvelope(data));
    }
  }

  getItem = async (key) => this.items.get(key) ?? null;

  setItem = async (key, value) => {
    if (this.isFull) throw new Error(`No space left to write ${key}`);
    this.items.set(key, value);
  };
}
