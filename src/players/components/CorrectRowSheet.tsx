import { useState, type ReactElement } from "react";

import { Button, Sheet, useOverlay } from "@/components/ui";
import { normalizeText } from "@/lib/text";

import { getNameError } from "../playerInput";
import type { RowEdit } from "../signUpRows";
import type { Player } from "../types";
import { NameField } from "./NameField";
import { PlayerPickerSheet } from "./PlayerPickerSheet";

type Props = { listedName: string; players: Player[]; onClose(edit?: RowEdit): void };

export function CorrectRowSheet({ listedName, players, onClose }: Props): ReactElement {
  const [name, setName] = useState(listedName);
  const showOverlay = useOverlay();

  async function chooseExistingPlayer(): Promise<void> {
    const player = await showOverlay<Player>((close) => (
      <PlayerPickerSheet title="Who is this?" subtitle={listedName} players={players} emptyText="" onClose={close} />
    ));
    if (player) onClose({ playerId: player.id, isIncluded: true });
  }

  return (
    <Sheet
      title="Correct this row"
      onClose={() => onClose()}
      hasUnsavedInput={name !== listedName}
      footer={
        <>
          <Button
            label="Use as a new player"
            isDisabled={getNameError(name) !== null}
            onPress={() => onClose({ name: normalizeText(name), playerId: null, isIncluded: true })}
          />
          {players.length > 0 && (
            <Button label="Choose from the group" variant="outlined" onPress={chooseExistingPlayer} />
          )}
        </>
      }
    >
      <NameField value={name} onChangeText={setName} otherPlayers={players} isSubmitted />
    </Sheet>
  );
}
