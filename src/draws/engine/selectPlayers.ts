import sortBy from "lodash/sortBy";

import { compareTuples } from "@/lib/compareTuples";

import { countUnmetNeeds, getInitialNeeds, subtractPlayers, type Needs } from "./coverage";
import type { DrawInput, DrawPlayer, RecentDraw } from "./types";

/** Stable sort: newcomers and the latest reserves come first, players who have not sat out come last. */
export function sortByPriority<Player extends DrawPlayer>(
  players: readonly Player[],
  recentDraws: readonly RecentDraw[],
): Player[] {
  const knownIds = new Set(recentDraws.flatMap((draw) => [...draw.lineup.flat(), ...draw.reserveIds]));
  return sortBy(players, ({ id }) => {
    if (!knownIds.has(id)) return 0;
    const drawIndex = recentDraws.findIndex((draw) => draw.reserveIds.includes(id));
    return drawIndex === -1 ? recentDraws.length : drawIndex;
  });
}

/** Groups players whom "together" rules connect. A cluster takes the priority of its first member. */
function createClusters(players: DrawPlayer[], togetherPairs: readonly string[][]): DrawPlayer[][] {
  const clusters = players.map((player) => [player]);
  for (const playerIds of togetherPairs) {
    const indexes = playerIds.map((id) => clusters.findIndex((cluster) => cluster.some((player) => player.id === id)));
    const [firstIndex, secondIndex] = [Math.min(...indexes), Math.max(...indexes)];
    if (firstIndex !== -1 && firstIndex !== secondIndex) {
      clusters[firstIndex]!.push(...clusters.splice(secondIndex, 1).flat());
    }
  }
  return clusters;
}

/** Element `index` holds the player counts, up to `maxCount`, that whole clusters from `index` on can add up to. */
function getReachableCounts(clusters: DrawPlayer[][], maxCount: number): Set<number>[] {
  const reachableCounts = [new Set([0])];
  for (const cluster of [...clusters].reverse()) {
    const counts = [...reachableCounts[0]!];
    const extendedCounts = counts.map((count) => count + cluster.length).filter((count) => count <= maxCount);
    reachableCounts.unshift(new Set([...counts, ...extendedCounts]));
  }
  return reachableCounts;
}

/**
 * Chooses `slotCount` of `shuffledPlayers`. Clusters are taken in priority order, unless taking one
 * forces a cluster to be split or leaves more needs unmet than skipping it.
 */
export function selectPlayers(
  shuffledPlayers: DrawPlayer[],
  slotCount: number,
  { teamCount, options, recentDraws = [], pairRules = [], sittingOutIds = [] }: DrawInput,
): DrawPlayer[] {
  if (shuffledPlayers.length <= slotCount) return shuffledPlayers;

  const togetherPairs = pairRules.filter((rule) => rule.type === "together").map((rule) => rule.playerIds);
  const partnerIds = togetherPairs.filter((pair) => pair.some((id) => sittingOutIds.includes(id))).flat();
  // The partners of players who sit out by choice are the first to join them.
  const clusters = sortBy(createClusters(sortByPriority(shuffledPlayers, recentDraws), togetherPairs), (cluster) =>
    cluster.some(({ id }) => partnerIds.includes(id)),
  );
  const reachableCounts = getReachableCounts(clusters, slotCount);
  const selectedPlayers: DrawPlayer[] = [];
  let needs = getInitialNeeds(teamCount, options);

  for (let index = 0; selectedPlayers.length < slotCount; index += 1) {
    const openSlotCount = slotCount - selectedPlayers.length;
    const cluster = clusters[index]!;
    const members = cluster.slice(0, openSlotCount);
    const laterPlayers = clusters.slice(index + 1).flat();
    const getOutcome = (remainingNeeds: Needs, remainingSlotCount: number, isSplit: boolean): number[] => [
      Number(laterPlayers.length < remainingSlotCount),
      Number(isSplit || !reachableCounts[index + 1]!.has(remainingSlotCount)),
      countUnmetNeeds(remainingNeeds, laterPlayers, remainingSlotCount),
    ];

    const needsIfTaken = subtractPlayers(needs, members);
    const outcomeIfTaken = getOutcome(needsIfTaken, openSlotCount - members.length, members.length < cluster.length);
    if (compareTuples(outcomeIfTaken, getOutcome(needs, openSlotCount, false)) <= 0) {
      selectedPlayers.push(...members);
      needs = needsIfTaken;
    }
  }
  return selectedPlayers;
}
