import type { SqliteConnection } from "@/services";

import { MIGRATIONS, SCHEMA_VERSION } from "./migrations";
import { runTransactionWithoutForeignKeys } from "./runTransaction";

export class NewerSchemaError extends Error {
  override name = "NewerSchemaError";
}

async function getSchemaVersion(connection: SqliteConnection): Promise<number> {
  const tables = await connection.getAllAsync("SELECT 1 FROM sqlite_schema WHERE name = 'settings'", []);
  if (tables.length === 0) return 0;
  const [row] = await connection.getAllAsync<{ schemaVersion: number }>("SELECT schemaVersion FROM settings", []);
  if (!row) throw new Error("The settings table has no row, so schemaVersion is unknown");
  return row.schemaVersion;
}

/** Applies all pending migrations in one transaction. Foreign keys are left off; the caller turns them on. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion === SCHEMA_VERSION) return;
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion=${storedVersion} exceeds SCHEMA_VERSION=${SCHEMA_VERSION}`);
  }

  // With foreign keys on, rebuilding a table would cascade to its children.
  await runTransactionWithoutForeignKeys(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await connection.execAsync(migration.script);
    await connection.runAsync("UPDATE settings SET schemaVersion = ?", [SCHEMA_VERSION]);
  });
}
