import type { DatedTable } from '../../services/Repository';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { SqlTable, type TableDefinition } from './SqlTable';

export class SqlDatedTable<Item, Key extends SqlValue>
  extends SqlTable<Item, Key>
  implements DatedTable<Item, Key>
{
  constructor(
    connection: SqlConnection,
    definition: TableDefinition<Item>,
    private readonly dateColumn: 'date' | 'month',
  ) {
    super(connection, definition);
  }

  listBetween(start: string, end: string): Promise<Item[]> {
    return this.select(
      `WHERE ${this.dateColumn} BETWEEN ? AND ? ORDER BY ${this.dateColumn}, ${this.definition.key}`,
      [start, end],
    );
  }

  async findEarliest(): Promise<Item | null> {
    const [item] = await this.select(`ORDER BY ${this.dateColumn} LIMIT 1`);
    return item ?? null;
  }
}
