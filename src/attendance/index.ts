export { AttendanceTab } from "./components/AttendanceTab";
export { CheckInScreen } from "./components/CheckInScreen";
export { useCheckInPlayers, usePresence } from "./hooks";
export type { CheckInTarget, SessionKey } from "./types";
