import { unparse } from 'papaparse';
import type { CsvTable } from './createCsvTable';

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function serializeCsv({ headings, rows }: CsvTable): string {
  const csv = unparse([headings, ...rows], { newline: LINE_END, escapeFormulae: FORMULA_START });
  return BYTE_ORDER_MARK + csv + LINE_END;
}
