import * as z from 'zod';
import { hasUniqueValues, weekdaySchema } from './fieldSchemas';

export const reminderSettingSchema = z.object({
  enabled: z.boolean(),
  /** Local time, `HH:mm`. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  weekdays: z.array(weekdaySchema).refine(hasUniqueValues),
});

export type ReminderSetting = z.infer<typeof reminderSettingSchema>;
