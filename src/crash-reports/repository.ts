import type { Sql } from "@/services";

import type { CrashReport } from "./createReport";

const MAX_QUEUE_LENGTH = 50;

export async function enqueueReport(sql: Sql, report: CrashReport): Promise<void> {
  await sql.runStatement("INSERT INTO crashReports (payload) VALUES (?)", [JSON.stringify(report)]);
  await sql.runStatement(
    "DELETE FROM crashReports WHERE id NOT IN (SELECT id FROM crashReports ORDER BY id DESC LIMIT ?)",
    [MAX_QUEUE_LENGTH],
  );
}

export function getOldestReport(sql: Sql): Promise<{ id: number; payload: string } | null> {
  return sql.getFirst("SELECT id, payload FROM crashReports ORDER BY id LIMIT 1");
}

export function deleteReport(sql: Sql, reportId: number): Promise<void> {
  return sql.runStatement("DELETE FROM crashReports WHERE id = ?", [reportId]);
}
