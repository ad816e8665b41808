import type { Score } from "./setRules";

/** A match is stored as the concatenation of these codes. They are part of the backup format and never change. */
export const EVENTS = {
  addPoint: { home: "h", away: "a" },
  removePoint: { home: "H", away: "A" },
  serveFirst: { home: "s", away: "S" },
  forfeit: { home: "x", away: "X" },
  endSet: "e",
  finishMatch: "f",
  switchSides: "m",
} as const;

/** One code of `EVENTS`, or a typed result such as "(25-20,25-18)". */
export type MatchEvent = string;

export function createResultEvent(sets: readonly Score[]): MatchEvent {
  return `(${sets.map(({ home, away }) => `${home}-${away}`).join()})`;
}

/** Returns null unless `event` is a well-formed typed result. */
export function parseResultEvent(event: MatchEvent): Score[] | null {
  if (!/^\(\d{1,2}-\d{1,2}(?:,\d{1,2}-\d{1,2})*\)$/.test(event)) return null;
  return event
    .slice(1, -1)
    .split(",")
    .map((set) => set.split("-").map(Number))
    .map(([home, away]) => ({ home: home!, away: away! }));
}

function splitEvents(eventLog: string): MatchEvent[] {
  return eventLog.match(/\([^()]*\)|[^]/g) ?? [];
}

/** Like `splitEvents`, but consecutive points stay together, so that a replay takes a few steps per set. */
export function splitEventRuns(eventLog: string): string[] {
  return eventLog.match(/[ha]+|\([^()]*\)|[^]/g) ?? [];
}

/** Removes the last event. Side switches stay: they describe the court, not the score. */
export function undoLastEvent(eventLog: string): string {
  const events = splitEvents(eventLog);
  const lastIndex = events.findLastIndex((event) => event !== EVENTS.switchSides);
  return events.filter((_event, index) => index !== lastIndex).join("");
}
