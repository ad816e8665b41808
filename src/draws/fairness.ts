import sumBy from "lodash/sumBy";

import { formatList, sortByName } from "@/lib/text";

import { getParticipants, getTeamPlayers } from "./createDraw";
import { ACCEPTED_SKILL_SPREAD, diagnoseTeams, findBrokenRules, getSpread, type PairRule } from "./engine";
import { formatNames } from "./formatLineup";
import type { Draw, Participant } from "./types";

export type FairnessFigure = { label: string; isEven: boolean };

export function getAverageSkill(players: readonly Participant[]): number {
  return players.length === 0 ? 0 : sumBy(players, (player) => player.skill) / players.length;
}

function createCountFigures(noun: string, counts: number[], evenLabel: string): FairnessFigure[] {
  if (counts.every((count) => count === 0)) return [];
  const spread = getSpread(counts);
  return [{ label: spread === 0 ? evenLabel : `${noun} ${counts.join(" / ")}`, isEven: spread <= 1 }];
}

/** Measures the teams as they are now, whichever options were enabled. */
export function getFairnessFigures(draw: Draw): FairnessFigure[] {
  const getTotals = (getValue: (player: Participant) => number | boolean): number[] =>
    draw.teams.map((team) => sumBy(team.players, (player) => Number(getValue(player))));
  const skillGap = getSpread(getTotals((player) => player.skill));
  const setterCounts = getTotals((player) => player.position === "setter");
  const liberoCounts = getTotals((player) => player.position === "libero");
  return [
    { label: `Skill gap ${skillGap}`, isEven: skillGap <= ACCEPTED_SKILL_SPREAD },
    ...createCountFigures(
      "Women",
      getTotals((player) => player.isWoman),
      "Women even",
    ),
    ...createCountFigures("Setters", setterCounts, setterCounts[0] === 1 ? "A setter each" : "Setters even"),
    ...createCountFigures("Liberos", liberoCounts, "Liberos even").filter((figure) => !figure.isEven),
  ];
}

function describeRule(draw: Draw, { playerIds, type }: PairRule): string {
  const players = getParticipants(draw).filter((player) => playerIds.includes(player.id));
  return `${formatList(sortByName(players).map((player) => player.name))} ${type}`;
}

function describeDiagnosis(draw: Draw, pairRules: PairRule[]): string[] {
  const diagnosis = diagnoseTeams(getTeamPlayers(draw), { options: draw.options, pairRules });
  switch (diagnosis.cause) {
    case "none":
      return [];
    case "arrangement":
      return ["These players can be split more evenly. Swap or redraw to get there."];
    case "roster":
      return ["No closer split was found for these players."];
    case "pairRules":
      return [
        `Keeping ${diagnosis.costlyRules.map((rule) => describeRule(draw, rule)).join("; ")} makes the teams less even.`,
      ];
  }
}

/** What the organizer should know beyond the figures: uneven sizes, broken rules, and why teams are uneven. */
export function getFairnessNotes(draw: Draw, pairRules: PairRule[]): string[] {
  const sizes = draw.teams.map((team) => team.players.length);
  const brokenRules = findBrokenRules(
    getTeamPlayers(draw),
    draw.reserves.map((player) => player.id),
    pairRules,
  );
  return [
    ...brokenRules.map((rule) => `Rule not met: ${describeRule(draw, rule)}.`),
    ...(getSpread(sizes) > 1
      ? [`Team sizes are uneven: ${formatList(sizes.map(String))} players.`]
      : describeDiagnosis(draw, pairRules)),
  ];
}

/** Names the participants of `draw` who are among `previousReserveIds`, or returns null. */
export function describePreviousReserves(draw: Draw, previousReserveIds: readonly string[]): string | null {
  const players = getParticipants(draw).filter((player) => previousReserveIds.includes(player.id));
  return players.length === 0 ? null : `Sat out last time: ${formatNames(players)}`;
}
