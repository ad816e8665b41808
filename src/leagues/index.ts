export { EditLeagueScreen, NewLeagueScreen } from "./components/LeagueFormScreen";
export { LeagueScreen } from "./components/LeagueScreen";
export { LeaguesScreen } from "./components/LeaguesScreen";
export { LeagueTeamsScreen } from "./components/LeagueTeamsScreen";
export { useCreateGameNight } from "./hooks";
