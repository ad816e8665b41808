import type { SqliteConnection } from "@/services";

export async function runTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}

/** Nothing cascades, and references are checked once before the commit. The caller turns foreign keys on again. */
export async function runTransactionWithoutForeignKeys<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  // The pragma has no effect inside a transaction.
  await connection.execAsync("PRAGMA foreign_keys = OFF");
  return runTransaction(connection, async () => {
    const result = await callback();
    const violations = await connection.getAllAsync("PRAGMA foreign_key_check", []);
    if (violations.length > 0) throw new Error(`The transaction left ${violations.length} foreign key violations`);
    return result;
  });
}
