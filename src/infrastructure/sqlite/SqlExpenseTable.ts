import { expenseSchema, type Expense } from '../../models/Expense';
import type { DateRange, IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { ExpenseTable } from '../../services/Repository';
import type { SqlConnection } from './SqlConnection';
import { SqlDatedTable } from './SqlDatedTable';

export class SqlExpenseTable extends SqlDatedTable<Expense, number> implements ExpenseTable {
  constructor(connection: SqlConnection) {
    super(
      connection,
      { name: 'expenses', key: 'id', columns: expenseSchema.keyof().options },
      'date',
    );
  }

  async sumByMonth(range: DateRange): Promise<Record<IsoMonth, MinorUnits>> {
    const rows = await this.connection.getAllAsync<{ month: IsoMonth; total: MinorUnits }>(
      `SELECT substr(date, 1, 7) AS month, SUM(amount) AS total
       FROM expenses WHERE date BETWEEN ? AND ? GROUP BY month`,
      [range.start, range.end],
    );
    return Object.fromEntries(rows.map(({ month, total }) => [month, total]));
  }

  async findLastCreated(): Promise<Expense | null> {
    const [expense] = await this.select('ORDER BY id DESC LIMIT 1');
    return expense ?? null;
  }

  async hasCategory(categoryId: number): Promise<boolean> {
    const expenses = await this.select('WHERE categoryId = ? LIMIT 1', [categoryId]);
    return expenses.length > 0;
  }
}
