import { countOwnedSessions, deleteOwnedSessions } from "@/attendance/repository";
import { deleteRow, getRequiredRow, insertRows, updateRow } from "@/database/statements";
import { getTimestamp } from "@/lib/dates";
import { normalizeText, sortByName } from "@/lib/text";
import type { Sql } from "@/services";

import type { GroupCounts, GroupSummary } from "./types";

export async function listGroups(sql: Sql): Promise<GroupSummary[]> {
  const groups = await sql.getAll<GroupSummary>(
    `SELECT id, name,
       (SELECT count(*) FROM players WHERE groupId = groups.id) AS playerCount,
       (SELECT count(*) FROM players WHERE groupId = groups.id AND isWoman) AS womanCount,
       (SELECT max(date) FROM draws WHERE groupId = groups.id) AS lastDrawDate
     FROM groups`,
  );
  return sortByName(groups);
}

export async function createGroup(sql: Sql, name: string): Promise<string> {
  const id = sql.createId();
  const createdAt = getTimestamp();
  await insertRows(sql, "groups", [{ id, name: normalizeText(name), createdAt, updatedAt: createdAt }]);
  return id;
}

export function renameGroup(sql: Sql, groupId: string, name: string): Promise<void> {
  return updateRow(sql, "groups", groupId, { name: normalizeText(name), updatedAt: getTimestamp() });
}

export async function getGroupCounts(sql: Sql, groupId: string): Promise<GroupCounts> {
  const counts = await getRequiredRow<Omit<GroupCounts, "sessionCount">>(
    sql,
    `SELECT (SELECT count(*) FROM players WHERE groupId = ?) AS playerCount,
       (SELECT count(*) FROM draws WHERE groupId = ?) AS drawCount,
       (SELECT count(*) FROM leagues WHERE groupId = ?) AS leagueCount`,
    [groupId, groupId, groupId],
  );
  return { ...counts, sessionCount: await countOwnedSessions(sql, { type: "group", id: groupId }) };
}

export async function deleteGroup(sql: Sql, groupId: string): Promise<void> {
  // Draws and sessions go first; otherwise the cascade to players would rewrite each of their rows before deleting it.
  await sql.runStatement("DELETE FROM draws WHERE groupId = ?", [groupId]);
  await deleteOwnedSessions(sql, { type: "group", id: groupId });
  await deleteRow(sql, "groups", groupId);
}
