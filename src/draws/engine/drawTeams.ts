import sortBy from "lodash/sortBy";

import { assignCourtSlots } from "./assignCourtSlots";
import { createRandom } from "./random";
import { createRanking } from "./ranking";
import { searchPartition } from "./searchPartition";
import { selectPlayers } from "./selectPlayers";
import type { DrawInput, DrawOutput } from "./types";

export const MIN_PLAYERS_PER_TEAM = 2;

/** The result depends on `seed` and the set of players, but not on their order. */
export function drawTeams(input: DrawInput): DrawOutput {
  const { teamCount, perTeam, options, seed, sittingOutIds = [] } = input;
  const random = createRandom(seed);
  const shuffledPlayers = random.shuffleItems(sortBy(input.players, (player) => player.id));
  const availablePlayers = shuffledPlayers.filter(({ id }) => !sittingOutIds.includes(id));
  if (availablePlayers.length < teamCount * MIN_PLAYERS_PER_TEAM) {
    throw new RangeError(
      `teamCount=${teamCount} requires ${teamCount * MIN_PLAYERS_PER_TEAM} players, got ${availablePlayers.length}`,
    );
  }

  const selectedPlayers = new Set(selectPlayers(availablePlayers, teamCount * perTeam, input));
  const players = shuffledPlayers.filter((player) => selectedPlayers.has(player));
  const ranking = createRanking(players, teamCount, input);
  const { partition } = searchPartition({ players, teamCount, options, ranking, random });

  // The deal goes by skill, so both the teams and their players are returned in shuffled order instead.
  const teams = random.shuffleItems([...partition.teams.keys()]).map((teamIndex) => ({
    players: assignCourtSlots(players.filter((_player, index) => partition.teamIndexes[index] === teamIndex)),
  }));
  const reserveIds = shuffledPlayers.filter((player) => !selectedPlayers.has(player)).map(({ id }) => id);
  return { teams, reserveIds };
}
