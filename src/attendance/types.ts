import type { CalendarDate } from "@/lib/dates";

export type SessionOwner = { type: "group" | "league"; id: string };

/** Identifies a session, which exists while anyone is present. */
export type SessionKey = { owner: SessionOwner; date: CalendarDate };

export type Presence = {
  /** Sorted. */
  presentIds: string[];
  /** Attendees who have since been deleted. */
  removedCount: number;
};

export type PresenceChange = { addedIds?: readonly string[]; removedIds?: readonly string[] };

export type SessionSummary = { id: string; date: CalendarDate; presentCount: number };

export type RecentSession = Presence & { date: CalendarDate };

/** What the check-in screens need to know: whose session it is, and which group's roster they list. */
export type CheckInTarget = { owner: SessionOwner; ownerName: string; groupId: string };
