import attempt from "lodash/attempt";
import * as z from "zod";

import { migrateBackupTables, SCHEMA_VERSION } from "@/database/migrations";
import { ROW_SCHEMAS, TABLE_NAMES, type TableName, type Tables } from "@/database/rowSchemas";
import type { PickedFile } from "@/services";

import { BackupError, createRecordError } from "./BackupError";
import { checkIntegrity } from "./checkIntegrity";
import { BACKUP_FORMAT, MAX_BACKUP_BYTES, type Backup } from "./types";

// The identity is read first, since a newer version may change everything else.
const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int().min(1) });
const contentSchema = z.object({ exportedAt: z.iso.datetime(), tables: z.record(z.string(), z.unknown()) });

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === "") throw new BackupError("empty");
  const value = attempt<unknown>(JSON.parse, trimmedText);
  if (value instanceof Error) throw new BackupError(/^\{\s*("|$)/.test(trimmedText) ? "truncated" : "foreign");
  return value;
}

/** Validates column by column, and each distinct value once: most values are ids and flags that repeat. */
function checkRowTypes(tableName: TableName, rows: unknown, validValuesBySchema: Map<z.ZodType, Set<unknown>>): void {
  if (!Array.isArray(rows)) throw new BackupError("brokenRecord", `The “${tableName}” table is missing.`);
  const unreadableIndex = rows.findIndex((row) => typeof row !== "object" || row === null);
  if (unreadableIndex !== -1) throw createRecordError(tableName, unreadableIndex, null, "is unreadable");

  for (const [columnName, schema] of Object.entries<z.ZodType>(ROW_SCHEMAS[tableName].shape)) {
    const validValues = validValuesBySchema.get(schema) ?? new Set();
    validValuesBySchema.set(schema, validValues);
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      const value = (rows[rowIndex] as Record<string, unknown>)[columnName];
      if (validValues.has(value)) continue;
      if (!schema.safeParse(value).success)
        throw createRecordError(tableName, rowIndex, rows[rowIndex], `has an invalid “${columnName}”`);
      validValues.add(value);
    }
  }
}

/** Migrates and fully validates `text`, or throws a `BackupError`. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const identity = identitySchema.safeParse(json).data;
  if (!identity) throw new BackupError("foreign");
  if (identity.schemaVersion > SCHEMA_VERSION) throw new BackupError("newer");
  const content = contentSchema.safeParse(json).data;
  if (!content) throw new BackupError("brokenRecord", "The backup’s date or tables are missing.");

  const migratedTables = migrateBackupTables(content.tables, identity.schemaVersion);
  const validValuesBySchema = new Map<z.ZodType, Set<unknown>>();
  for (const tableName of TABLE_NAMES) checkRowTypes(tableName, migratedTables[tableName], validValuesBySchema);
  const tables = migratedTables as Tables;
  checkIntegrity(tables);
  return { exportedAt: content.exportedAt, tables };
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError("oversized");
  const text = await file.readText().catch(() => {
    throw new BackupError("unreadable");
  });
  return parseBackup(text);
}
