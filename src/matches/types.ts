import type { CalendarDate } from "@/lib/dates";

import type { MatchStatus } from "./replayMatch";
import type { MatchFormat, Score, Side } from "./setRules";

export type MatchTeam = { id: string; name: string; color: string };

export type Fixture = { homeTeamId: string; awayTeamId: string; date: CalendarDate };

export type Match = MatchFormat & {
  id: string;
  leagueId: string;
  leagueName: string;
  date: CalendarDate;
  status: MatchStatus;
  teams: Record<Side, MatchTeam>;
  closedSets: Score[];
  /** Null unless the match is live. */
  openSet: Score | null;
  forfeitingSide: Side | null;
  eventLog: string;
};

/** A finished match, as standings need it. */
export type MatchResult = {
  homeTeamId: string;
  awayTeamId: string;
  bestOf: number;
  sets: Score[];
  forfeitingTeamId?: string | null;
};
