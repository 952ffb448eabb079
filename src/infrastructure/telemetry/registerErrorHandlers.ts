import type { QueuedTelemetry } from './createQueuedTelemetry';

const FATAL_WRITE_TIMEOUT_MS = 1000;

/** React Native types `HermesInternal` as an empty object. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

function waitForWritesOrTimeout(telemetry: QueuedTelemetry): Promise<unknown> {
  const timeout = new Promise((resolve) => setTimeout(resolve, FATAL_WRITE_TIMEOUT_MS));
  return Promise.race([telemetry.waitForWrites(), timeout]);
}

/** Reports uncaught errors and unhandled rejections. */
export function registerErrorHandlers(telemetry: QueuedTelemetry): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    telemetry.recordError(error);
    // The default handler ends the process after a fatal error, which would lose the report.
    if (isFatal) void waitForWritesOrTimeout(telemetry).then(() => defaultHandler(error, isFatal));
    else defaultHandler(error, isFatal);
  });

  // Hermes has one tracker, which in development belongs to LogBox.
  if (__DEV__) return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => telemetry.recordError(reason),
  });
}
