import type { Row } from "@/database/rowSchemas";
import { deleteRow, getRequiredRow, insertRows, updateRow, type Page } from "@/database/statements";
import { getTimestamp } from "@/lib/dates";
import type { Sql, SqlValue } from "@/services";

import { getMatchState } from "./replayMatch";
import { SIDES, type Score } from "./setRules";
import { getStoredOutcome } from "./storedOutcome";
import type { Fixture, Match, MatchResult, MatchTeam } from "./types";

const SETS = `(SELECT json_group_array(json_object('home', home, 'away', away) ORDER BY number)
  FROM setScores WHERE matchId = matches.id) AS sets`;
const TEAM = "SELECT json_object('id', id, 'name', name, 'color', color) FROM leagueTeams WHERE id";

type MatchRow = Row<"matches"> & { leagueName: string; homeTeam: string; awayTeam: string; sets: string };

function toMatch(row: MatchRow): Match {
  const { id, leagueId, leagueName, date, status, bestOf, setTarget, eventLog } = row;
  const teams = { home: JSON.parse(row.homeTeam) as MatchTeam, away: JSON.parse(row.awayTeam) as MatchTeam };
  const closedSets = JSON.parse(row.sets) as Score[];
  const openSet = status === "live" ? (closedSets.pop() ?? null) : null;
  const forfeitingSide = SIDES.find((side) => teams[side].id === row.forfeitingTeamId) ?? null;
  return {
    id,
    leagueId,
    leagueName,
    date,
    status,
    bestOf,
    setTarget,
    eventLog,
    teams,
    closedSets,
    openSet,
    forfeitingSide,
  };
}

/** `clauses` filter, sort and limit first, so that teams and sets are read only for the rows returned. */
async function selectMatches(sql: Sql, clauses: string, parameters: SqlValue[]): Promise<Match[]> {
  const rows = await sql.getAll<MatchRow>(
    `SELECT matches.*, ${SETS}, (${TEAM} = homeTeamId) AS homeTeam, (${TEAM} = awayTeamId) AS awayTeam,
       (SELECT name FROM leagues WHERE id = leagueId) AS leagueName
     FROM (SELECT * FROM matches ${clauses}) AS matches`,
    parameters,
  );
  return rows.map(toMatch);
}

export async function getMatch(sql: Sql, matchId: string): Promise<Match | null> {
  const [match] = await selectMatches(sql, "WHERE id = ?", [matchId]);
  return match ?? null;
}

/** Live matches, then scheduled ones by date. */
export function listOpenMatches(sql: Sql, leagueId: string, { limit, offset }: Page): Promise<Match[]> {
  const clauses =
    "WHERE leagueId = ? AND status IN ('live', 'scheduled') ORDER BY status, date, matchIndex, id LIMIT ? OFFSET ?";
  return selectMatches(sql, clauses, [leagueId, limit, offset]);
}

/** Newest first. */
export function listFinishedMatches(sql: Sql, leagueId: string, { limit, offset }: Page): Promise<Match[]> {
  const clauses =
    "WHERE leagueId = ? AND status = 'finished' ORDER BY date DESC, finishedAt DESC, matchIndex DESC LIMIT ? OFFSET ?";
  return selectMatches(sql, clauses, [leagueId, limit, offset]);
}

export function listLiveMatches(sql: Sql, limit: number): Promise<Match[]> {
  return selectMatches(sql, "WHERE status = 'live' ORDER BY date DESC LIMIT ?", [limit]);
}

/** Oldest first. */
export async function listResults(sql: Sql, leagueId: string): Promise<MatchResult[]> {
  const rows = await sql.getAll<Omit<MatchResult, "sets"> & { sets: string }>(
    `SELECT homeTeamId, awayTeamId, bestOf, forfeitingTeamId, ${SETS}
     FROM matches WHERE leagueId = ? AND status = 'finished' ORDER BY date, finishedAt, matchIndex`,
    [leagueId],
  );
  return rows.map((row) => ({ ...row, sets: JSON.parse(row.sets) as Score[] }));
}

export function listFixtures(sql: Sql, leagueId: string): Promise<Fixture[]> {
  return sql.getAll("SELECT homeTeamId, awayTeamId, date FROM matches WHERE leagueId = ?", [leagueId]);
}

export function listTeams(sql: Sql, leagueId: string): Promise<MatchTeam[]> {
  return sql.getAll("SELECT id, name, color FROM leagueTeams WHERE leagueId = ? ORDER BY teamIndex, id", [leagueId]);
}

/** Schedules `fixtures` in the league's current format, and returns their ids. */
export async function createMatches(sql: Sql, leagueId: string, fixtures: readonly Fixture[]): Promise<string[]> {
  const { bestOf, setTarget, nextIndex } = await getRequiredRow<Row<"leagues"> & { nextIndex: number }>(
    sql,
    `SELECT *, (SELECT coalesce(max(matchIndex) + 1, 0) FROM matches WHERE leagueId = leagues.id) AS nextIndex
     FROM leagues WHERE id = ?`,
    [leagueId],
  );
  const rows = fixtures.map((fixture, index) => ({
    ...fixture,
    id: sql.createId(),
    leagueId,
    matchIndex: nextIndex + index,
    bestOf,
    setTarget,
    status: "scheduled" as const,
    winnerTeamId: null,
    forfeitingTeamId: null,
    finishedAt: null,
    eventLog: "",
  }));
  await insertRows(sql, "matches", rows);
  return rows.map((row) => row.id);
}

/** Applies `changes`, and rewrites the status, winner and sets that follow from them. */
export async function updateMatch(
  sql: Sql,
  matchId: string,
  changes: Partial<Fixture & { eventLog: string }>,
): Promise<void> {
  const row = {
    ...(await getRequiredRow<Row<"matches">>(sql, "SELECT * FROM matches WHERE id = ?", [matchId])),
    ...changes,
  };
  const { columns, sets } = getStoredOutcome(getMatchState(row.eventLog, row), row);
  const finishedAt = columns.status === "finished" ? (row.finishedAt ?? getTimestamp()) : null;
  await updateRow(sql, "matches", matchId, { ...changes, ...columns, finishedAt });
  await sql.runStatement("DELETE FROM setScores WHERE matchId = ?", [matchId]);
  await insertRows(
    sql,
    "setScores",
    sets.map((set) => ({ ...set, id: sql.createId(), matchId })),
  );
}

export function deleteMatch(sql: Sql, matchId: string): Promise<void> {
  return deleteRow(sql, "matches", matchId);
}
