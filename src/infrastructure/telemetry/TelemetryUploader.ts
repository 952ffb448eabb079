import axios from 'axios';
import type { TelemetryQueue } from './TelemetryQueue';

const MAX_BATCH_SIZE = 50;
const BATCH_DELAY_MS = 10_000;
const REQUEST_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface Connectivity {
  isOnline(): Promise<boolean>;
  addOnlineListener(listener: () => void): void;
}

export interface UploadOptions {
  endpointUrl: string;
  /** The same for every installation of one release. */
  client: { appVersion: string | undefined; platform: string };
  connectivity: Connectivity;
}

/** Sends the queue in batches. A batch leaves the queue only after a 2xx response. */
export class TelemetryUploader {
  /** Set while an upload is waiting or running. */
  private abortController: AbortController | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly queue: TelemetryQueue,
    private readonly options: UploadOptions,
  ) {}

  /** Does nothing if an upload is already waiting or running, so no event shortens a backoff. */
  scheduleUpload(delayMs = BATCH_DELAY_MS): void {
    if (this.abortController) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.timer = setTimeout(() => void this.runUpload(signal), delayMs);
  }

  cancelUpload(): void {
    clearTimeout(this.timer);
    this.abortController?.abort();
    this.abortController = null;
  }

  private async runUpload(signal: AbortSignal): Promise<void> {
    const [{ status }] = await Promise.allSettled([this.sendBatches(signal)]);
    if (signal.aborted) return;

    this.abortController = null;
    if (status === 'rejected') {
      this.scheduleUpload(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  private async sendBatches(signal: AbortSignal): Promise<void> {
    const { endpointUrl, client, connectivity } = this.options;
    // React Native sends cookies by default, and a cookie could identify the installation.
    const config = { signal, timeout: REQUEST_TIMEOUT_MS, withCredentials: false };

    while (await connectivity.isOnline()) {
      const events = await this.queue.listOldestEvents(MAX_BATCH_SIZE);
      if (events.length === 0) return;
      await axios.post(endpointUrl, { ...client, events }, config);
      await this.queue.removeEvents(events);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }
}
