import * as z from 'zod';

export const MINOR_UNITS_PER_UNIT = 100;
/** In minor units. */
export const MAX_AMOUNT = 99_999_999_00;
export const MAX_PERCENT = 100;
export const MAX_NOTE_LENGTH = 200;

/** A local calendar day, `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** An integer count of hundredths of the currency unit. */
export type MinorUnits = number;

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export const idSchema = z.int().nonnegative();
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const percentSchema = z.number().min(0).max(MAX_PERCENT);
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

export function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function createNameSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}
