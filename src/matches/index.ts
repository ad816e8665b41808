export { FinishedMatchRow } from "./components/FinishedMatchRow";
export { LiveMatchBanners } from "./components/LiveMatchBanners";
export { MatchFormSheet } from "./components/MatchFormSheet";
export { OpenMatchRow } from "./components/OpenMatchRow";
export { ResultCard } from "./components/ResultCard";
export { ScoringScreen } from "./components/ScoringScreen";
export { useCreateMatches, useFinishedMatches, useOpenMatches } from "./hooks";
export type { Fixture, Match, MatchTeam } from "./types";
