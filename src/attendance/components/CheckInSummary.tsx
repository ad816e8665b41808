import difference from "lodash/difference";
import intersection from "lodash/intersection";
import type { ReactElement } from "react";

import { Button, Row, useToast } from "@/components/ui";
import { formatCount } from "@/lib/text";

import { countPresent } from "../attendanceRates";
import { useChangePresence, usePresence, usePreviousPresence, useUndoPresenceChange } from "../hooks";
import type { Presence, SessionKey } from "../types";
import { PresentCounter } from "./PresentCounter";

const EMPTY_PRESENCE: Presence = { presentIds: [], removedCount: 0 };

type Props = {
  sessionKey: SessionKey;
  rosterIds: string[];
  describeTeams?(playerCount: number): string;
  onPasteList(): void;
};

/** The counter and the shortcuts that change many ticks at once. */
export function CheckInSummary({ sessionKey, rosterIds, describeTeams, onPasteList }: Props): ReactElement {
  const presence = usePresence(sessionKey).data ?? EMPTY_PRESENCE;
  const previousIds = intersection(usePreviousPresence(sessionKey).data?.presentIds, rosterIds);
  const changePresence = useChangePresence(sessionKey);
  const undoChange = useUndoPresenceChange();
  const showToast = useToast();
  const { presentIds } = presence;
  const hasTicks = presentIds.length > 0;
  const outcome = describeTeams?.(presentIds.length) ?? `of ${formatCount(rosterIds.length, "player")}`;

  function replaceTicks(nextIds: string[], message: string): void {
    const addedIds = difference(nextIds, presentIds);
    const removedIds = difference(presentIds, nextIds);
    if (addedIds.length + removedIds.length === 0) return;
    changePresence({ addedIds, removedIds });
    if (hasTicks)
      showToast(message, { onUndo: () => void undoChange(sessionKey, { addedIds: removedIds, removedIds: addedIds }) });
  }

  return (
    <>
      <PresentCounter
        presentCount={countPresent(presence)}
        caption={hasTicks ? outcome : "Tick who is here"}
        onClear={hasTicks ? () => replaceTicks([], "Ticks cleared") : undefined}
      />
      <Row isWrapping>
        <Button label="Paste list" variant="tonal" size="pill" onPress={onPasteList} />
        {previousIds.length > 0 && (
          <Button
            label="Same as last time"
            variant="tonal"
            size="pill"
            onPress={() => replaceTicks(previousIds, "Same as last time")}
          />
        )}
        <Button label="All" variant="tonal" size="pill" onPress={() => replaceTicks(rosterIds, "Everyone ticked")} />
      </Row>
    </>
  );
}
