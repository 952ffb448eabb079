import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { telemetryEventSchema, type TelemetryEvent } from './TelemetryEvent';

const STORAGE_KEY = 'telemetryQueue';
const MAX_EVENT_COUNT = 200;

function parseEvents(json: string | null): TelemetryEvent[] {
  if (json === null) return [];
  try {
    return telemetryEventSchema.array().parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Discarding the unreadable ${STORAGE_KEY}`, error);
    return [];
  }
}

/** Unsent events, oldest first. Operations run in the order of their calls. */
export class TelemetryQueue {
  private readonly mutex = new Mutex();
  private cachedEvents: TelemetryEvent[] | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  /** A full queue drops its oldest event. */
  addEvent(event: TelemetryEvent): Promise<void> {
    return this.updateEvents((events) => [...events, event].slice(-MAX_EVENT_COUNT));
  }

  listOldestEvents(maxCount: number): Promise<TelemetryEvent[]> {
    return this.mutex.runExclusive(async () => (await this.loadEvents()).slice(0, maxCount));
  }

  /** `sentEvents` are objects that `listOldestEvents` returned. */
  removeEvents(sentEvents: TelemetryEvent[]): Promise<void> {
    return this.updateEvents((events) => events.filter((event) => !sentEvents.includes(event)));
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.cachedEvents = [];
      return this.storage.removeItem(STORAGE_KEY);
    });
  }

  waitForWrites(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async loadEvents(): Promise<TelemetryEvent[]> {
    this.cachedEvents ??= parseEvents(await this.storage.getItem(STORAGE_KEY));
    return this.cachedEvents;
  }

  private updateEvents(transform: (events: TelemetryEvent[]) => TelemetryEvent[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cachedEvents = transform(await this.loadEvents());
      await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.cachedEvents));
    });
  }
}
