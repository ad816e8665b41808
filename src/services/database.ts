export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqliteConnection = {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
};

/** Exclusive access to the connection, valid until the callback that received it settles. */
export type Sql = {
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(statement: string, parameters?: SqlValue[]): Promise<Row | null>;
  runStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  createId(): string;
};

/** "bulk" is for replacing whole tables: it checks foreign keys once instead of per row, and nothing cascades. */
export type WriteMode = "incremental" | "bulk";

/** Runs callbacks one at a time, in call order. A callback that calls `read` or `write` deadlocks. */
export type Database = {
  read<Result>(callback: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs `callback` in a transaction, which rolls back if it rejects. */
  write<Result>(callback: (sql: Sql) => Promise<Result>, mode?: WriteMode): Promise<Result>;
};
