import round from "lodash/round";

import { findSessionId, getPresence } from "@/attendance/repository";
import { toFlag, type Row } from "@/database/rowSchemas";
import { deleteRow, insertRows, updateRow, type Page } from "@/database/statements";
import { getTimestamp, type CalendarDate } from "@/lib/dates";
import { getRoster } from "@/players/repository";
import { REMOVED_PLAYER_NAME } from "@/players/types";
import type { Sql } from "@/services";

import { DEFAULT_DRAW_SETTINGS } from "./drawSettings";
import type { DrawOptions } from "./engine";
import { getAverageSkill } from "./fairness";
import {
  RECENT_DRAW_COUNT,
  type Draw,
  type DrawContext,
  type DrawSettings,
  type DrawSummary,
  type Participant,
  type StoredRecentDraw,
} from "./types";

type OptionColumns = Pick<Row<"draws">, "balanceSkill" | "balanceWomen" | "balancePosition">;
type ParticipantColumns = Omit<Row<"drawReserves">, "drawId" | "isSittingOut">;
type ParticipantRow = ParticipantColumns & {
  teamId: string | null;
  courtSlot: number | null;
  isSittingOut: 0 | 1;
  name: string | null;
};

const NEWEST_FIRST = "ORDER BY date DESC, createdAt DESC, id DESC";

function toOptionColumns({ skill, women, position }: DrawOptions): OptionColumns {
  return { balanceSkill: toFlag(skill), balanceWomen: toFlag(women), balancePosition: toFlag(position) };
}

function toOptions(row: OptionColumns): DrawOptions {
  return { skill: row.balanceSkill === 1, women: row.balanceWomen === 1, position: row.balancePosition === 1 };
}

function toParticipantColumns({ id, isRemoved, skill, position, isWoman }: Participant): ParticipantColumns {
  return { playerId: isRemoved ? null : id, skill, position, isWoman: toFlag(isWoman) };
}

export async function getDrawSettings(sql: Sql, groupId: string): Promise<DrawSettings> {
  const row = await sql.getFirst<Row<"drawSettings">>("SELECT * FROM drawSettings WHERE groupId = ?", [groupId]);
  if (!row) return DEFAULT_DRAW_SETTINGS;
  return {
    teamCount: row.teamCount,
    perTeam: row.perTeam,
    options: toOptions(row),
    teamColors: row.teamColors.split(","),
  };
}

export async function saveDrawSettings(sql: Sql, groupId: string, settings: DrawSettings): Promise<void> {
  const { teamCount, perTeam, options, teamColors } = settings;
  await sql.runStatement("DELETE FROM drawSettings WHERE groupId = ?", [groupId]);
  await insertRows(sql, "drawSettings", [
    { groupId, teamCount, perTeam, ...toOptionColumns(options), teamColors: teamColors.join() },
  ]);
}

/** Overwrites the record `existingId`, or creates one when it is null. Returns the record's id. */
export async function saveDraw(sql: Sql, draw: Draw, existingId: string | null): Promise<string> {
  const { groupId, date, perTeam, seed, teams, reserves } = draw;
  const drawId = existingId ?? sql.createId();
  const sessionId = await findSessionId(sql, { owner: { type: "group", id: groupId }, date });
  const columns = {
    groupId,
    sessionId,
    date,
    teamCount: teams.length,
    perTeam,
    seed,
    ...toOptionColumns(draw.options),
  };

  if (existingId) {
    await updateRow(sql, "draws", drawId, columns);
    await sql.runStatement("DELETE FROM drawTeams WHERE drawId = ?", [drawId]);
    await sql.runStatement("DELETE FROM drawReserves WHERE drawId = ?", [drawId]);
  } else {
    await insertRows(sql, "draws", [{ id: drawId, createdAt: getTimestamp(), ...columns }]);
  }

  const teamRows = teams.map(({ name, color, players }, teamIndex) => ({
    id: sql.createId(),
    drawId,
    teamIndex,
    name,
    color,
    avgSkill: round(getAverageSkill(players), 2),
  }));
  const playerRows = teams.flatMap((team, teamIndex) =>
    team.players.map((player) => ({
      teamId: teamRows[teamIndex]!.id,
      courtSlot: player.courtSlot,
      ...toParticipantColumns(player),
    })),
  );
  const reserveRows = reserves.map((player) => ({
    drawId,
    isSittingOut: toFlag(player.isSittingOut),
    ...toParticipantColumns(player),
  }));
  await insertRows(sql, "drawTeams", teamRows);
  await insertRows(sql, "drawTeamPlayers", playerRows);
  await insertRows(sql, "drawReserves", reserveRows);
  return drawId;
}

export async function getDraw(sql: Sql, drawId: string): Promise<Draw | null> {
  const row = await sql.getFirst<Row<"draws">>("SELECT * FROM draws WHERE id = ?", [drawId]);
  if (!row) return null;
  const teamRows = await sql.getAll<Row<"drawTeams">>("SELECT * FROM drawTeams WHERE drawId = ? ORDER BY teamIndex", [
    drawId,
  ]);
  const participantRows = await sql.getAll<ParticipantRow>(
    `SELECT participants.*, players.name FROM (
       SELECT teamId, playerId, courtSlot, skill, position, isWoman, 0 AS isSittingOut
       FROM drawTeamPlayers JOIN drawTeams ON drawTeams.id = teamId WHERE drawId = ?
       UNION ALL
       SELECT NULL, playerId, NULL, skill, position, isWoman, isSittingOut FROM drawReserves WHERE drawId = ?
     ) AS participants LEFT JOIN players ON players.id = playerId`,
    [drawId, drawId],
  );

  const getMembers = (teamId: string | null): Participant[] =>
    participantRows
      .filter((member) => member.teamId === teamId)
      .map(({ playerId, name, skill, position, isWoman, courtSlot, isSittingOut }, index) => ({
        id: playerId ?? `removed:${teamId}:${index}`,
        name: name ?? REMOVED_PLAYER_NAME,
        skill,
        position,
        isWoman: isWoman === 1,
        courtSlot,
        isSittingOut: isSittingOut === 1,
        isRemoved: playerId === null,
      }));
  const teams = teamRows.map(({ id, name, color }) => ({ name, color, players: getMembers(id) }));
  const { groupId, date, perTeam, seed } = row;
  return { groupId, date, perTeam, seed, options: toOptions(row), teams, reserves: getMembers(null) };
}

export function listDraws(sql: Sql, groupId: string, { limit, offset }: Page): Promise<DrawSummary[]> {
  return sql.getAll(
    `SELECT id, date, createdAt, teamCount,
       (SELECT count(*) FROM drawTeamPlayers JOIN drawTeams ON drawTeams.id = teamId WHERE drawId = draws.id) +
       (SELECT count(*) FROM drawReserves WHERE drawId = draws.id) AS playerCount
     FROM draws WHERE groupId = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [groupId, limit, offset],
  );
}

/** The latest draws up to `date`, newest first. One extra is returned, since the open draw may be among them. */
export async function listRecentDraws(sql: Sql, groupId: string, date: CalendarDate): Promise<StoredRecentDraw[]> {
  const rows = await sql.getAll<{ id: string; lineup: string; reserveIds: string }>(
    `SELECT id,
       (SELECT json_group_array(json((
          SELECT json_group_array(playerId) FROM drawTeamPlayers WHERE teamId = drawTeams.id AND playerId IS NOT NULL
        ))) FROM drawTeams WHERE drawId = draws.id) AS lineup,
       (SELECT json_group_array(playerId) FROM drawReserves WHERE drawId = draws.id AND playerId IS NOT NULL) AS reserveIds
     FROM draws WHERE groupId = ? AND date <= ? ${NEWEST_FIRST} LIMIT ?`,
    [groupId, date, RECENT_DRAW_COUNT + 1],
  );
  return rows.map(({ id, lineup, reserveIds }) => ({
    id,
    lineup: JSON.parse(lineup) as string[][],
    reserveIds: JSON.parse(reserveIds) as string[],
  }));
}

export async function getDrawContext(sql: Sql, groupId: string, date: CalendarDate): Promise<DrawContext> {
  return {
    ...(await getRoster(sql, groupId)),
    settings: await getDrawSettings(sql, groupId),
    presentIds: (await getPresence(sql, { owner: { type: "group", id: groupId }, date })).presentIds,
    recentDraws: await listRecentDraws(sql, groupId, date),
  };
}

export function deleteDraw(sql: Sql, drawId: string): Promise<void> {
  return deleteRow(sql, "draws", drawId);
}
