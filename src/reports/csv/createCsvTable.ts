import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../models/fieldSchemas';

export interface CsvTable {
  headings: string[];
  rows: string[][];
}

export interface CsvColumn<Item> {
  heading: string;
  getValue: (item: Item) => string | number | null;
}

/** A spreadsheet shows these marks as stray characters, and they can hide a leading `=`. */
const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function toCellText(value: string | number | null): string {
  return String(value ?? '').replace(BIDI_CONTROLS, '');
}

export function createCsvTable<Item>(items: Item[], columns: CsvColumn<Item>[]): CsvTable {
  return {
    headings: columns.map(({ heading }) => toCellText(heading)),
    rows: items.map((item) => columns.map(({ getValue }) => toCellText(getValue(item)))),
  };
}

/** Two decimals after a dot, without grouping or symbol, in every language. */
export function formatCsvAmount(amount: MinorUnits): string {
  return (amount / MINOR_UNITS_PER_UNIT).toFixed(2);
}
