import type { Player } from "@/players/types";
import { getTeamColor } from "@/theme/teamPalette";

import { drawTeams, type Criteria, type Lineup } from "./engine";
import type { Draw, DrawRequest, Participant } from "./types";

export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 31);
}

export function toParticipant({ id, name, skill, position, isWoman }: Omit<Player, "createdAt" | "note">): Participant {
  return { id, name, skill, position, isWoman, courtSlot: null, isSittingOut: false, isRemoved: false };
}

export function getParticipants(draw: Draw): Participant[] {
  return [...draw.teams.flatMap((team) => team.players), ...draw.reserves];
}

export function getTeamPlayers(draw: Draw): Participant[][] {
  return draw.teams.map((team) => team.players);
}

export function getLineup(draw: Draw): Lineup {
  return draw.teams.map((team) => team.players.map((player) => player.id));
}

export function createDraw(request: DrawRequest, roster: readonly Player[], history: Omit<Criteria, "options">): Draw {
  const { groupId, date, settings, playerIds, sittingOutIds, seed } = request;
  const { teamCount, perTeam, options, teamColors } = settings;
  const players = roster.filter((player) => playerIds.includes(player.id)).map(toParticipant);
  const playersById = new Map(players.map((player) => [player.id, player]));
  const output = drawTeams({ ...history, players, teamCount, perTeam, options, seed, sittingOutIds });

  const teams = output.teams.map((team, teamIndex) => ({
    name: getTeamColor(teamColors[teamIndex]!).name,
    color: teamColors[teamIndex]!,
    players: team.players.map(({ playerId, courtSlot }) => ({ ...playersById.get(playerId)!, courtSlot })),
  }));
  const reserves = output.reserveIds.map((id) => ({
    ...playersById.get(id)!,
    isSittingOut: sittingOutIds.includes(id),
  }));
  return { groupId, date, perTeam, options, seed, teams, reserves };
}

/** The request that draws the current participants of `draw` again, without deleted players. */
export function createRedrawRequest(draw: Draw, seed: number): DrawRequest {
  const { groupId, date, perTeam, options, teams } = draw;
  const participants = getParticipants(draw).filter((player) => !player.isRemoved);
  return {
    groupId,
    date,
    settings: { teamCount: teams.length, perTeam, options, teamColors: teams.map((team) => team.color) },
    playerIds: participants.map((player) => player.id),
    sittingOutIds: participants.filter((player) => player.isSittingOut).map((player) => player.id),
    seed,
  };
}

export function isSameLineup(first: Lineup, second: Lineup): boolean {
  const getKey = (lineup: Lineup): string =>
    lineup
      .map((team) => [...team].sort().join())
      .sort()
      .join("|");
  return getKey(first) === getKey(second);
}
