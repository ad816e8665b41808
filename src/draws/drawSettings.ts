import { TEAM_COUNT_RANGE } from "@/lib/domain";
import { formatCount } from "@/lib/text";
import { TEAM_COLOR_VALUES } from "@/theme/teamPalette";

import { MIN_PLAYERS_PER_TEAM } from "./engine";
import type { DrawSettings } from "./types";

export const DEFAULT_DRAW_SETTINGS: DrawSettings = {
  teamCount: 2,
  perTeam: 6,
  options: { skill: true, women: true, position: true },
  teamColors: TEAM_COLOR_VALUES.slice(0, TEAM_COUNT_RANGE.max),
};

/** Gives team `teamIndex` the color `hex`; a team that had it takes the previous color. */
export function assignTeamColor(teamColors: readonly string[], teamIndex: number, hex: string): string[] {
  return teamColors.map((color, index) => {
    if (index === teamIndex) return hex;
    return color === hex ? teamColors[teamIndex]! : color;
  });
}

export function countMissingPlayers(availableCount: number, teamCount: number): number {
  return Math.max(0, teamCount * MIN_PLAYERS_PER_TEAM - availableCount);
}

/** "2 teams of 6 and 2 reserves", or "Need 2 more players". `availableCount` excludes `sittingOutCount`. */
export function describeTeams(
  availableCount: number,
  { teamCount, perTeam }: DrawSettings,
  sittingOutCount = 0,
): string {
  const missingCount = countMissingPlayers(availableCount, teamCount);
  if (missingCount > 0) return `Need ${formatCount(missingCount, "more player")}`;

  const playingCount = Math.min(availableCount, teamCount * perTeam);
  const reserveCount = availableCount - playingCount + sittingOutCount;
  const baseSize = Math.floor(playingCount / teamCount);
  const teams = `${teamCount} teams of ${playingCount % teamCount === 0 ? baseSize : `${baseSize}–${baseSize + 1}`}`;
  return reserveCount === 0 ? teams : `${teams} and ${formatCount(reserveCount, "reserve")}`;
}
