export const SIDES = ["home", "away"] as const;

export type Side = (typeof SIDES)[number];

export type Score = Record<Side, number>;

export type MatchFormat = { bestOf: number; setTarget: number };

export type SetVerdict = "won" | "tied" | "short" | "narrowLead" | "impossible";

export const MAX_SET_POINTS = 99;
const DECIDING_SET_TARGET = 15;
const REQUIRED_LEAD = 2;

export function getOpponent(side: Side): Side {
  return side === "home" ? "away" : "home";
}

export function getLeader({ home, away }: Score): Side | null {
  if (home === away) return null;
  return home > away ? "home" : "away";
}

export function getSetsToWin(bestOf: number): number {
  return Math.ceil(bestOf / 2);
}

/** A single-set match has no deciding set: it is played to the normal target. */
export function isDecidingSet({ bestOf }: MatchFormat, setIndex: number): boolean {
  return bestOf > 1 && setIndex === bestOf - 1;
}

export function getSetTarget(format: MatchFormat, setIndex: number): number {
  return isDecidingSet(format, setIndex) ? DECIDING_SET_TARGET : format.setTarget;
}

export function getWinningPoints(opponentPoints: number, target: number): number {
  return Math.max(target, opponentPoints + REQUIRED_LEAD);
}

export function classifySet({ home, away }: Score, target: number): SetVerdict {
  const leadingPoints = Math.max(home, away);
  const winningPoints = getWinningPoints(Math.min(home, away), target);
  if (home === away) return "tied";
  if (leadingPoints < target) return "short";
  if (leadingPoints < winningPoints) return "narrowLead";
  return leadingPoints === winningPoints ? "won" : "impossible";
}

export function countWonSets(sets: readonly Score[]): Score {
  const wonSets = { home: 0, away: 0 };
  for (const set of sets) {
    const winner = getLeader(set);
    if (winner) wonSets[winner] += 1;
  }
  return wonSets;
}

export function isMatchDecided(sets: readonly Score[], { bestOf }: MatchFormat): boolean {
  const { home, away } = countWonSets(sets);
  return Math.max(home, away) >= getSetsToWin(bestOf);
}

export function formatScore(score: Score, [left, right]: readonly [Side, Side] = SIDES): string {
  return `${score[left]}–${score[right]}`;
}

export function describeFormat({ bestOf }: MatchFormat): string {
  return bestOf === 1 ? "single set" : `best of ${bestOf}`;
}

/** Returns why a set with a leader is not won by the rules, or null when it is. */
export function getSetWarning(score: Score, target: number): string | null {
  const warnings: Partial<Record<SetVerdict, string>> = {
    short: `At ${formatScore(score)}, nobody has reached ${target} points.`,
    narrowLead: `At ${formatScore(score)}, a 2-point lead is needed.`,
    impossible: `${formatScore(score)} isn’t possible: a set to ${target} would have ended earlier.`,
  };
  return warnings[classifySet(score, target)] ?? null;
}
