import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { toCalendarDate, toLocalDate } from "@/lib/dates";
import { useTheme } from "@/theme";

import type { DatePickerProps, DatePickerService } from "../types";

const isInline = Platform.OS === "ios";

function DeviceDatePicker({ date, onChange, onDismiss }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? "inline" : "default"}
      value={toLocalDate(date)}
      accentColor={colors.onPrimaryContainer}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(_event, value) => onChange(toCalendarDate(value))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePickerService = {
  presentation: isInline ? "inline" : "dialog",
  Component: DeviceDatePicker,
};
