export { CourtIllustration } from "./components/CourtIllustration";
export { DrawHistoryTab } from "./components/DrawHistoryTab";
export { NewDrawScreen, SavedDrawScreen } from "./components/DrawResultScreen";
export { DrawSetupScreen } from "./components/DrawSetupScreen";
export { useDescribeTeams } from "./hooks";
export type { Draw, DrawRequest } from "./types";
