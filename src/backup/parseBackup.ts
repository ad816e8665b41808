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

function checkRowTypes(tableName: TableName, rows: unknown): void {
  if (!Array.isArray(rows)) throw new BackupError("brokenRecord", `The “${tableName}” table is missing.`);
  const schema = ROW_SCHEMAS[tableName];
  rows.forEach((row: unknown, rowIndex) => {
    const issue = schema.safeParse(row).error?.issues[0];
    if (!issue) return;
    const [columnName] = issue.path;
    throw createRecordError(
      tableName,
      rowIndex,
      row,
      columnName ? `has an invalid “${String(columnName)}”` : "is unreadable",
    );
  });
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
  for (const tableName of TABLE_NAMES) checkRowTypes(tableName, migratedTables[tableName]);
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
