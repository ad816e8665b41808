import { useState, type ReactElement } from "react";
import { View } from "react-native";

import type { CalendarDate } from "@/lib/dates";
import { useServices } from "@/services";

import { Button } from "../Button";
import { useOverlay } from "./OverlayProvider";
import { Sheet } from "./Sheet";

type Props = { initialDate: CalendarDate; onClose(date?: CalendarDate): void };

function DatePickerOverlay({ initialDate, onClose }: Props): ReactElement {
  const { presentation, Component } = useServices().datePicker;
  const [date, setDate] = useState(initialDate);
  const onDismiss = (): void => onClose();

  if (presentation === "dialog") {
    return <Component date={date} onChange={onClose} onDismiss={onDismiss} />;
  }
  return (
    <Sheet title="Pick a date" onClose={onDismiss} footer={<Button label="Done" onPress={() => onClose(date)} />}>
      <View style={{ alignItems: "center" }}>
        <Component date={date} onChange={setDate} onDismiss={onDismiss} />
      </View>
    </Sheet>
  );
}

/** Returns a function that resolves with the picked date, or with `initialDate` when cancelled. */
export function usePickDate(): (initialDate: CalendarDate) => Promise<CalendarDate> {
  const showOverlay = useOverlay();
  return async (initialDate) => {
    const date = await showOverlay<CalendarDate>((close) => (
      <DatePickerOverlay initialDate={initialDate} onClose={close} />
    ));
    return date ?? initialDate;
  };
}
