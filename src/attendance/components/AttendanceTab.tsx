import { useState, type ReactElement } from "react";

import { Button, EmptyState, PagedList, QueryFallback, ScrollContent, SegmentedControl } from "@/components/ui";
import type { CalendarDate } from "@/lib/dates";

import { useRecentSessions, useSessions } from "../hooks";
import type { SessionOwner } from "../types";
import { RateList } from "./RateList";
import { SessionRow } from "./SessionRow";
import { TurnoutChart } from "./TurnoutChart";

const VIEW_SEGMENTS = [
  { value: "sessions", label: "By session" },
  { value: "players", label: "By player" },
] as const;

type Props = {
  owner: SessionOwner;
  /** Null for a league without a linked group; `linkPrompt` is shown instead of the check-in. */
  groupId: string | null;
  linkPrompt?: ReactElement;
  onOpenCheckIn(date?: CalendarDate): void;
};

export function AttendanceTab({ owner, groupId, linkPrompt, onOpenCheckIn }: Props): ReactElement {
  const [view, setView] = useState<"sessions" | "players">("sessions");
  const sessionsQuery = useSessions(owner);
  const recentQuery = useRecentSessions(owner);
  if (!recentQuery.data) return <QueryFallback query={recentQuery} subject="the attendance" />;

  if (recentQuery.data.length === 0) {
    return (
      <ScrollContent>
        {groupId === null ? (
          linkPrompt
        ) : (
          <EmptyState
            icon="calendar"
            title="No sessions yet"
            message="Check players in, and see here who comes how often."
          >
            <Button label="Check in players" icon="checkmark-done" variant="tonal" onPress={() => onOpenCheckIn()} />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  const header = (
    <>
      {groupId === null && linkPrompt}
      <TurnoutChart sessions={recentQuery.data} />
      {groupId !== null && (
        <>
          <Button
            label="Check in players"
            icon="checkmark-done"
            variant="outlined"
            size="compact"
            onPress={() => onOpenCheckIn()}
          />
          <SegmentedControl label="View" segments={VIEW_SEGMENTS} value={view} onChange={setView} />
        </>
      )}
    </>
  );

  if (view === "players" && groupId !== null)
    return <RateList groupId={groupId} sessions={recentQuery.data} header={header} />;
  return (
    <PagedList
      query={sessionsQuery}
      subject="the attendance"
      header={header}
      renderItem={(session) => (
        <SessionRow session={session} onCorrect={groupId === null ? undefined : onOpenCheckIn} />
      )}
    />
  );
}
