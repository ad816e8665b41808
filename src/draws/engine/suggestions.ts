import { compareTuples } from "@/lib/compareTuples";

import { Partition } from "./Partition";
import { createRanking, getCosts } from "./ranking";
import { sortByPriority } from "./selectPlayers";
import type { Criteria, DrawPlayer } from "./types";

type Teams = readonly (readonly DrawPlayer[])[];

function getCostsAfterJoining(teams: Teams, teamIndex: number, player: DrawPlayer, criteria: Criteria): number[] {
  const partition = Partition.fromTeams(teams.map((team, index) => (index === teamIndex ? [...team, player] : team)));
  return getCosts(createRanking(partition.players, teams.length, criteria), partition);
}

/** Returns the first of `items` with the lowest costs, or null when there are none. */
function findLowestCost<Item>(items: readonly Item[], getItemCosts: (item: Item) => number[]): Item | null {
  const candidates = items.map((item) => ({ item, costs: getItemCosts(item) }));
  return candidates.sort((first, second) => compareTuples(first.costs, second.costs))[0]?.item ?? null;
}

/** Returns the index of the smallest team that ranks best with `player`, or null when all teams are full. */
export function findTeamForArrival(
  teams: Teams,
  player: DrawPlayer,
  perTeam: number,
  criteria: Criteria,
): number | null {
  const minSize = Math.min(...teams.map((team) => team.length));
  const shortTeamIndexes = [...teams.keys()].filter((index) => teams[index]!.length === minSize && minSize < perTeam);
  return findLowestCost(shortTeamIndexes, (teamIndex) => getCostsAfterJoining(teams, teamIndex, player, criteria));
}

/** Returns the reserve who ranks best on team `teamIndex`. Among equals, whoever sat out most recently. */
export function findReplacement<Player extends DrawPlayer>(
  teams: Teams,
  teamIndex: number,
  reserves: readonly Player[],
  criteria: Criteria,
): Player | null {
  const candidates = sortByPriority(reserves, criteria.recentDraws ?? []);
  return findLowestCost(candidates, (reserve) => getCostsAfterJoining(teams, teamIndex, reserve, criteria));
}
