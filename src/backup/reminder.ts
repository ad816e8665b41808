import dayjs from "dayjs";
import compact from "lodash/compact";

import type { CalendarDate } from "@/lib/dates";
import type { Settings } from "@/settings/repository";

const REMINDER_INTERVAL_DAYS = 30;

/** Due 30 days after the latest of: the oldest data's creation, the last export, the last dismissal. */
export function isReminderDue(settings: Settings, oldestCreatedAt: string | null, today: CalendarDate): boolean {
  if (oldestCreatedAt === null) return false;
  return compact([oldestCreatedAt, settings.lastBackupAt, settings.reminderDismissedAt]).every(
    (timestamp) => dayjs(today).diff(dayjs(timestamp).startOf("day"), "day") >= REMINDER_INTERVAL_DAYS,
  );
}
