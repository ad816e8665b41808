export { AttendanceTab } from "./components/AttendanceTab";
export { CheckInScreen } from "./components/CheckInScreen";
export { useCheckInPlayers } from "./hooks";
export type { CheckInTarget, SessionKey } from "./types";
