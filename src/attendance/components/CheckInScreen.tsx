import { useState, type ReactElement } from "react";

import { Button, DetailScreen, PendingScreen, usePickDate } from "@/components/ui";
import { useRefreshOnUnmount } from "@/database";
import { formatShortDate, getToday, type CalendarDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useRoster } from "@/players";

import { countPresent } from "../attendanceRates";
import { usePresence } from "../hooks";
import type { CheckInTarget } from "../types";
import { CheckInList } from "./CheckInList";

type Props = CheckInTarget & {
  /** Defaults to the day on which the screen opens. */
  initialDate?: CalendarDate;
  /** Present when a draw follows: it describes the teams for a head count, and makes the check-in skippable. */
  describeTeams?(playerCount: number): string;
  onConfirm(date: CalendarDate): void;
  onPasteList(date: CalendarDate): void;
};

export function CheckInScreen(props: Props): ReactElement {
  const { owner, ownerName, groupId, initialDate, describeTeams, onConfirm, onPasteList } = props;
  const [date, setDate] = useState(() => initialDate ?? getToday());
  const rosterQuery = useRoster(groupId);
  const presenceQuery = usePresence({ owner, date });
  const pickDate = usePickDate();
  useRefreshOnUnmount();

  if (!rosterQuery.data || !presenceQuery.data) {
    return (
      <PendingScreen title="Check-in" query={rosterQuery.data ? presenceQuery : rosterQuery} subject="the check-in" />
    );
  }

  const { players } = rosterQuery.data;
  const presentCount = countPresent(presenceQuery.data);
  const isSkipping = presentCount === 0 && describeTeams !== undefined;
  return (
    <DetailScreen
      title="Check-in"
      subtitle={`${ownerName} · ${formatShortDate(date)}`}
      action={{ icon: "calendar-outline", label: "Change date", onPress: async () => setDate(await pickDate(date)) }}
      footer={
        players.length > 0 && (
          <Button
            label={isSkipping ? "Skip check-in" : `Confirm ${formatCount(presentCount, "player")}`}
            variant={isSkipping ? "outlined" : "primary"}
            onPress={() => onConfirm(date)}
          />
        )
      }
    >
      <CheckInList
        owner={owner}
        date={date}
        groupId={groupId}
        players={players}
        describeTeams={describeTeams}
        onPasteList={onPasteList}
      />
    </DetailScreen>
  );
}
