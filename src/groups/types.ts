import type { CalendarDate } from "@/lib/dates";

export type GroupSummary = {
  id: string;
  name: string;
  playerCount: number;
  womanCount: number;
  lastDrawDate: CalendarDate | null;
};

export type GroupCounts = { playerCount: number; drawCount: number; sessionCount: number; leagueCount: number };
