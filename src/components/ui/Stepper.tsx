import type { ReactElement } from "react";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

type Props = {
  /** The plural noun that is counted: "teams". */
  unit: string;
  value: number;
  range: { min: number; max: number };
  onChange(value: number): void;
};

export function Stepper({ unit, value, range, onChange }: Props): ReactElement {
  return (
    <Row>
      <IconButton
        icon="remove"
        label={`Fewer ${unit}`}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="sheetTitle" aria-live="polite" isCentered style={{ minWidth: 32 }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${unit}`}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
