import type { Migration, UnvalidatedTables } from "./types";
import { version1 } from "./version1";
import { version2 } from "./version2";

/** The migration at index `n` upgrades schema version `n` to `n + 1`. */
export const MIGRATIONS: readonly Migration[] = [version1, version2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export function migrateBackupTables(tables: UnvalidatedTables, schemaVersion: number): UnvalidatedTables {
  return MIGRATIONS.slice(schemaVersion).reduce((result, migration) => migration.migrateBackup(result), tables);
}
