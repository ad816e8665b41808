import { useState, type ReactElement } from "react";

import { Button, Sheet } from "@/components/ui";

import { EMPTY_PLAYER_INPUT, getNameError } from "../playerInput";
import type { Player, PlayerInput } from "../types";
import { NameField } from "./NameField";
import { TraitFields } from "./TraitFields";

type Props = {
  players: readonly Player[];
  initialName?: string;
  /** The sheet closes once `isSaved` is true, and otherwise keeps the input. */
  onSave(input: PlayerInput): Promise<{ isSaved: boolean }>;
  onClose(): void;
};

export function NewPlayerSheet({ players, initialName = "", onSave, onClose }: Props): ReactElement {
  const [input, setInput] = useState({ ...EMPTY_PLAYER_INPUT, name: initialName });
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (!getNameError(input.name) && (await onSave(input)).isSaved) onClose();
  }

  return (
    <Sheet
      title="New player"
      onClose={onClose}
      hasUnsavedInput={input.name !== initialName}
      footer={<Button label="Add and check in" onPress={submitForm} />}
    >
      <NameField
        value={input.name}
        onChangeText={(name) => setInput({ ...input, name })}
        otherPlayers={players}
        isSubmitted={isSubmitted}
        autoFocus={initialName === ""}
      />
      <TraitFields traits={input} onChange={(traits) => setInput({ ...input, ...traits })} />
    </Sheet>
  );
}
