import {
  hashKey,
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import difference from "lodash/difference";
import union from "lodash/union";
import { useSyncExternalStore } from "react";

import { useDatabaseQuery, useDatabaseWrite, usePagedQuery, type Write } from "@/database";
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

/** Follows what `usePresence` has loaded, and re-renders only when this player's tick changes. */
export function useIsPresent(key: SessionKey, playerId: string): boolean {
  const queryCache = useQueryClient().getQueryCache();
  const queryHash = hashKey(getPresenceKey(key));
  return useSyncExternalStore(
    (onChange) =>
      queryCache.subscribe((event) => event.type === "updated" && event.query.queryHash === queryHash && onChange()),
    () => queryCache.get<Presence>(queryHash)?.state.data?.presentIds.includes(playerId) ?? false,
  );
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
 * the presence is read back, which also reverts a failed one. No other query is refreshed.
 */
export function useChangePresence(key: SessionKey): (change: PresenceChange) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getPresenceKey(key);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: (change: PresenceChange) => database.write((sql) => changePresence(sql, key, change)),
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      queryClient.removeQueries({ queryKey: ["previousPresence"], type: "inactive" });
    },
    meta: { errorMessage: SAVE_ERROR },
  });

  return (change) => {
    const { addedIds = [], removedIds = [] } = change;
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Presence>(
      queryKey,
      (presence) =>
        presence && { ...presence, presentIds: union(difference(presence.presentIds, removedIds), addedIds).sort() },
    );
    mutate(change);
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
