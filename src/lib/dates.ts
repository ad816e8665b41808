import dayjs from "dayjs";

/** A local calendar date as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** Converts a `Date` or an ISO timestamp to the calendar date in the device's time zone. */
export function toCalendarDate(value: Date | string): CalendarDate {
  return dayjs(value).format("YYYY-MM-DD");
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

/** Returns local noon on `date`, which exists on daylight-saving days too. */
export function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(toLocalDate(date)).add(dayCount, "day").toDate());
}

/** "12 Jan", with the year when it is not the current one. */
export function formatShortDate(dateOrTimestamp: string): string {
  const date = dayjs(dateOrTimestamp);
  return date.format(date.isSame(dayjs(), "year") ? "D MMM" : "D MMM YYYY");
}

/** "Tue 12 Jan", with the year when it is not the current one. */
export function formatWeekdayDate(date: CalendarDate): string {
  return `${dayjs(date).format("ddd")} ${formatShortDate(date)}`;
}

/** "19:30". */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format("HH:mm");
}

/** "12 January 2027". */
export function formatLongDate(dateOrTimestamp: string): string {
  return dayjs(dateOrTimestamp).format("D MMMM YYYY");
}
