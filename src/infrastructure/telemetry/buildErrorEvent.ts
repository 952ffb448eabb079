import { ERROR_TYPES, type TelemetryEvent } from './TelemetryEvent';

const MAX_FRAME_COUNT = 20;
const MAX_FRAME_LENGTH = 500;

/**
 * Captures the function name, and the script's file name and position. It omits the directory,
 * which on iOS contains an identifier of the installation.
 */
const FRAME_PATTERN =
  /^ +at ([\w$.?<>]+) \((?:address at )?(?:[^?]*\/)?([\w.-]+\.(?:jsbundle|bundle|js|tsx?))\b[^:]*(:\d+:\d+)\)$/;

function listFrames({ name, message, stack }: Error): string[] {
  // If `message` was reassigned, the text that the stack starts with is unknown.
  if (typeof stack !== 'string' || !stack.includes(message)) return [];

  const header = `${name}: ${message}`;
  return stack
    .split('\n')
    .filter((line) => line.length <= MAX_FRAME_LENGTH && FRAME_PATTERN.test(line))
    .filter((line) => !header.includes(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.replace(FRAME_PATTERN, '$1 ($2$3)'));
}

/** Keeps the type and stack frames. A message, cause or thrown value can hold a record's values. */
export function buildErrorEvent(error: unknown): TelemetryEvent {
  if (!(error instanceof Error)) return { name: 'error_thrown', type: 'NonError', frames: [] };
  const type = ERROR_TYPES.find((errorType) => errorType === error.name) ?? 'Error';
  return { name: 'error_thrown', type, frames: listFrames(error) };
}
