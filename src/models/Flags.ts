import * as z from 'zod';
import { timestampSchema } from './fieldSchemas';

export const flagsSchema = z.object({
  /** Setup was saved or skipped, or a backup was restored. */
  setupFinished: z.boolean().optional(),
  /** Mirrors `analyticsEnabled: false`, so that an opt-out survives Delete All Data. */
  analyticsOptedOut: z.boolean().optional(),
  /** The last restore or Delete All Data. Notifications delivered earlier write nothing. */
  dataResetAt: timestampSchema.optional(),
  /** Notification permission was denied or revoked. Undefined if the user was never asked. */
  notificationsBlocked: z.boolean().optional(),
  backupSavedAt: timestampSchema.optional(),
  backupPromptDismissedAt: timestampSchema.optional(),
  /** The direction for which the app has already restarted, which prevents a restart loop. */
  restartedForDirection: z.enum(['ltr', 'rtl']).optional(),
});

/** State of this installation. It is not part of a backup. */
export type Flags = z.infer<typeof flagsSchema>;
