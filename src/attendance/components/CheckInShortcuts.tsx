import difference from "lodash/difference";
import intersection from "lodash/intersection";
import type { ReactElement } from "react";

import { Button, IconButton, Row, useToast } from "@/components/ui";

import { usePreviousPresence, useUndoPresenceChange } from "../hooks";
import type { PresenceChange, SessionKey } from "../types";

type Props = {
  sessionKey: SessionKey;
  rosterIds: string[];
  presentIds: string[];
  onChange(change: PresenceChange): void;
  onPasteList(): void;
};

export function CheckInShortcuts({ sessionKey, rosterIds, presentIds, onChange, onPasteList }: Props): ReactElement {
  const previousIds = intersection(usePreviousPresence(sessionKey).data?.presentIds, rosterIds);
  const undoChange = useUndoPresenceChange();
  const showToast = useToast();

  function replaceTicks(nextIds: string[], message: string): void {
    const addedIds = difference(nextIds, presentIds);
    const removedIds = difference(presentIds, nextIds);
    if (addedIds.length + removedIds.length === 0) return;
    onChange({ addedIds, removedIds });
    if (presentIds.length > 0)
      showToast(message, { onUndo: () => void undoChange(sessionKey, { addedIds: removedIds, removedIds: addedIds }) });
  }

  return (
    <Row gap={4} isWrapping>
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
      {presentIds.length > 0 && (
        <IconButton icon="close" label="Clear ticks" onPress={() => replaceTicks([], "Ticks cleared")} />
      )}
    </Row>
  );
}
