// An independent, slow statement of the ranking, and the generators that the property tests share.
import * as fc from "fast-check";

import { compareTuples } from "@/lib/compareTuples";
import { POSITIONS } from "@/lib/domain";

export const ALL_OPTIONS = { skill: true, women: true, position: true };

export const OPTION_COMBINATIONS = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => ({
  skill: Boolean(bits & 1),
  women: Boolean(bits & 2),
  position: Boolean(bits & 4),
}));

export function createPlayers(playerCount, getTraits = (_index) => ({})) {
  return Array.from({ length: playerCount }, (_value, index) => ({
    id: `p${index}`,
    skill: 3,
    position: null,
    isWoman: false,
    ...getTraits(index),
  }));
}

const traitsArbitrary = fc.record({
  skill: fc.integer({ min: 1, max: 5 }),
  position: fc.constantFrom(null, ...POSITIONS),
  isWoman: fc.boolean(),
});

export function createInputArbitrary({ maxPerTeam = 9, maxPlayerCount = 42, allowsReserves = true } = {}) {
  return fc
    .record({
      teamCount: fc.integer({ min: 2, max: 4 }),
      perTeam: fc.integer({ min: 2, max: maxPerTeam }),
      seed: fc.nat(),
    })
    .chain(({ teamCount, perTeam, seed }) => {
      const maxLength = Math.min(maxPlayerCount, teamCount * perTeam + (allowsReserves ? 6 : 0));
      return fc.array(traitsArbitrary, { minLength: teamCount * 2, maxLength, size: "max" }).map((traits) => ({
        teamCount,
        perTeam,
        seed,
        options: ALL_OPTIONS,
        players: createPlayers(traits.length, (index) => traits[index]),
      }));
    });
}

export function getTeams(output, players) {
  return output.teams.map((team) => team.players.map(({ playerId }) => players.find(({ id }) => id === playerId)));
}

export function getLineup(output) {
  return output.teams.map((team) => team.players.map(({ playerId }) => playerId));
}

export function measureSpread(teams, getValue) {
  const totals = teams.map((team) => team.reduce((total, player) => total + Number(getValue(player)), 0));
  return Math.max(...totals) - Math.min(...totals);
}

export function rankTeams(teams, options, pairRules = []) {
  const getExcess = (...positions) =>
    positions.reduce(
      (total, position) => total + Math.max(0, measureSpread(teams, (player) => player.position === position) - 1),
      0,
    );
  const findTeam = (playerId) => teams.find((team) => team.some(({ id }) => id === playerId));
  const skillSpread = options.skill ? measureSpread(teams, (player) => player.skill) : 0;
  return [
    pairRules.filter(
      ({ playerIds: [first, second], type }) => (findTeam(first) === findTeam(second)) !== (type === "together"),
    ).length,
    options.women ? Math.max(0, measureSpread(teams, (player) => player.isWoman) - 1) : 0,
    options.position ? getExcess("setter", "libero") : 0,
    Math.max(0, skillSpread - 2),
    options.position ? getExcess("opposite", "outside", "middle") : 0,
    skillSpread,
  ];
}

/** Every split of `players` into teams whose sizes differ by at most 1. */
function listSplits(players, teamCount) {
  const maxSize = Math.ceil(players.length / teamCount);
  const addPlayer = (teams, player) => [
    ...teams.flatMap((team, index) => (team.length < maxSize ? [teams.with(index, [...team, player])] : [])),
    ...(teams.length < teamCount ? [[...teams, [player]]] : []),
  ];
  return players
    .reduce((splits, player) => splits.flatMap((teams) => addPlayer(teams, player)), [[]])
    .filter((teams) => teams.length === teamCount && measureSpread(teams, () => 1) <= 1);
}

export function findBestRank({ players, teamCount, options, pairRules }) {
  return listSplits(players, teamCount)
    .map((teams) => rankTeams(teams, options, pairRules))
    .sort(compareTuples)[0];
}

export function listSubsets(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listSubsets(items.slice(index + 1), size - 1).map((subset) => [item, ...subset]),
  );
}
