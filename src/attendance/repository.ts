import compact from "lodash/compact";

import { deleteRow, getRequiredRow, IN_JSON_ARRAY, insertRows, type Page } from "@/database/statements";
import { sortByName } from "@/lib/text";
import { createPlayers } from "@/players/repository";
import type { SignUpSelection } from "@/players/signUpRows";
import { REMOVED_PLAYER_NAME } from "@/players/types";
import type { Sql } from "@/services";

import type { Presence, PresenceChange, RecentSession, SessionKey, SessionOwner, SessionSummary } from "./types";

const RECENT_SESSION_COUNT = 12;
const OWNED_SESSIONS = "attendanceSessions WHERE ownerType = ? AND ownerId = ?";
const PLAYER_IDS = "(SELECT json_group_array(playerId) FROM attendanceEntries WHERE sessionId = attendanceSessions.id)";

function parsePresence(playerIdsJson = "[]"): Presence {
  const playerIds = JSON.parse(playerIdsJson) as (string | null)[];
  const presentIds = compact(playerIds).sort();
  return { presentIds, removedCount: playerIds.length - presentIds.length };
}

export async function findSessionId(sql: Sql, { owner, date }: SessionKey): Promise<string | null> {
  const row = await sql.getFirst<{ id: string }>(`SELECT id FROM ${OWNED_SESSIONS} AND date = ?`, [
    owner.type,
    owner.id,
    date,
  ]);
  return row?.id ?? null;
}

async function getLatestPresence(sql: Sql, { owner, date }: SessionKey, operator: "=" | "<"): Promise<Presence> {
  const row = await sql.getFirst<{ playerIds: string }>(
    `SELECT ${PLAYER_IDS} AS playerIds FROM ${OWNED_SESSIONS} AND date ${operator} ? ORDER BY date DESC LIMIT 1`,
    [owner.type, owner.id, date],
  );
  return parsePresence(row?.playerIds);
}

export function getPresence(sql: Sql, key: SessionKey): Promise<Presence> {
  return getLatestPresence(sql, key, "=");
}

export function getPreviousPresence(sql: Sql, key: SessionKey): Promise<Presence> {
  return getLatestPresence(sql, key, "<");
}

async function createSession(sql: Sql, { owner, date }: SessionKey): Promise<string> {
  const id = sql.createId();
  await insertRows(sql, "attendanceSessions", [{ id, ownerType: owner.type, ownerId: owner.id, date }]);
  return id;
}

/** Creates the session when needed, and deletes it when nobody remains. */
export async function changePresence(
  sql: Sql,
  key: SessionKey,
  { addedIds = [], removedIds = [] }: PresenceChange,
): Promise<void> {
  const sessionId = (await findSessionId(sql, key)) ?? (await createSession(sql, key));
  await sql.runStatement(`DELETE FROM attendanceEntries WHERE sessionId = ? AND playerId ${IN_JSON_ARRAY}`, [
    sessionId,
    JSON.stringify(removedIds),
  ]);
  await sql.runStatement(
    "INSERT OR IGNORE INTO attendanceEntries (sessionId, playerId) SELECT ?, value FROM json_each(?)",
    [sessionId, JSON.stringify(addedIds)],
  );
  await sql.runStatement(
    "DELETE FROM attendanceSessions WHERE id = ? AND NOT EXISTS (SELECT 1 FROM attendanceEntries WHERE sessionId = id)",
    [sessionId],
  );
}

/** Adds `newPlayers` to the group and checks them in together with `playerIds`. Returns the new ids. */
export async function checkInPlayers(
  sql: Sql,
  key: SessionKey,
  groupId: string,
  selection: SignUpSelection,
): Promise<string[]> {
  const newIds = await createPlayers(sql, groupId, selection.newPlayers);
  await changePresence(sql, key, { addedIds: [...selection.playerIds, ...newIds] });
  return newIds;
}

export function listSessions(sql: Sql, owner: SessionOwner, { limit, offset }: Page): Promise<SessionSummary[]> {
  return sql.getAll(
    `SELECT id, date, (SELECT count(*) FROM attendanceEntries WHERE sessionId = attendanceSessions.id) AS presentCount
     FROM ${OWNED_SESSIONS} ORDER BY date DESC LIMIT ? OFFSET ?`,
    [owner.type, owner.id, limit, offset],
  );
}

/** Oldest first. */
export async function listRecentSessions(sql: Sql, owner: SessionOwner): Promise<RecentSession[]> {
  const rows = await sql.getAll<{ date: string; playerIds: string }>(
    `SELECT date, ${PLAYER_IDS} AS playerIds FROM ${OWNED_SESSIONS} ORDER BY date DESC LIMIT ?`,
    [owner.type, owner.id, RECENT_SESSION_COUNT],
  );
  return rows.reverse().map(({ date, playerIds }) => ({ date, ...parsePresence(playerIds) }));
}

export async function listAttendeeNames(sql: Sql, sessionId: string): Promise<string[]> {
  const rows = await sql.getAll<{ name: string }>(
    "SELECT coalesce(name, ?) AS name FROM attendanceEntries LEFT JOIN players ON players.id = playerId WHERE sessionId = ?",
    [REMOVED_PLAYER_NAME, sessionId],
  );
  return sortByName(rows).map((row) => row.name);
}

export function deleteSession(sql: Sql, sessionId: string): Promise<void> {
  return deleteRow(sql, "attendanceSessions", sessionId);
}

/** `ownerId` cannot be a foreign key, so the deletion of an owner calls this in its transaction. */
export function deleteOwnedSessions(sql: Sql, owner: SessionOwner): Promise<void> {
  return sql.runStatement(`DELETE FROM ${OWNED_SESSIONS}`, [owner.type, owner.id]);
}

export async function countOwnedSessions(sql: Sql, owner: SessionOwner): Promise<number> {
  const row = await getRequiredRow<{ sessionCount: number }>(
    sql,
    `SELECT count(*) AS sessionCount FROM ${OWNED_SESSIONS}`,
    [owner.type, owner.id],
  );
  return row.sessionCount;
}
