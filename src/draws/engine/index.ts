export { assignCourtSlots } from "./assignCourtSlots";
export { diagnoseTeams, findBrokenRules } from "./diagnoseTeams";
export { drawTeams, MIN_PLAYERS_PER_TEAM } from "./drawTeams";
export { ACCEPTED_SKILL_SPREAD, getSpread } from "./ranking";
export { findReplacement, findTeamForArrival } from "./suggestions";
export type { Criteria, DrawOptions, DrawPlayer, Lineup, PairRule, RecentDraw } from "./types";
