import type { Row } from "@/database/rowSchemas";

import { getMatchStatus, type MatchState } from "./replayMatch";

type TeamIds = Pick<Row<"matches">, "homeTeamId" | "awayTeamId">;

export type StoredOutcome = {
  columns: Pick<Row<"matches">, "status" | "winnerTeamId" | "forfeitingTeamId">;
  sets: Omit<Row<"setScores">, "id" | "matchId">[];
};

/** The columns and set rows that follow from a match's event log. They are stored so that lists need no replay. */
export function getStoredOutcome(state: MatchState, { homeTeamId, awayTeamId }: TeamIds): StoredOutcome {
  const teamIds = { home: homeTeamId, away: awayTeamId };
  const status = getMatchStatus(state);
  const { closedSets, score, winner, forfeitingSide } = state;
  return {
    columns: {
      status,
      winnerTeamId: winner && teamIds[winner],
      forfeitingTeamId: forfeitingSide && teamIds[forfeitingSide],
    },
    sets: (status === "live" ? [...closedSets, score] : closedSets).map(({ home, away }, index) => ({
      number: index + 1,
      home,
      away,
      closed: index < closedSets.length ? 1 : 0,
    })),
  };
}
