import * as z from 'zod';
import { createNameSchema, idSchema } from './fieldSchemas';

export const MAX_CATEGORY_NAME_LENGTH = 30;

export const CATEGORY_ICONS = [
  'food',
  'travel',
  'rent',
  'bills',
  'shopping',
  'health',
  'family',
  'other',
  'coffee',
  'groceries',
  'fuel',
  'car',
  'flight',
  'phone',
  'education',
  'work',
  'gift',
  'games',
  'pet',
  'fitness',
  'savings',
  'card',
  'music',
  'tools',
] as const;

/** The colours that the app offers. A backup can hold any other `#RRGGBB`. */
export const CATEGORY_COLORS = [
  { name: 'green', value: '#16A34A' },
  { name: 'teal', value: '#0D9488' },
  { name: 'skyBlue', value: '#0EA5E9' },
  { name: 'blue', value: '#2563EB' },
  { name: 'violet', value: '#7C3AED' },
  { name: 'pink', value: '#EC4899' },
  { name: 'red', value: '#E11D48' },
  { name: 'orange', value: '#F58A1F' },
  { name: 'yellow', value: '#EAB308' },
  { name: 'lime', value: '#84CC16' },
  { name: 'brown', value: '#92400E' },
  { name: 'gray', value: '#78716C' },
] as const;

export const categorySchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  icon: z.enum(CATEGORY_ICONS),
  archived: z.boolean(),
});

export type Category = z.infer<typeof categorySchema>;

/** Each `icon` is also the translation key of the category's name. */
export const STARTER_CATEGORIES = [
  { icon: 'food', color: '#16A34A' },
  { icon: 'travel', color: '#0EA5E9' },
  { icon: 'rent', color: '#F58A1F' },
  { icon: 'bills', color: '#7C3AED' },
  { icon: 'shopping', color: '#EAB308' },
  { icon: 'health', color: '#E11D48' },
  { icon: 'family', color: '#0D9488' },
  { icon: 'other', color: '#78716C' },
] as const;
