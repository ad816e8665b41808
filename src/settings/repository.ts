import { SCHEMA_VERSION } from "@/database/migrations";
import type { Row } from "@/database/rowSchemas";
import { getRequiredRow, updateRow } from "@/database/statements";
import type { Sql } from "@/services";

export type Settings = Row<"settings">;

const SETTINGS_ROW_ID = 1;

export function getSettings(sql: Sql): Promise<Settings> {
  return getRequiredRow(sql, "SELECT theme, lastBackupAt, reminderDismissedAt FROM settings");
}

export function updateSettings(sql: Sql, values: Partial<Settings>): Promise<void> {
  return updateRow(sql, "settings", SETTINGS_ROW_ID, values);
}

export function resetSettings(sql: Sql): Promise<void> {
  return sql.runStatement("REPLACE INTO settings (id, schemaVersion) VALUES (?, ?)", [SETTINGS_ROW_ID, SCHEMA_VERSION]);
}
