import * as z from 'zod';
import { createNameSchema } from './fieldSchemas';
import { LANGUAGES } from './Language';

/** date-fns patterns. */
export const DATE_FORMATS = [
  'dd/MM/yyyy',
  'MM/dd/yyyy',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
  'yyyy/MM/dd',
  'yyyy-MM-dd',
] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
const MAX_CURRENCY_SYMBOL_LENGTH = 5;
/** No part of a symbol may read as a number. */
export const CURRENCY_SYMBOL_PATTERN = /^(?![.,-])\D*$/;
export const MAX_SLIP_NAME_LENGTH = 60;
/** The last day that exists in every month. */
export const MAX_PAY_CYCLE_START_DAY = 28;

export const appSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  /** The symbol shown with amounts. */
  currency: createNameSchema(MAX_CURRENCY_SYMBOL_LENGTH).regex(CURRENCY_SYMBOL_PATTERN),
  dateFormat: z.enum(DATE_FORMATS),
  appearance: z.enum(APPEARANCES),
  analyticsEnabled: z.boolean(),
  payCycleStartDay: z.int().min(1).max(MAX_PAY_CYCLE_START_DAY),
  employeeName: createNameSchema(MAX_SLIP_NAME_LENGTH).nullable(),
  employerName: createNameSchema(MAX_SLIP_NAME_LENGTH).nullable(),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = {
  language: 'en',
  currency: '₹',
  dateFormat: 'dd/MM/yyyy',
  appearance: 'system',
  analyticsEnabled: true,
  payCycleStartDay: 1,
  employeeName: null,
  employerName: null,
};
