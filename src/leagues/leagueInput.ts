import { getFieldError, ROW_SCHEMAS } from "@/database/rowSchemas";
import { formatShortDate, type CalendarDate } from "@/lib/dates";
import { MAX_NAME_LENGTH } from "@/lib/domain";
import { foldText, normalizeText, truncateText } from "@/lib/text";
import type { MatchTeam } from "@/matches/types";
import { TEAM_COLOR_VALUES } from "@/theme/teamPalette";

import type { LeagueInput } from "./types";

export const DEFAULT_LEAGUE_INPUT: LeagueInput = {
  name: "",
  season: "",
  bestOf: 5,
  setTarget: 25,
  rankingRule: "points",
  groupId: null,
};

export function getLeagueErrors({ name, season }: LeagueInput): { name: string | null; season: string | null } {
  const { shape } = ROW_SCHEMAS.leagues;
  return {
    name: getFieldError(shape.name, normalizeText(name)),
    season: getFieldError(shape.season, normalizeText(season)),
  };
}

export function getTeamNameError(name: string, otherTeams: readonly MatchTeam[]): string | null {
  const duplicate = otherTeams.find((team) => foldText(team.name) === foldText(name));
  if (duplicate) return `${duplicate.name} is already in this league`;
  return getFieldError(ROW_SCHEMAS.leagueTeams.shape.name, normalizeText(name));
}

/** The first unused color; past the palette's size, colors repeat. */
export function suggestTeamColor(teams: readonly Pick<MatchTeam, "color">[]): string {
  const unusedColor = TEAM_COLOR_VALUES.find((hex) => teams.every((team) => team.color !== hex));
  return unusedColor ?? TEAM_COLOR_VALUES[teams.length % TEAM_COLOR_VALUES.length]!;
}

export function getGameNightName(groupName: string, date: CalendarDate): string {
  const suffix = ` · ${formatShortDate(date)}`;
  return truncateText(groupName, MAX_NAME_LENGTH - suffix.length) + suffix;
}
