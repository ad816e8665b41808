import dropRightWhile from "lodash/dropRightWhile";

import { normalizeText } from "@/lib/text";

import {
  countWonSets,
  formatScore,
  getLeader,
  getSetTarget,
  getSetWarning,
  isMatchDecided,
  MAX_SET_POINTS,
  type MatchFormat,
  type Score,
  type Side,
} from "./setRules";

export type TypedSet = Record<Side, string>;

export type ParsedResult = { error: string } | { error: null; sets: Score[]; warnings: string[] };

/** Returns why `sets` cannot be a match result, or null. */
export function findResultError(sets: readonly Score[], format: MatchFormat): string | null {
  if (sets.length === 0) return "Enter the score of at least one set.";
  const tiedIndex = sets.findIndex((set) => getLeader(set) === null);
  if (tiedIndex !== -1) return `Set ${tiedIndex + 1} is tied. A set needs a winner.`;
  const surplusIndex = sets.findIndex((_set, index) => isMatchDecided(sets.slice(0, index), format));
  if (surplusIndex !== -1) return `The match was already won before set ${surplusIndex + 1}.`;
  const wonSets = countWonSets(sets);
  return getLeader(wonSets) ? null : `Sets are level at ${formatScore(wonSets)}. Add the next set.`;
}

function parsePoints(text: string): number {
  const digits = normalizeText(text).normalize("NFKC");
  return /^\d+$/.test(digits) && Number(digits) <= MAX_SET_POINTS ? Number(digits) : NaN;
}

/** Reads the result form. Empty rows at the end are ignored. */
export function parseTypedResult(typedSets: readonly TypedSet[], format: MatchFormat): ParsedResult {
  const sets = dropRightWhile(typedSets, ({ home, away }) => normalizeText(home + away) === "").map(
    ({ home, away }) => ({
      home: parsePoints(home),
      away: parsePoints(away),
    }),
  );
  const invalidIndex = sets.findIndex(({ home, away }) => Number.isNaN(home + away));
  if (invalidIndex !== -1) return { error: `Set ${invalidIndex + 1} needs two scores from 0 to ${MAX_SET_POINTS}.` };
  const error = findResultError(sets, format);
  if (error !== null) return { error };

  const warnings = sets.flatMap((set, index) => {
    const warning = getSetWarning(set, getSetTarget(format, index));
    return warning ? [`Set ${index + 1}: ${warning}`] : [];
  });
  if (!isMatchDecided(sets, format))
    warnings.push("The match isn’t complete. The side with more sets wins, 3 points to 0.");
  return { error: null, sets, warnings };
}
