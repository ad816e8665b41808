import type { ReactElement } from "react";

import { Button, ExpandableRow, InlineFallback, layoutStyles, Row, Tag, useDialogs } from "@/components/ui";
import { formatWeekdayDate, type CalendarDate } from "@/lib/dates";

import { useAttendeeNames, useDeleteSession } from "../hooks";
import type { SessionSummary } from "../types";

type Props = { session: SessionSummary; onCorrect?(date: CalendarDate): void };

function SessionDetails({ session, onCorrect }: Props): ReactElement {
  const namesQuery = useAttendeeNames(session.id);
  const deleteSession = useDeleteSession();
  const { requestConfirmation } = useDialogs();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this session?",
      message: `The attendance of ${formatWeekdayDate(session.date)} (${session.presentCount} present) will be deleted. Draws from that day stay.`,
      confirmLabel: "Delete session",
      isDestructive: true,
    });
    if (isConfirmed) await deleteSession(session.id);
  }

  if (!namesQuery.data) return <InlineFallback query={namesQuery} subject="the names" />;
  return (
    <>
      <Row gap={6} isWrapping>
        {namesQuery.data.map((name, index) => (
          <Tag key={index} label={name} />
        ))}
      </Row>
      <Row isWrapping>
        {onCorrect && (
          <Button
            label="Correct"
            icon="pencil"
            variant="tonal"
            size="compact"
            style={layoutStyles.grow}
            onPress={() => onCorrect(session.date)}
          />
        )}
        <Button
          label="Delete"
          icon="trash-outline"
          variant="outlined"
          size="compact"
          style={layoutStyles.grow}
          onPress={confirmDeletion}
        />
      </Row>
    </>
  );
}

export function SessionRow(props: Props): ReactElement {
  const { date, presentCount } = props.session;
  return (
    <ExpandableRow icon="calendar" title={formatWeekdayDate(date)} caption={`${presentCount} present`}>
      <SessionDetails {...props} />
    </ExpandableRow>
  );
}
