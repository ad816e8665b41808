import type { ReactElement } from "react";

import { formatWeekdayDate, type CalendarDate } from "@/lib/dates";

import { Notice } from "./Marks";
import { useToday } from "./useToday";

/** A screen keeps the date on which it opened, so one that was left open must say when that is no longer today. */
export function OtherDayNotice({ subject, date }: { subject: string; date: CalendarDate }): ReactElement | null {
  if (date === useToday()) return null;
  return (
    <Notice icon="calendar" tone="accent" text={`This ${subject} is for ${formatWeekdayDate(date)}, not today.`} />
  );
}
