import type { ReactElement } from "react";

import { formatWeekdayDate, type CalendarDate } from "@/lib/dates";

import { IconTile } from "./Marks";
import { ListRow } from "./Rows";
import { usePickDate } from "./overlays/usePickDate";

type Props = { title: string; date: CalendarDate; onChange(date: CalendarDate): void };

export function DateRow({ title, date, onChange }: Props): ReactElement {
  const pickDate = usePickDate();
  return (
    <ListRow
      title={title}
      caption={formatWeekdayDate(date)}
      leading={<IconTile icon="calendar-outline" size={40} />}
      onPress={async () => onChange(await pickDate(date))}
    />
  );
}
