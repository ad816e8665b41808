import { SCHEMA_VERSION } from "@/database/migrations";
import { getColumnNames, TABLE_NAMES, type TableName, type Tables } from "@/database/rowSchemas";
import { getRequiredRow, insertRows } from "@/database/statements";
import { getTimestamp } from "@/lib/dates";
import type { Sql } from "@/services";
import { resetSettings, updateSettings } from "@/settings/repository";

import { BackupError } from "./BackupError";
import { parseBackup } from "./parseBackup";
import {
  BACKUP_FORMAT,
  COUNTED_TABLES,
  MAX_BACKUP_BYTES,
  type Backup,
  type BackupStatus,
  type DataCounts,
} from "./types";

const DATA_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== "settings");

function createTableExpression(tableName: TableName): string {
  const pairs = getColumnNames(tableName).map((columnName) => `'${columnName}', ${columnName}`);
  return `'"${tableName}":', (SELECT json_group_array(json_object(${pairs.join()})) FROM ${tableName})`;
}

/** SQLite serializes the file in one statement, so it is one consistent snapshot. Binds `exportedAt`. */
const BACKUP_EXPRESSION = `concat(
  '{"format":"${BACKUP_FORMAT}","schemaVersion":${SCHEMA_VERSION},"exportedAt":', json_quote(?), ',"tables":{',
  ${TABLE_NAMES.map(createTableExpression).join(", ',', ")}, '}}')`;

const COUNTS_EXPRESSION = `json_object(${COUNTED_TABLES.map((name) => `'${name}', (SELECT count(*) FROM ${name})`).join()})`;

export async function getBackupStatus(sql: Sql): Promise<BackupStatus> {
  const { counts } = await getRequiredRow<{ counts: string }>(sql, `SELECT ${COUNTS_EXPRESSION} AS counts`);
  const snapshot = await sql.getFirst<{ createdAt: string; counts: string }>(
    "SELECT createdAt, counts FROM importSnapshots",
  );
  return {
    counts: JSON.parse(counts) as DataCounts,
    snapshot: snapshot && { createdAt: snapshot.createdAt, counts: JSON.parse(snapshot.counts) as DataCounts },
  };
}

/** Returns null when there is no data. */
export async function getOldestCreatedAt(sql: Sql): Promise<string | null> {
  const statement =
    "SELECT min(createdAt) AS createdAt FROM (SELECT createdAt FROM groups UNION ALL SELECT createdAt FROM leagues)";
  return (await getRequiredRow<{ createdAt: string | null }>(sql, statement)).createdAt;
}

/** Refuses to produce a file that import would refuse for its size. */
export async function serializeBackup(sql: Sql, exportedAt: string): Promise<string> {
  const { text } = await getRequiredRow<{ text: string }>(sql, `SELECT ${BACKUP_EXPRESSION} AS text`, [exportedAt]);
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, so smaller files need no encoding to pass.
  if (text.length * 3 > MAX_BACKUP_BYTES && new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
    throw new BackupError("oversizedExport");
  }
  return text;
}

async function deleteUserData(sql: Sql): Promise<void> {
  for (const tableName of [...DATA_TABLE_NAMES].reverse()) await sql.runStatement(`DELETE FROM ${tableName}`);
  await resetSettings(sql);
}

/** Keeps the current data as the only snapshot, then replaces it with `tables`. */
async function replaceData(sql: Sql, tables: Tables): Promise<void> {
  const createdAt = getTimestamp();
  await sql.runStatement("DELETE FROM importSnapshots");
  await sql.runStatement(
    `INSERT INTO importSnapshots (createdAt, counts, backup) VALUES (?, ${COUNTS_EXPRESSION}, ${BACKUP_EXPRESSION})`,
    [createdAt, createdAt],
  );
  await deleteUserData(sql);
  for (const tableName of DATA_TABLE_NAMES) await insertRows(sql, tableName, tables[tableName]);
  const { theme, lastBackupAt, reminderDismissedAt } = tables.settings[0]!;
  await updateSettings(sql, { theme, lastBackupAt, reminderDismissedAt });
}

/** The imported file is itself the latest export of its data, so its date becomes `lastBackupAt`. */
export async function importBackup(sql: Sql, { exportedAt, tables }: Backup): Promise<void> {
  await replaceData(sql, tables);
  await updateSettings(sql, { lastBackupAt: exportedAt });
}

/** Exchanges the snapshot with the current data. */
export async function undoImport(sql: Sql): Promise<void> {
  const { tables } = parseBackup(
    (await getRequiredRow<{ backup: string }>(sql, "SELECT backup FROM importSnapshots")).backup,
  );
  await replaceData(sql, tables);
}

export async function eraseAllData(sql: Sql): Promise<void> {
  await deleteUserData(sql);
  await sql.runStatement("DELETE FROM importSnapshots");
  await sql.runStatement("DELETE FROM crashReports");
}
