import { formatWeekdayDate } from "@/lib/dates";

import { countWonSets, formatScore } from "./setRules";
import type { Match } from "./types";

/** "Spikers vs Net Gain". */
export function getMatchTitle({ teams }: Match): string {
  return `${teams.home.name} vs ${teams.away.name}`;
}

/** "Spikers 3–1 Net Gain". */
export function getScoredTitle({ teams, closedSets }: Match): string {
  return `${teams.home.name} ${formatScore(countWonSets(closedSets))} ${teams.away.name}`;
}

export function describeMatchStatus({ status, closedSets, forfeitingSide, teams, date }: Match): string {
  if (status === "scheduled") return formatWeekdayDate(date);
  if (status === "live") return `Live · set ${closedSets.length + 1}`;
  return `${formatWeekdayDate(date)} · ${forfeitingSide ? `${teams[forfeitingSide].name} forfeited` : "Final"}`;
}
