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
