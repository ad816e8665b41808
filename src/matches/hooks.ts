import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useReportFailure } from "@/crash-reports";
import {
  useDatabaseQuery,
  useDatabaseRead,
  useDatabaseWrite,
  usePagedQuery,
  useRefreshOnUnmount,
  type Write,
} from "@/database";
import { useServices } from "@/services";

import {
  createMatches,
  deleteMatch,
  getMatch,
  listFinishedMatches,
  listLiveMatches,
  listOpenMatches,
  listTeams,
  updateMatch,
} from "./repository";
import { createScoringStore, type ScoringStore } from "./scoringStore";
import type { Fixture, Match, MatchTeam } from "./types";

const MAX_RESUMABLE_MATCHES = 3;

export function useMatch(matchId: string): UseQueryResult<Match | null> {
  // Points do not refresh this query, so it is not kept once its screen closes.
  return useDatabaseQuery(["match", matchId], (sql) => getMatch(sql, matchId), { gcTime: 0 });
}

export function useOpenMatches(leagueId: string): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(["openMatches", leagueId], (sql, page) => listOpenMatches(sql, leagueId, page));
}

export function useFinishedMatches(leagueId: string): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(["finishedMatches", leagueId], (sql, page) => listFinishedMatches(sql, leagueId, page));
}

export function useLiveMatches(): UseQueryResult<Match[]> {
  return useDatabaseQuery(["liveMatches"], (sql) => listLiveMatches(sql, MAX_RESUMABLE_MATCHES));
}

export function useReadTeams(): (leagueId: string) => Promise<MatchTeam[] | null> {
  return useDatabaseRead(listTeams, "Couldn’t load the teams. Try again.");
}

export function useCreateMatches(): Write<[leagueId: string, fixtures: Fixture[]], string[]> {
  return useDatabaseWrite(createMatches, "Couldn’t save the matches. Try again.");
}

export function useUpdateMatch(): Write<[matchId: string, changes: Partial<Fixture & { eventLog: string }>]> {
  return useDatabaseWrite(updateMatch, "Couldn’t save the match. Try again.");
}

export function useDeleteMatch(): Write<[matchId: string]> {
  return useDatabaseWrite(deleteMatch, "Couldn’t delete the match. Try again.");
}

/** One store per open scoring screen. Other screens refresh when it closes. */
export function useScoringStore(match: Match): ScoringStore {
  const { database } = useServices();
  const reportFailure = useReportFailure();
  useRefreshOnUnmount();

  function storeEventLog(eventLog: string): Promise<boolean> {
    return database
      .write((sql) => updateMatch(sql, match.id, { eventLog }))
      .then(
        () => true,
        (error: unknown) => {
          reportFailure("Couldn’t save the last tap. Check the score.", error);
          return false;
        },
      );
  }

  const [store] = useState(() => createScoringStore(match.eventLog, match, storeEventLog));
  return store;
}
