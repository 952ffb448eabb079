import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** The `SqlConnection` methods on sql.js, so that tests run the app's real SQL. */
export class MemoryDatabase {
  statementCount = 0;
  readRowCount = 0;
  lastCommitStatementNumber = 0;
  #failingStatementNumber = null;
  #database;

  static async open() {
    const { Database } = await sqlJsPromise;
    return new MemoryDatabase(new Database());
  }

  constructor(database) {
    this.#database = database;
  }

  /** Makes the nth statement from now throw, once. `BEGIN` and `COMMIT` count as statements. */
  failStatement(statementNumber) {
    this.#failingStatementNumber = this.statementCount + statementNumber;
  }

  #countStatement(source) {
    this.statementCount += 1;
    if (this.statementCount === this.#failingStatementNumber) {
      throw new Error(`Injected failure in statement: ${source.trim().slice(0, 60)}`);
    }
  }

  async execAsync(source) {
    this.#countStatement(source);
    this.#database.exec(source);
  }

  async runAsync(source, params) {
    this.#countStatement(source);
    this.#database.run(source, params);
    return { changes: this.#database.getRowsModified() };
  }

  async getAllAsync(source, params) {
    this.#countStatement(source);
    const rows = this.#selectRows(source, params);
    this.readRowCount += rows.length;
    return rows;
  }

  #selectRows(source, params) {
    const [{ columns = [], values = [] } = {}] = this.#database.exec(source, params);
    return values.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  }

  async withTransactionAsync(task) {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
      this.lastCommitStatementNumber = this.statementCount;
    } catch (error) {
      this.#database.exec('ROLLBACK');
      throw error;
    }
  }

  /** The rows of every table, by table name. It counts no statement. */
  dumpTables() {
    const tables = this.#selectRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.#selectRows(`SELECT * FROM ${name}`)]),
    );
  }

  /** The bytes of the database file. sql.js reopens the database, which resets its pragmas. */
  exportFile() {
    return Buffer.from(this.#database.export());
  }
}
