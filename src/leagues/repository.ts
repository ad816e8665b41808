import { deleteOwnedSessions } from "@/attendance/repository";
import { toFlag } from "@/database/rowSchemas";
import { deleteRow, getRequiredRow, insertRows, updateRow, type Page } from "@/database/statements";
import type { Draw } from "@/draws/types";
import { getTimestamp } from "@/lib/dates";
import { normalizeText } from "@/lib/text";
import { createMatches, listTeams } from "@/matches/repository";
import type { Sql } from "@/services";

import { generateFixtures } from "./fixtures";
import { DEFAULT_LEAGUE_INPUT, getGameNightName } from "./leagueInput";
import type { League, LeagueInput, LeagueSummary, LeagueTeam, TeamInput } from "./types";

function toColumns({ name, season, bestOf, setTarget, rankingRule, groupId }: LeagueInput): LeagueInput {
  return { name: normalizeText(name), season: normalizeText(season), bestOf, setTarget, rankingRule, groupId };
}

/** Season leagues, then game nights; each newest first. */
export function listLeagues(sql: Sql, { limit, offset }: Page): Promise<LeagueSummary[]> {
  return sql.getAll(
    `SELECT id, name, season, isGameNight,
       (SELECT count(*) FROM leagueTeams WHERE leagueId = leagues.id) AS teamCount,
       (SELECT count(*) FROM matches WHERE leagueId = leagues.id) AS matchCount,
       (SELECT count(*) FROM matches WHERE leagueId = leagues.id AND status = 'finished') AS finishedCount
     FROM leagues ORDER BY isGameNight, createdAt DESC, id LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export async function getLeague(sql: Sql, leagueId: string): Promise<League | null> {
  const league = await sql.getFirst<Omit<League, "teams">>("SELECT * FROM leagues WHERE id = ?", [leagueId]);
  const teams = await sql.getAll<LeagueTeam>(
    `SELECT id, name, color,
       (SELECT count(*) FROM matches WHERE homeTeamId = leagueTeams.id) +
       (SELECT count(*) FROM matches WHERE awayTeamId = leagueTeams.id) AS matchCount
     FROM leagueTeams WHERE leagueId = ? ORDER BY teamIndex, id`,
    [leagueId],
  );
  return league && { ...league, teams };
}

export async function createLeague(sql: Sql, input: LeagueInput, isGameNight = false): Promise<string> {
  const id = sql.createId();
  await insertRows(sql, "leagues", [
    { id, ...toColumns(input), isGameNight: toFlag(isGameNight), createdAt: getTimestamp() },
  ]);
  return id;
}

/** Matches that have not started take the new format; the others keep theirs. */
export async function updateLeague(sql: Sql, leagueId: string, input: LeagueInput): Promise<void> {
  await updateRow(sql, "leagues", leagueId, toColumns(input));
  await sql.runStatement("UPDATE matches SET bestOf = ?, setTarget = ? WHERE leagueId = ? AND status = 'scheduled'", [
    input.bestOf,
    input.setTarget,
    leagueId,
  ]);
}

export async function deleteLeague(sql: Sql, leagueId: string): Promise<void> {
  await deleteOwnedSessions(sql, { type: "league", id: leagueId });
  await deleteRow(sql, "leagues", leagueId);
}

export async function createTeam(sql: Sql, leagueId: string, { name, color }: TeamInput): Promise<void> {
  const { teamIndex } = await getRequiredRow<{ teamIndex: number }>(
    sql,
    "SELECT coalesce(max(teamIndex) + 1, 0) AS teamIndex FROM leagueTeams WHERE leagueId = ?",
    [leagueId],
  );
  await insertRows(sql, "leagueTeams", [{ id: sql.createId(), leagueId, teamIndex, name: normalizeText(name), color }]);
}

export function updateTeam(sql: Sql, teamId: string, { name, color }: TeamInput): Promise<void> {
  return updateRow(sql, "leagueTeams", teamId, { name: normalizeText(name), color });
}

/** A foreign key refuses this for a team that has matches. */
export function deleteTeam(sql: Sql, teamId: string): Promise<void> {
  return deleteRow(sql, "leagueTeams", teamId);
}

/** Creates a league of the drawn teams, with one single-set match per pairing on the draw's date. */
export async function createGameNight(sql: Sql, { groupId, date, teams }: Draw, groupName: string): Promise<string> {
  const input = {
    ...DEFAULT_LEAGUE_INPUT,
    name: getGameNightName(groupName, date),
    season: date.slice(0, 4),
    bestOf: 1 as const,
    groupId,
  };
  const leagueId = await createLeague(sql, input, true);
  for (const team of teams) await createTeam(sql, leagueId, team);
  const teamIds = (await listTeams(sql, leagueId)).map((team) => team.id);
  await createMatches(
    sql,
    leagueId,
    generateFixtures(teamIds, [], { legCount: 1, spacing: "oneDay", startDate: date }),
  );
  return leagueId;
}
