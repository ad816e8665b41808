import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery, useDatabaseWrite, usePagedQuery, type Write } from "@/database";
import type { CalendarDate } from "@/lib/dates";

import { DEFAULT_DRAW_SETTINGS, describeTeams } from "./drawSettings";
import {
  deleteDraw,
  getDraw,
  getDrawSettings,
  listDraws,
  getDrawContext,
  saveDraw,
  saveDrawSettings,
} from "./repository";
import type { Draw, DrawContext, DrawSettings, DrawSummary } from "./types";

export function useDrawContext(groupId: string, date: CalendarDate): UseQueryResult<DrawContext> {
  return useDatabaseQuery(
    ["drawContext", groupId, date],
    (sql) => getDrawContext(sql, groupId, date),
    // A check-in tick does not refresh other queries, so this one is not kept once its screens close.
    { gcTime: 0 },
  );
}

/** Returns a function that describes the teams that the group's last settings make of a head count. */
export function useDescribeTeams(groupId: string): (playerCount: number) => string {
  const settingsQuery = useDatabaseQuery(["drawSettings", groupId], (sql) => getDrawSettings(sql, groupId));
  const settings = settingsQuery.data ?? DEFAULT_DRAW_SETTINGS;
  return (playerCount) => describeTeams(playerCount, settings);
}

export function useDraws(groupId: string): UseInfiniteQueryResult<DrawSummary[]> {
  return usePagedQuery(["draws", groupId], (sql, page) => listDraws(sql, groupId, page));
}

export function useSavedDraw(drawId: string): UseQueryResult<Draw | null> {
  return useDatabaseQuery(["draw", drawId], (sql) => getDraw(sql, drawId));
}

export function useSaveDrawSettings(): Write<[groupId: string, settings: DrawSettings]> {
  return useDatabaseWrite(saveDrawSettings, "Couldn’t remember these settings.");
}

export function useSaveDraw(): Write<[draw: Draw, existingId: string | null], string> {
  return useDatabaseWrite(saveDraw, "Couldn’t save the teams. Try again.");
}

export function useDeleteDraw(): Write<[drawId: string]> {
  return useDatabaseWrite(deleteDraw, "Couldn’t delete the draw. Try again.");
}
