import type { MinorUnits } from '../../models/fieldSchemas';
import { sumBy } from '../collections/sumBy';

export function sumAmounts(items: readonly { amount: MinorUnits }[]): MinorUnits {
  return sumBy(items, (item) => item.amount);
}
