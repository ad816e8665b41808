import sortBy from "lodash/sortBy";

import { getParticipants, getTeamPlayers } from "./createDraw";
import { assignCourtSlots, findReplacement, findTeamForArrival, type Criteria } from "./engine";
import type { Draw, Participant, Team } from "./types";

/** Returns -1 for a reserve. */
export function findTeamIndex(draw: Draw, playerId: string): number {
  return draw.teams.findIndex((team) => team.players.some((player) => player.id === playerId));
}

/** Players who are on the court keep priority over substitutes. */
function reassignSlots(team: Team): Team {
  const players = sortBy(team.players, (player) => player.courtSlot === null);
  const assignments = assignCourtSlots(players);
  return {
    ...team,
    players: players.map((player, index) => ({ ...player, courtSlot: assignments[index]!.courtSlot })),
  };
}

function updateParticipants(
  draw: Draw,
  update: (players: Participant[]) => Participant[],
  changedTeamIndexes: number[],
): Draw {
  const teams = draw.teams.map((team, teamIndex) => {
    const updatedTeam = { ...team, players: update(team.players) };
    return changedTeamIndexes.includes(teamIndex) ? reassignSlots(updatedTeam) : updatedTeam;
  });
  return { ...draw, teams, reserves: update(draw.reserves) };
}

/** Within a team the two trade slots; across teams, the slots of both teams are assigned again. */
export function swapPlayers(draw: Draw, firstId: string, secondId: string): Draw {
  const teamIndexes = [findTeamIndex(draw, firstId), findTeamIndex(draw, secondId)];
  if (teamIndexes.every((teamIndex) => teamIndex === -1)) return draw;

  const participants = getParticipants(draw);
  const counterparts = new Map([
    [firstId, participants.find((player) => player.id === secondId)],
    [secondId, participants.find((player) => player.id === firstId)],
  ]);
  const exchangePlayers = (players: Participant[]): Participant[] =>
    players.map((player) => {
      const counterpart = counterparts.get(player.id);
      return counterpart ? { ...counterpart, courtSlot: player.courtSlot, isSittingOut: false } : player;
    });
  return updateParticipants(draw, exchangePlayers, teamIndexes[0] === teamIndexes[1] ? [] : teamIndexes);
}

/** Puts `player` on the short team that ranks best, or in the reserves. Nobody else changes team. */
export function addLateArrival(draw: Draw, player: Participant, criteria: Criteria): Draw {
  const shortTeamIndex = findTeamForArrival(getTeamPlayers(draw), player, draw.perTeam, criteria);
  if (shortTeamIndex === null) return { ...draw, reserves: [...draw.reserves, player] };
  const teams = draw.teams.map((team, teamIndex) =>
    teamIndex === shortTeamIndex ? reassignSlots({ ...team, players: [...team.players, player] }) : team,
  );
  return { ...draw, teams };
}

/** Removes the leaver from the draw altogether, so that they do not count as having sat out. */
export function removeLeaver(draw: Draw, leaverId: string, replacementId?: string): Draw {
  const swappedDraw = replacementId ? swapPlayers(draw, leaverId, replacementId) : draw;
  const dropLeaver = (players: Participant[]): Participant[] => players.filter((player) => player.id !== leaverId);
  return updateParticipants(swappedDraw, dropLeaver, [findTeamIndex(swappedDraw, leaverId)]);
}

/** Returns null when the leaver is a reserve, or when no reserve is waiting to play. */
export function suggestReplacement(draw: Draw, leaverId: string, criteria: Criteria): Participant | null {
  const teamIndex = findTeamIndex(draw, leaverId);
  if (teamIndex === -1) return null;
  const waitingReserves = draw.reserves.filter((player) => !player.isSittingOut && !player.isRemoved);
  return findReplacement(getTeamPlayers(removeLeaver(draw, leaverId)), teamIndex, waitingReserves, criteria);
}
