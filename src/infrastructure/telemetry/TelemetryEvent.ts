import * as z from 'zod';
import { SCREEN_NAMES, TELEMETRY_ACTIONS } from '../../services/Telemetry';

/** An error's `name` is assignable text, so only these are reported. */
export const ERROR_TYPES = [
  'Error',
  'AggregateError',
  'EvalError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'Invariant Violation',
  'NewerDatabaseError',
  'ZodError',
  'NonError',
] as const;

/** Parsing removes every other property. An event has no timestamp, which would date a record. */
export const telemetryEventSchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(TELEMETRY_ACTIONS) }),
  z.object({ name: z.literal('screen_viewed'), screen: z.enum(SCREEN_NAMES) }),
  z.object({
    name: z.literal('error_thrown'),
    type: z.enum(ERROR_TYPES),
    frames: z.array(z.string()),
  }),
]);

export type TelemetryEvent = z.infer<typeof telemetryEventSchema>;
