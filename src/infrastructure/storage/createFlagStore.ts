import { Mutex } from 'async-mutex';
import { flagsSchema, type Flags } from '../../models/Flags';
import type { FlagStore } from '../../services/FlagStore';
import type { KeyValueStorage } from './KeyValueStorage';

const STORAGE_KEY = 'flags';

export function createFlagStore(storage: KeyValueStorage): FlagStore {
  const mutex = new Mutex();

  async function readFlags(): Promise<Flags> {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? {} : flagsSchema.parse(JSON.parse(json));
  }

  return {
    read: () => mutex.runExclusive(readFlags),
    update: (transform) =>
      mutex.runExclusive(async () => {
        await storage.setItem(STORAGE_KEY, JSON.stringify(transform(await readFlags())));
      }),
  };
}
