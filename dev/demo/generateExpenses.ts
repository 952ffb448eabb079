import { getDateInMonth } from '../../src/domain/dates/isoMonths';
import type { Expense } from '../../src/models/Expense';
import type { IsoMonth } from '../../src/models/fieldSchemas';
import type { Random } from './createRandom';

/** `categoryId` is the 1-based position in `STARTER_CATEGORIES`, and prices are in tens of rupees. */
const PURCHASES = [
  { categoryId: 1, kind: 'personal', note: 'Lunch with the team', minPrice: 12, maxPrice: 36 },
  { categoryId: 1, kind: 'personal', note: 'Groceries', minPrice: 30, maxPrice: 110 },
  { categoryId: 1, kind: 'personal', note: null, minPrice: 4, maxPrice: 18 },
  { categoryId: 2, kind: 'work', note: 'Auto to the depot', minPrice: 8, maxPrice: 22 },
  { categoryId: 2, kind: 'personal', note: 'Metro card', minPrice: 20, maxPrice: 50 },
  { categoryId: 4, kind: 'personal', note: 'Mobile recharge', minPrice: 24, maxPrice: 60 },
  { categoryId: 5, kind: 'work', note: 'Work gloves', minPrice: 20, maxPrice: 70 },
  { categoryId: 6, kind: 'personal', note: 'Pharmacy', minPrice: 15, maxPrice: 80 },
] as const;
const RENT = { categoryId: 3, kind: 'personal', note: null, minPrice: 700, maxPrice: 700 } as const;

export function generateExpenses(
  months: IsoMonth[],
  expensesPerMonth: number,
  random: Random,
): Expense[] {
  return months.flatMap((month, monthIndex) =>
    Array.from({ length: expensesPerMonth }, (_, index) => {
      const { minPrice, maxPrice, ...purchase } = index === 0 ? RENT : random.pickItem(PURCHASES);
      const date = getDateInMonth(month, index === 0 ? 1 : random.getInteger(1, 28));
      const id = monthIndex * expensesPerMonth + index + 1;
      const amount = random.getInteger(minPrice, maxPrice) * 10_00;
      return { ...purchase, id, amount, date, createdAt: `${date}T09:00:00.000Z` };
    }),
  );
}
