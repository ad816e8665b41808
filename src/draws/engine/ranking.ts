import sumBy from "lodash/sumBy";

import type { Partition } from "./Partition";
import type { Criteria, DrawPlayer, Lineup, PairRule, RecentDraw } from "./types";

// The search evaluates these functions thousands of times per draw in an interpreter, hence the indexed loops.

export const ACCEPTED_SKILL_SPREAD = 2;

type CostFunction = (partition: Partition) => number;
type PlayerIndexes = Map<string, number>;

/** One line of the ranking. No partition costs less than `lowerBound`. */
export type RankingLine = { getCost: CostFunction; lowerBound: number };

export function getSpread(values: readonly number[]): number {
  let min = values[0]!;
  let max = min;
  for (let index = 1; index < values.length; index += 1) {
    const value = values[index]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return max - min;
}

function getExcess(values: readonly number[], allowedSpread: number): number {
  const spread = getSpread(values);
  return spread > allowedSpread ? spread - allowedSpread : 0;
}

export function isRuleBroken(type: PairRule["type"], firstTeamIndex: number, secondTeamIndex: number): boolean {
  return (firstTeamIndex === secondTeamIndex) !== (type === "together");
}

function createPairRuleCost(pairRules: PairRule[], playerIndexes: PlayerIndexes): CostFunction {
  const rules = pairRules
    .filter(({ playerIds }) => playerIds.every((id) => playerIndexes.has(id)))
    .map(({ playerIds: [firstId, secondId], type }) => ({
      firstIndex: playerIndexes.get(firstId)!,
      secondIndex: playerIndexes.get(secondId)!,
      type,
    }));
  return ({ teamIndexes }) => {
    let brokenCount = 0;
    for (let index = 0; index < rules.length; index += 1) {
      const { type, firstIndex, secondIndex } = rules[index]!;
      if (isRuleBroken(type, teamIndexes[firstIndex]!, teamIndexes[secondIndex]!)) brokenCount += 1;
    }
    return brokenCount;
  };
}

function createExcludedLineupCost(excludedLineups: Lineup[], playerIndexes: PlayerIndexes): CostFunction {
  const lineups = excludedLineups
    .filter((lineup) => lineup.flat().length === playerIndexes.size)
    .filter((lineup) => lineup.flat().every((id) => playerIndexes.has(id)))
    .map((lineup) => lineup.map((team) => team.map((id) => playerIndexes.get(id)!)));
  return ({ teamIndexes, teams }) => {
    const isIntact = (team: number[]): boolean => team.every((index) => teamIndexes[index] === teamIndexes[team[0]!]);
    return lineups.some((lineup) => lineup.length === teams.length && lineup.every(isIntact)) ? 1 : 0;
  };
}

function createRepeatedPairCost(recentDraws: RecentDraw[], playerIndexes: PlayerIndexes): CostFunction {
  const playerCount = playerIndexes.size;
  const sharedDrawCounts = Array.from({ length: playerCount }, () => new Array<number>(playerCount).fill(0));
  for (const teamIds of recentDraws.flatMap((draw) => draw.lineup)) {
    const team = teamIds.flatMap((id) => playerIndexes.get(id) ?? []);
    team.forEach((firstIndex) => team.forEach((secondIndex) => (sharedDrawCounts[firstIndex]![secondIndex]! += 1)));
  }
  return ({ teams }) => {
    let repeatCount = 0;
    for (let teamIndex = 0; teamIndex < teams.length; teamIndex += 1) {
      const team = teams[teamIndex]!;
      for (let first = 1; first < team.length; first += 1) {
        const counts = sharedDrawCounts[team[first]!]!;
        for (let second = 0; second < first; second += 1) repeatCount += counts[team[second]!]!;
      }
    }
    return repeatCount;
  };
}

const getWomanExcess: CostFunction = ({ womanCounts }) => getExcess(womanCounts, 1);

const getPrimaryPositionExcess: CostFunction = ({ positionCounts: { setter, libero } }) =>
  getExcess(setter, 1) + getExcess(libero, 1);

const getSecondaryPositionExcess: CostFunction = ({ positionCounts: { opposite, outside, middle } }) =>
  getExcess(opposite, 1) + getExcess(outside, 1) + getExcess(middle, 1);

const getSkillExcess: CostFunction = ({ skillTotals }) => getExcess(skillTotals, ACCEPTED_SKILL_SPREAD);

const getSkillSpread: CostFunction = ({ skillTotals }) => getSpread(skillTotals);

function createLines(isEnabled: boolean, getCost: CostFunction, lowerBound = 0): RankingLine[] {
  return isEnabled ? [{ getCost, lowerBound }] : [];
}

function getPlayerIndexes(players: readonly DrawPlayer[]): PlayerIndexes {
  return new Map(players.map((player, index) => [player.id, index]));
}

/** The leading lines of the ranking. A partition that costs 0 on all of them has even teams. */
export function createEvennessRanking(players: readonly DrawPlayer[], criteria: Criteria): RankingLine[] {
  const { options, pairRules = [] } = criteria;
  return [
    ...createLines(pairRules.length > 0, createPairRuleCost(pairRules, getPlayerIndexes(players))),
    ...createLines(options.women, getWomanExcess),
    ...createLines(options.position, getPrimaryPositionExcess),
    ...createLines(options.skill, getSkillExcess),
  ];
}

/** All lines of the ranking, most important first. */
export function createRanking(players: readonly DrawPlayer[], teamCount: number, criteria: Criteria): RankingLine[] {
  const { options, excludedLineups = [], recentDraws = [] } = criteria;
  const playerIndexes = getPlayerIndexes(players);
  const minSkillSpread = sumBy(players, (player) => player.skill) % teamCount === 0 ? 0 : 1;
  return [
    ...createEvennessRanking(players, criteria),
    ...createLines(excludedLineups.length > 0, createExcludedLineupCost(excludedLineups, playerIndexes)),
    ...createLines(options.position, getSecondaryPositionExcess),
    ...createLines(options.skill, getSkillSpread, minSkillSpread),
    ...createLines(recentDraws.length > 0, createRepeatedPairCost(recentDraws, playerIndexes)),
  ];
}

export function getCosts(ranking: readonly RankingLine[], partition: Partition): number[] {
  return ranking.map((line) => line.getCost(partition));
}

/** Compares `partition` with `costs`, evaluating only as many lines as needed. Negative means better. */
export function compareWithCosts(ranking: readonly RankingLine[], partition: Partition, costs: number[]): number {
  for (let index = 0; index < ranking.length; index += 1) {
    const difference = ranking[index]!.getCost(partition) - costs[index]!;
    if (difference !== 0) return difference;
  }
  return 0;
}
