import * as z from 'zod';
import { dateSchema } from '../../src/models/fieldSchemas';
import { LANGUAGES } from '../../src/models/Language';
import { SCENARIOS } from '../demo/buildScenarioRecords';

const FAILURES = [
  'open',
  'newerDatabase',
  'load',
  'slowLoad',
  'write',
  'permission',
  'save',
  'print',
  'render',
] as const;

const previewOptionsSchema = z.object({
  scenario: z.enum(SCENARIOS).optional(),
  language: z.enum(LANGUAGES).optional(),
  today: dateSchema.optional(),
  fail: z.enum(FAILURES).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the page's query parameters, which docs/development.md lists. */
export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

/** Removes the parameters that write data, so that a reload keeps what was entered since. */
export function removeSeedParameters(): void {
  const url = new URL(location.href);
  url.searchParams.delete('scenario');
  url.searchParams.delete('language');
  history.replaceState(null, '', url);
}
