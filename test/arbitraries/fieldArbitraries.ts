import fc from 'fast-check';
import { MAX_AMOUNT } from '../../src/models/fieldSchemas';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const amount = fc.nat(MAX_AMOUNT);
export const percent = fc.nat(100_00).map((hundredths) => hundredths / 100);
export const payItemKind = fc.constantFrom('allowance', 'deduction');
