import type { Telemetry } from '../../services/Telemetry';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { buildErrorEvent } from './buildErrorEvent';
import { telemetryEventSchema } from './TelemetryEvent';
import { TelemetryQueue } from './TelemetryQueue';
import { TelemetryUploader, type UploadOptions } from './TelemetryUploader';

/** Shorter than the batch delay, because many sessions last only a few seconds. */
const LAUNCH_DELAY_MS = 1000;

export interface QueuedTelemetry extends Telemetry {
  /** Resolves when the events recorded so far are stored. */
  waitForWrites(): Promise<void>;
}

interface QueuedTelemetryOptions extends Omit<UploadOptions, 'endpointUrl'> {
  /** Without it, nothing is queued or sent. */
  endpointUrl: string | undefined;
  storage: KeyValueStorage;
}

/** Telemetry cannot report its own failure, and must never fail the action that it describes. */
function logFailure(error: unknown): void {
  console.warn('Updating the telemetry queue failed', error);
}

export function createQueuedTelemetry({
  endpointUrl,
  storage,
  client,
  connectivity,
}: QueuedTelemetryOptions): QueuedTelemetry {
  const queue = new TelemetryQueue(storage);
  /** Null until the user's choice is known, after an opt-out, and without an endpoint. */
  let uploader: TelemetryUploader | null = null;
  connectivity.addOnlineListener(() => uploader?.scheduleUpload());

  async function enqueueEvent(event: object): Promise<void> {
    if (!uploader) return;
    uploader.scheduleUpload();
    await queue.addEvent(telemetryEventSchema.parse(event));
  }

  function clearQueue(): Promise<void> {
    uploader?.cancelUpload();
    return queue.clear();
  }

  return {
    track(name: string, props?: object) {
      enqueueEvent({ ...props, name }).catch(logFailure);
    },
    recordError(error) {
      enqueueEvent(buildErrorEvent(error)).catch(logFailure);
    },
    setEnabled(isEnabled) {
      if (isEnabled && endpointUrl) {
        uploader ??= new TelemetryUploader(queue, { endpointUrl, client, connectivity });
        uploader.scheduleUpload(LAUNCH_DELAY_MS);
      } else {
        clearQueue().catch(logFailure);
        uploader = null;
      }
    },
    clearQueue,
    waitForWrites: () => queue.waitForWrites(),
  };
}
