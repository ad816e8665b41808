import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";

import type { Row, TableName, Tables } from "@/database/rowSchemas";
import { replayMatch } from "@/matches/replayMatch";
import { getStoredOutcome } from "@/matches/storedOutcome";

import { BackupError, createRecordError } from "./BackupError";

type TableWithIds = { [Name in TableName]: Row<Name> extends { id: string } ? Name : never }[TableName];
type RowsById<Name extends TableName> = Map<string, Row<Name>>;
type Indexes = { [Name in TableWithIds]: RowsById<Name> };

const UNKNOWN_PLAYER = "names a player who isn’t in its group";

/** Throws for the first row that is not valid. `problem` completes a sentence about the row. */
function assertRows<Name extends TableName>(
  tables: Tables,
  tableName: Name,
  problem: string,
  isValid: (row: Row<Name>) => boolean,
): void {
  const rows: Row<Name>[] = tables[tableName];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    if (!isValid(rows[rowIndex]!)) throw createRecordError(tableName, rowIndex, rows[rowIndex], problem);
  }
}

/** Returns a predicate that is false for a `value` that it has already seen in `scope`. Null never repeats. */
function createUniquenessCheck(): (scope: string, value: string | number | null) => boolean {
  const valuesByScope = new Map<string, Set<string | number>>();
  return (scope, value) => {
    if (value === null) return true;
    const values = valuesByScope.get(scope) ?? new Set();
    if (values.size === 0) valuesByScope.set(scope, values);
    return values.size < values.add(value).size;
  };
}

function indexRows<Name extends TableWithIds>(tables: Tables, tableName: Name): RowsById<Name> {
  const rowsById: RowsById<Name> = new Map();
  assertRows(
    tables,
    tableName,
    "repeats the id of another one",
    (row) => rowsById.size < rowsById.set((row as { id: string }).id, row).size,
  );
  return rowsById;
}

function checkRoster(tables: Tables, { groups, players }: Indexes): void {
  const isNewPair = createUniquenessCheck();
  const isNewSetup = createUniquenessCheck();
  assertRows(tables, "players", "belongs to a missing group", (row) => groups.has(row.groupId));
  assertRows(tables, "drawSettings", "belongs to a missing group", (row) => groups.has(row.groupId));
  assertRows(tables, "drawSettings", "appears twice", (row) => isNewSetup("", row.groupId));
  assertRows(tables, "pairRules", "doesn’t name two players of one group", ({ firstPlayerId, secondPlayerId }) => {
    const groupId = players.get(firstPlayerId)?.groupId;
    return firstPlayerId < secondPlayerId && groupId !== undefined && groupId === players.get(secondPlayerId)?.groupId;
  });
  assertRows(tables, "pairRules", "appears twice", (row) => isNewPair(row.firstPlayerId, row.secondPlayerId));
}

function checkAttendance(tables: Tables, { groups, leagues, players, attendanceSessions }: Indexes): void {
  const isNewDate = createUniquenessCheck();
  const isNewAttendee = createUniquenessCheck();
  assertRows(tables, "attendanceSessions", "belongs to a missing group or league", (row) =>
    (row.ownerType === "group" ? groups : leagues).has(row.ownerId),
  );
  assertRows(tables, "attendanceSessions", "is a second session on the same date", (row) =>
    isNewDate(row.ownerType + row.ownerId, row.date),
  );
  assertRows(tables, "attendanceEntries", "belongs to a missing session", (row) =>
    attendanceSessions.has(row.sessionId),
  );
  assertRows(
    tables,
    "attendanceEntries",
    "names a missing player",
    ({ playerId }) => playerId === null || players.has(playerId),
  );
  assertRows(tables, "attendanceEntries", "appears twice", (row) => isNewAttendee(row.sessionId, row.playerId));
}

function checkDraws(tables: Tables, { groups, players, attendanceSessions, draws, drawTeams }: Indexes): void {
  const teamCounts = countBy(tables.drawTeams, (row) => row.drawId);
  const isNewTeam = createUniquenessCheck();
  const isNewSlot = createUniquenessCheck();
  const isNewParticipant = createUniquenessCheck();
  const getDrawId = (teamId: string): string => drawTeams.get(teamId)!.drawId;
  const isGroupMember = (drawId: string, playerId: string | null): boolean =>
    playerId === null || players.get(playerId)?.groupId === draws.get(drawId)!.groupId;

  assertRows(tables, "draws", "belongs to a missing group", (row) => groups.has(row.groupId));
  assertRows(
    tables,
    "draws",
    "names a session that isn’t in its group",
    (row) => row.sessionId === null || attendanceSessions.get(row.sessionId)?.ownerId === row.groupId,
  );
  assertRows(tables, "drawTeams", "belongs to a missing draw", (row) => draws.has(row.drawId));
  assertRows(
    tables,
    "drawTeams",
    "repeats the number, name or color of another team",
    ({ drawId, teamIndex, name, color }) => [teamIndex, name, color].every((value) => isNewTeam(drawId, value)),
  );
  assertRows(tables, "draws", "has the wrong number of teams", (row) => teamCounts[row.id] === row.teamCount);
  assertRows(tables, "drawTeamPlayers", "belongs to a missing team", (row) => drawTeams.has(row.teamId));
  assertRows(tables, "drawTeamPlayers", UNKNOWN_PLAYER, (row) => isGroupMember(getDrawId(row.teamId), row.playerId));
  assertRows(tables, "drawTeamPlayers", "shares a court slot", (row) => isNewSlot(row.teamId, row.courtSlot));
  assertRows(tables, "drawTeamPlayers", "is in the same draw twice", (row) =>
    isNewParticipant(getDrawId(row.teamId), row.playerId),
  );
  assertRows(tables, "drawReserves", "belongs to a missing draw", (row) => draws.has(row.drawId));
  assertRows(tables, "drawReserves", UNKNOWN_PLAYER, (row) => isGroupMember(row.drawId, row.playerId));
  assertRows(tables, "drawReserves", "is in the same draw twice", (row) => isNewParticipant(row.drawId, row.playerId));
}

function agreesWithEventLog(match: Row<"matches">, setRows: Row<"setScores">[]): boolean {
  const state = replayMatch(match.eventLog, match);
  if (!state) return false;
  const { columns, sets } = getStoredOutcome(state, match);
  return (
    columns.status === match.status &&
    columns.winnerTeamId === match.winnerTeamId &&
    columns.forfeitingTeamId === match.forfeitingTeamId &&
    sets.length === setRows.length &&
    sets.every((set) =>
      setRows.some(
        (row) =>
          row.number === set.number && row.home === set.home && row.away === set.away && row.closed === set.closed,
      ),
    )
  );
}

function checkLeagues(tables: Tables, { groups, leagues, leagueTeams, matches }: Indexes): void {
  const isNewName = createUniquenessCheck();
  const setsByMatchId = new Map(Object.entries(groupBy(tables.setScores, (row) => row.matchId)));
  assertRows(
    tables,
    "leagues",
    "is linked to a missing group",
    ({ groupId }) => groupId === null || groups.has(groupId),
  );
  assertRows(tables, "leagueTeams", "belongs to a missing league", (row) => leagues.has(row.leagueId));
  assertRows(tables, "leagueTeams", "has the name of another team", (row) => isNewName(row.leagueId, row.name));
  assertRows(
    tables,
    "matches",
    "isn’t between two teams of its league",
    ({ leagueId, homeTeamId, awayTeamId }) =>
      homeTeamId !== awayTeamId && [homeTeamId, awayTeamId].every((id) => leagueTeams.get(id)?.leagueId === leagueId),
  );
  assertRows(tables, "setScores", "belongs to a missing match", (row) => matches.has(row.matchId));
  assertRows(tables, "matches", "has a result that doesn’t fit its scores", (row) =>
    agreesWithEventLog(row, setsByMatchId.get(row.id) ?? []),
  );
}

/** Checks ids, references and the rules between rows. Throws a `BackupError` that names the first broken record. */
export function checkIntegrity(tables: Tables): void {
  if (tables.settings.length !== 1) throw new BackupError("brokenRecord", "The settings are missing or appear twice.");
  const indexes: Indexes = {
    groups: indexRows(tables, "groups"),
    players: indexRows(tables, "players"),
    leagues: indexRows(tables, "leagues"),
    attendanceSessions: indexRows(tables, "attendanceSessions"),
    draws: indexRows(tables, "draws"),
    drawTeams: indexRows(tables, "drawTeams"),
    leagueTeams: indexRows(tables, "leagueTeams"),
    matches: indexRows(tables, "matches"),
    setScores: indexRows(tables, "setScores"),
  };
  for (const check of [checkRoster, checkAttendance, checkDraws, checkLeagues]) check(tables, indexes);
}
