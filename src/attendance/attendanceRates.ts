import sortBy from "lodash/sortBy";

import { toCalendarDate } from "@/lib/dates";
import type { Player } from "@/players/types";

import type { Presence, RecentSession } from "./types";

export type AttendanceRate = { id: string; name: string; attendedCount: number; sessionCount: number; rate: number };

export function countPresent({ presentIds, removedCount }: Presence): number {
  return presentIds.length + removedCount;
}

/** Highest rate first. Sessions before a player was added count only if the player attended them. */
export function computeAttendanceRates(
  players: readonly Player[],
  sessions: readonly RecentSession[],
): AttendanceRate[] {
  const rates = players.map(({ id, name, createdAt }) => {
    const addedDate = toCalendarDate(createdAt);
    const attendedCount = sessions.filter((session) => session.presentIds.includes(id)).length;
    const sessionCount = sessions.filter(
      (session) => session.date >= addedDate || session.presentIds.includes(id),
    ).length;
    return { id, name, attendedCount, sessionCount, rate: sessionCount === 0 ? 0 : attendedCount / sessionCount };
  });
  return sortBy(rates, ({ rate }) => -rate);
}
