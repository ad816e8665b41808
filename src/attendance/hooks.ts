import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import difference from "lodash/difference";
import union from "lodash/union";

import { useDatabaseQuery, useDatabaseWrite, usePagedQuery, useRefreshOnUnmount, type Write } from "@/database";
import type { SignUpSelection } from "@/players/signUpRows";
import { useServices } from "@/services";

import {
  changePresence,
  checkInPlayers,
  deleteSession,
  getPresence,
  getPreviousPresence,
  listAttendeeNames,
  listRecentSessions,
  listSessions,
} from "./repository";
import type { Presence, PresenceChange, RecentSession, SessionKey, SessionOwner, SessionSummary } from "./types";

const SAVE_ERROR = "Couldn’t save the check-in. Try again.";

function getPresenceKey(key: SessionKey): QueryKey {
  return ["presence", key];
}

export function usePresence(key: SessionKey): UseQueryResult<Presence> {
  return useDatabaseQuery(getPresenceKey(key), (sql) => getPresence(sql, key));
}

export function usePreviousPresence(key: SessionKey): UseQueryResult<Presence> {
  return useDatabaseQuery(["previousPresence", key], (sql) => getPreviousPresence(sql, key));
}

export function useSessions(owner: SessionOwner): UseInfiniteQueryResult<SessionSummary[]> {
  return usePagedQuery(["sessions", owner], (sql, page) => listSessions(sql, owner, page));
}

export function useRecentSessions(owner: SessionOwner): UseQueryResult<RecentSession[]> {
  return useDatabaseQuery(["recentSessions", owner], (sql) => listRecentSessions(sql, owner));
}

export function useAttendeeNames(sessionId: string): UseQueryResult<string[]> {
  return useDatabaseQuery(["attendeeNames", sessionId], (sql) => listAttendeeNames(sql, sessionId));
}

/**
 * Returns a function that shows a change at once and then stores it. After the last pending write,
 * the presence is read back, which also reverts a failed one. Other queries refresh when the caller unmounts.
 */
export function useChangePresence(): (key: SessionKey, change: PresenceChange) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ["changePresence"];
  useRefreshOnUnmount();

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: ([key, change]: [SessionKey, PresenceChange]) =>
      database.write((sql) => changePresence(sql, key, change)),
    onSettled: (_result, _error, [key]) => {
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: getPresenceKey(key) });
      queryClient.removeQueries({ queryKey: ["previousPresence"], type: "inactive" });
    },
    meta: { errorMessage: SAVE_ERROR },
  });

  return (key, change) => {
    const queryKey = getPresenceKey(key);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Presence>(
      queryKey,
      (presence) =>
        presence && {
          ...presence,
          presentIds: union(difference(presence.presentIds, change.removedIds ?? []), change.addedIds ?? []).sort(),
        },
    );
    mutate([key, change]);
  };
}

/** A toast outlives its screen, so Undo refreshes all queries like any other write. */
export function useUndoPresenceChange(): Write<[key: SessionKey, change: PresenceChange]> {
  return useDatabaseWrite(changePresence, SAVE_ERROR);
}

export function useCheckInPlayers(): Write<[key: SessionKey, groupId: string, selection: SignUpSelection], string[]> {
  return useDatabaseWrite(checkInPlayers, SAVE_ERROR);
}

export function useDeleteSession(): Write<[sessionId: string]> {
  return useDatabaseWrite(deleteSession, "Couldn’t delete the session. Try again.");
}
