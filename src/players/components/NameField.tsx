import type { ComponentProps, ReactElement } from "react";

import { TextField } from "@/components/ui";

import { getDuplicateWarning, getNameError } from "../playerInput";
import type { Player } from "../types";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & {
  value: string;
  otherPlayers: readonly Player[];
  /** An empty name is reported only after a save was attempted. */
  isSubmitted: boolean;
};

export function NameField({ otherPlayers, isSubmitted, ...props }: Props): ReactElement {
  return (
    <TextField
      label="Name"
      placeholder="Player’s name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      error={isSubmitted || props.value.trim() !== "" ? getNameError(props.value) : null}
      warning={getDuplicateWarning(props.value, otherPlayers)}
      {...props}
    />
  );
}
