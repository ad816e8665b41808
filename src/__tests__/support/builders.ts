import { changePresence } from "@/attendance/repository";
import { createDraw } from "@/draws/createDraw";
import { DEFAULT_DRAW_SETTINGS } from "@/draws/drawSettings";
import { saveDraw } from "@/draws/repository";
import { createGroup } from "@/groups/repository";
import { DEFAULT_LEAGUE_INPUT, suggestTeamColor } from "@/leagues/leagueInput";
import { createLeague, createTeam } from "@/leagues/repository";
import { getToday } from "@/lib/dates";
import { createMatches, listTeams, updateMatch } from "@/matches/repository";
import { EMPTY_PLAYER_INPUT } from "@/players/playerInput";
import { createPlayers, getRoster } from "@/players/repository";

export const NAMES = "Ana Ben Carla Dev Elif Finn Gus Hana Ivo Jon Kim Luca Mia Noah Omar Pia".split(" ");

/** `getTraits(index)` overrides the defaults of each player. */
export function buildPlayers(playerCount, getTraits = (_index) => ({})) {
  return NAMES.slice(0, playerCount).map((name, index) => ({ ...EMPTY_PLAYER_INPUT, name, ...getTraits(index) }));
}

export async function insertGroup(sql, players, name = "Tuesday") {
  const groupId = await createGroup(sql, name);
  return { groupId, playerIds: await createPlayers(sql, groupId, players) };
}

export async function insertSession(sql, { groupId, playerIds }, date = getToday()) {
  await changePresence(sql, { owner: { type: "group", id: groupId }, date }, { addedIds: playerIds });
}

export async function buildDraw(sql, { groupId, playerIds }, date = getToday()) {
  const { players } = await getRoster(sql, groupId);
  return createDraw(
    { groupId, date, settings: DEFAULT_DRAW_SETTINGS, playerIds, sittingOutIds: [], seed: 1 },
    players,
    {},
  );
}

export async function insertDraw(sql, group, date = getToday()) {
  return saveDraw(sql, await buildDraw(sql, group, date), null);
}

/** A league of Spikers and Net Gain, with one match when `eventLog` is given. */
export async function insertLeague(sql, { eventLog = null, ...input } = {}) {
  const leagueId = await createLeague(sql, { ...DEFAULT_LEAGUE_INPUT, name: "Winter league", ...input });
  for (const name of ["Spikers", "Net Gain"]) {
    await createTeam(sql, leagueId, { name, color: suggestTeamColor(await listTeams(sql, leagueId)) });
  }
  const [homeTeamId, awayTeamId] = (await listTeams(sql, leagueId)).map((team) => team.id);
  if (eventLog === null) return { leagueId, homeTeamId, awayTeamId };
  const [matchId] = await createMatches(sql, leagueId, [{ homeTeamId, awayTeamId, date: getToday() }]);
  await updateMatch(sql, matchId, { eventLog });
  return { leagueId, homeTeamId, awayTeamId, matchId };
}

/** The events that bring a set to `home`–`away`, alternating while both sides still score. */
export function buildRallies(home, away) {
  const sharedCount = Math.min(home, away);
  return "ha".repeat(sharedCount) + "h".repeat(home - sharedCount) + "a".repeat(away - sharedCount);
}

export function buildSets(...scores) {
  return scores.map(([home, away]) => `${buildRallies(home, away)}e`).join("");
}
