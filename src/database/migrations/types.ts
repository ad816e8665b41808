/** The tables of a backup file before validation. */
export type UnvalidatedTables = Record<string, unknown>;

/** One step from the previous schema version, for the database and for a backup file. */
export type Migration = {
  script: string;
  migrateBackup(tables: UnvalidatedTables): UnvalidatedTables;
};
