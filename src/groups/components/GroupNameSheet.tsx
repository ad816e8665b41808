import { useState, type ReactElement } from "react";

import { Button, Sheet, TextField, useSingleFlight } from "@/components/ui";
import { getFieldError, ROW_SCHEMAS } from "@/database/rowSchemas";
import { normalizeText } from "@/lib/text";

type Props = {
  /** Absent for a new group. */
  initialName?: string;
  onSave(name: string): Promise<{ isSaved: boolean }>;
  onClose(): void;
};

export function GroupNameSheet({ initialName = "", onSave, onClose }: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getFieldError(ROW_SCHEMAS.groups.shape.name, normalizeText(name));
  const isNew = initialName === "";

  const submitForm = useSingleFlight(async () => {
    setIsSubmitted(true);
    if (!error && (await onSave(name)).isSaved) onClose();
  });

  return (
    <Sheet
      title={isNew ? "New group" : "Rename group"}
      onClose={onClose}
      hasUnsavedInput={name !== initialName}
      footer={<Button label={isNew ? "Create group" : "Save"} onPress={submitForm} />}
    >
      <TextField
        label="Group name"
        placeholder="Tuesday volleyball"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitForm}
        error={isSubmitted || name.trim() !== "" ? error : null}
        returnKeyType="done"
        autoFocus
      />
    </Sheet>
  );
}
