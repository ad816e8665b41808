import { compareTuples } from "@/lib/compareTuples";

import { Partition } from "./Partition";
import { createRandom } from "./random";
import { createEvennessRanking, getCosts, isRuleBroken } from "./ranking";
import { searchPartition } from "./searchPartition";
import type { Criteria, DrawPlayer, PairRule } from "./types";

const DIAGNOSIS_SEED = 1;
const ATTEMPTS_PER_RULE = 3;
const RESERVE_TEAM_INDEX = -1;

type Teams = readonly (readonly DrawPlayer[])[];

export type Diagnosis =
  | { cause: "none" }
  /** A more even split of the same players exists, as after a manual change. */
  | { cause: "arrangement" }
  | { cause: "pairRules"; costlyRules: PairRule[] }
  /** The search found no more even split, with or without pair rules. */
  | { cause: "roster" };

/** A "together" rule is also broken when one player is a reserve. Rules with an absent player do not apply. */
export function findBrokenRules(teams: Teams, reserveIds: string[], pairRules: readonly PairRule[]): PairRule[] {
  const teamIndexes = new Map(reserveIds.map((id) => [id, RESERVE_TEAM_INDEX]));
  teams.forEach((team, teamIndex) => team.forEach(({ id }) => teamIndexes.set(id, teamIndex)));
  return pairRules.filter(({ playerIds, type }) => {
    const [firstTeamIndex, secondTeamIndex] = playerIds.map((id) => teamIndexes.get(id));
    if (firstTeamIndex === undefined || secondTeamIndex === undefined) return false;
    const areBothReserves = firstTeamIndex === RESERVE_TEAM_INDEX && secondTeamIndex === RESERVE_TEAM_INDEX;
    return !areBothReserves && isRuleBroken(type, firstTeamIndex, secondTeamIndex);
  });
}

/** Explains why `teams` are uneven in women, setters, liberos or skill, by searching for a better split. */
export function diagnoseTeams(teams: Teams, { options, pairRules = [] }: Criteria): Diagnosis {
  const partition = Partition.fromTeams(teams);
  const { players } = partition;
  const balanceRanking = createEvennessRanking(players, { options });
  const balanceCosts = getCosts(balanceRanking, partition);
  if (balanceCosts.every((cost) => cost === 0) || teams.some((team) => team.length === 0)) return { cause: "none" };

  function canImproveWith(rules: PairRule[], attemptCount?: number): boolean {
    const ranking = createEvennessRanking(players, { options, pairRules: rules });
    const random = createRandom(DIAGNOSIS_SEED);
    const best = searchPartition({ players, teamCount: teams.length, options, ranking, random, attemptCount });
    return compareTuples(getCosts(balanceRanking, best.partition), balanceCosts) < 0;
  }

  const playerIds = new Set(players.map(({ id }) => id));
  const activeRules = pairRules.filter((rule) => rule.playerIds.every((id) => playerIds.has(id)));
  if (canImproveWith(activeRules)) return { cause: "arrangement" };
  if (activeRules.length === 0 || !canImproveWith([])) return { cause: "roster" };

  const costlyRules = activeRules.filter((rule) =>
    canImproveWith(
      activeRules.filter((otherRule) => otherRule !== rule),
      ATTEMPTS_PER_RULE,
    ),
  );
  return { cause: "pairRules", costlyRules: costlyRules.length > 0 ? costlyRules : activeRules };
}
