import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import sumBy from "lodash/sumBy";

import { countOwnedSessions } from "@/attendance/repository";
import { useDialogs } from "@/components/ui";
import { useDatabaseQuery, useDatabaseRead, useDatabaseWrite, usePagedQuery, type Write } from "@/database";
import type { Draw } from "@/draws";
import { formatCount, formatList } from "@/lib/text";
import { listFinishedMatches, listFixtures, listResults } from "@/matches/repository";
import type { Fixture, Match, MatchResult } from "@/matches/types";

import {
  createGameNight,
  createLeague,
  createTeam,
  deleteLeague,
  deleteTeam,
  getLeague,
  listLeagues,
  updateLeague,
  updateTeam,
} from "./repository";
import type { League, LeagueInput, LeagueSummary, TeamInput } from "./types";

const SAVE_LEAGUE_ERROR = "Couldn’t save the league. Try again.";
const SAVE_TEAM_ERROR = "Couldn’t save the team. Try again.";
const DELETE_LEAGUE_ERROR = "Couldn’t delete the league. Try again.";

export function useLeagues(): UseInfiniteQueryResult<LeagueSummary[]> {
  return usePagedQuery(["leagues"], listLeagues);
}

export function useLeague(leagueId: string): UseQueryResult<League | null> {
  return useDatabaseQuery(["league", leagueId], (sql) => getLeague(sql, leagueId));
}

export function useResults(leagueId: string): UseQueryResult<{ results: MatchResult[]; latestMatch: Match | null }> {
  return useDatabaseQuery(["results", leagueId], async (sql) => ({
    results: await listResults(sql, leagueId),
    latestMatch: (await listFinishedMatches(sql, leagueId, { limit: 1, offset: 0 }))[0] ?? null,
  }));
}

export function useReadFixtures(): (leagueId: string) => Promise<Fixture[] | null> {
  return useDatabaseRead(listFixtures, "Couldn’t load the matches. Try again.");
}

export function useCreateLeague(): Write<[LeagueInput], string> {
  return useDatabaseWrite(createLeague, SAVE_LEAGUE_ERROR);
}

export function useUpdateLeague(): Write<[leagueId: string, input: LeagueInput]> {
  return useDatabaseWrite(updateLeague, SAVE_LEAGUE_ERROR);
}

export function useCreateGameNight(): Write<[draw: Draw, groupName: string], string> {
  return useDatabaseWrite(createGameNight, "Couldn’t set up the games. Try again.");
}

export function useCreateTeam(): Write<[leagueId: string, input: TeamInput]> {
  return useDatabaseWrite(createTeam, SAVE_TEAM_ERROR);
}

export function useUpdateTeam(): Write<[teamId: string, input: TeamInput]> {
  return useDatabaseWrite(updateTeam, SAVE_TEAM_ERROR);
}

export function useDeleteTeam(): Write<[teamId: string]> {
  return useDatabaseWrite(deleteTeam, "Couldn’t delete the team. Try again.");
}

/** Returns a function that confirms with counts, deletes, and resolves with whether the league was deleted. */
export function useDeleteLeague(): (league: League) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  const readSessionCount = useDatabaseRead(countOwnedSessions, DELETE_LEAGUE_ERROR);
  const writeDeletion = useDatabaseWrite(deleteLeague, DELETE_LEAGUE_ERROR);
  return async ({ id, name, teams }) => {
    const sessionCount = await readSessionCount({ type: "league", id });
    if (sessionCount === null) return false;
    const contents = formatList([
      formatCount(teams.length, "team"),
      formatCount(sumBy(teams, (team) => team.matchCount) / 2, "match", "matches"),
      formatCount(sessionCount, "session"),
    ]);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This deletes its ${contents}. It can’t be undone.`,
      confirmLabel: "Delete league",
      isDestructive: true,
    });
    return isConfirmed && (await writeDeletion(id)).isSaved;
  };
}
