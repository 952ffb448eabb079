import type { Draft, Table } from '../../services/Repository';
import type { SqlConnection, SqlValue } from './SqlConnection';

type Column<Item> = NoInfer<keyof Item & string>;

export interface TableDefinition<Item> {
  name: string;
  /** The primary key's column, or its columns separated by commas. */
  key: string;
  columns: Column<Item>[];
  /** Stored as 0 or 1. */
  booleanColumns?: Column<Item>[];
  /** Stored as JSON text. */
  jsonColumns?: Column<Item>[];
}

/** Keeps the widest table far below SQLite's limit of 32,766 variables in a statement. */
const ROWS_PER_INSERT = 500;

function joinPlaceholders(placeholder: string, count: number): string {
  return Array<string>(count).fill(placeholder).join(', ');
}

/** Maps records to the rows of one table. SQL text holds identifiers only; values are bound. */
export class SqlTable<Item, Key extends SqlValue> implements Table<Item, Key> {
  constructor(
    protected readonly connection: SqlConnection,
    protected readonly definition: TableDefinition<Item>,
  ) {}

  listAll(): Promise<Item[]> {
    return this.select(`ORDER BY ${this.definition.key}`);
  }

  async countAll(): Promise<number> {
    const source = `SELECT COUNT(*) AS rowCount FROM ${this.definition.name}`;
    const [row] = await this.connection.getAllAsync<{ rowCount: number }>(source, []);
    return row?.rowCount ?? 0;
  }

  async upsert(items: Draft<Item>[]): Promise<void> {
    const { name, key, columns } = this.definition;
    const rowPlaceholder = `(${joinPlaceholders('?', columns.length)})`;
    const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');

    for (let offset = 0; offset < items.length; offset += ROWS_PER_INSERT) {
      const batch = items.slice(offset, offset + ROWS_PER_INSERT);
      await this.connection.runAsync(
        `INSERT INTO ${name} (${columns.join(', ')})
         VALUES ${joinPlaceholders(rowPlaceholder, batch.length)}
         ON CONFLICT (${key}) DO UPDATE SET ${assignments}`,
        batch.flatMap((item) => this.encodeRow(item)),
      );
    }
  }

  async delete(keys: Key[]): Promise<void> {
    const { name, key } = this.definition;
    await this.connection.runAsync(
      `DELETE FROM ${name} WHERE ${key} IN (${joinPlaceholders('?', keys.length)})`,
      keys,
    );
  }

  clear(): Promise<void> {
    return this.connection.execAsync(`DELETE FROM ${this.definition.name}`);
  }

  protected async select(clauses: string, params: SqlValue[] = []): Promise<Item[]> {
    const { name, columns, booleanColumns = [], jsonColumns = [] } = this.definition;
    const source = `SELECT ${columns.join(', ')} FROM ${name} ${clauses}`;
    const rows = await this.connection.getAllAsync<Record<string, unknown>>(source, params);
    for (const row of rows) {
      for (const column of booleanColumns) row[column] = row[column] === 1;
      for (const column of jsonColumns) row[column] = JSON.parse(String(row[column]));
    }
    return rows as Item[];
  }

  private encodeRow(item: Record<string, unknown>): SqlValue[] {
    const { columns, booleanColumns, jsonColumns } = this.definition;
    return columns.map((column) => {
      const value = item[column] ?? null;
      if (booleanColumns?.includes(column)) return Number(value);
      return jsonColumns?.includes(column) ? JSON.stringify(value) : (value as SqlValue);
    });
  }
}
