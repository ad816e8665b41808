import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { getToday, type CalendarDate } from "@/lib/dates";

/** Today's date, updated when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => setToday(getToday()));
    return () => subscription.remove();
  }, []);
  return today;
}
