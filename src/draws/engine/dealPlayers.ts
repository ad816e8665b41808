import sortBy from "lodash/sortBy";

import { Partition } from "./Partition";
import type { Random } from "./random";
import type { DrawOptions, DrawPlayer } from "./types";

/** Returns the team with room that has the lowest value in the first of `tallies`; later tallies break ties. */
function findTeamIndex(partition: Partition, tallies: number[][]): number {
  const { teams, players } = partition;
  const baseSize = Math.floor(players.length / teams.length);
  const largeTeamCount = teams.filter((team) => team.length > baseSize).length;
  const maxSize = largeTeamCount < players.length % teams.length ? baseSize + 1 : baseSize;

  let bestIndex = -1;
  teams.forEach((team, index) => {
    if (team.length >= maxSize) return;
    const decidingTally = tallies.find((tally) => tally[index] !== tally[bestIndex]);
    if (bestIndex === -1 || (decidingTally && decidingTally[index]! < decidingTally[bestIndex]!)) bestIndex = index;
  });
  return bestIndex;
}

/** Deals women, then players with a position, then the rest; within each step, by skill descending. */
export function dealGreedily(
  players: readonly DrawPlayer[],
  teamCount: number,
  options: DrawOptions,
  random: Random,
): Partition {
  const partition = new Partition(players, teamCount);
  const shuffledIndexes = random.shuffleItems([...players.keys()]);
  const playerIndexes = options.skill ? sortBy(shuffledIndexes, (index) => -players[index]!.skill) : shuffledIndexes;
  const skillTallies = options.skill ? [partition.skillTotals] : [];

  function dealStep(getTallies: (player: DrawPlayer) => number[][] | null): void {
    for (const playerIndex of playerIndexes) {
      const tallies = partition.teamIndexes[playerIndex] === -1 && getTallies(players[playerIndex]!);
      if (tallies) partition.addPlayer(playerIndex, findTeamIndex(partition, [...tallies, ...skillTallies]));
    }
  }

  if (options.women) dealStep(({ isWoman }) => (isWoman ? [partition.womanCounts] : null));
  if (options.position) dealStep(({ position }) => (position ? [partition.positionCounts[position]] : null));
  dealStep(() => []);
  return partition;
}

/** In this order, setters, women and liberos each form one contiguous run. */
function getCyclicOrder({ position, isWoman }: DrawPlayer): number {
  if (position === "setter") return isWoman ? 1 : 0;
  if (position === "libero") return isWoman ? 3 : 4;
  return isWoman ? 2 : 5;
}

/** Deals round-robin in an order that always splits women, setters and liberos within 1. */
export function dealCyclically(players: readonly DrawPlayer[], teamCount: number, random: Random): Partition {
  const partition = new Partition(players, teamCount);
  const playerIndexes = sortBy(random.shuffleItems([...players.keys()]), (index) => getCyclicOrder(players[index]!));
  playerIndexes.forEach((playerIndex, dealIndex) => partition.addPlayer(playerIndex, dealIndex % teamCount));
  return partition;
}
