import type { ReactElement } from "react";

import { EmptyState, PagedList } from "@/components/ui";
import { FinishedMatchRow, useFinishedMatches } from "@/matches";

export function MatchHistoryTab({
  leagueId,
  onOpenMatch,
}: {
  leagueId: string;
  onOpenMatch(matchId: string): void;
}): ReactElement {
  const matchesQuery = useFinishedMatches(leagueId);
  return (
    <PagedList
      query={matchesQuery}
      subject="the results"
      empty={
        <EmptyState
          icon="time"
          title="No results yet"
          message="Score a match or enter its result, and it appears here set by set."
        />
      }
      renderItem={(match) => <FinishedMatchRow match={match} onOpenMatch={onOpenMatch} />}
    />
  );
}
