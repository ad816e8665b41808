import { brandColors } from "./colors";

export type TeamColor = {
  name: string;
  hex: string;
  /** Text color with a contrast of at least 4.5:1 on `hex`. */
  onColor: string;
  /** Equals `hex`, except for colors that would merge with a background. */
  borderColor: string;
};

const LIGHT_TEXT = brandColors.onPrimary;
const DARK_TEXT = brandColors.onBrandAccent;
const NEUTRAL_BORDER = "#7D869A";

function createTeamColor(name: string, hex: string, onColor: string, borderColor = hex): TeamColor {
  return { name, hex, onColor, borderColor };
}

export const TEAM_PALETTE: readonly TeamColor[] = [
  createTeamColor("Red", "#D12B38", LIGHT_TEXT),
  createTeamColor("Blue", "#1C64DB", LIGHT_TEXT),
  createTeamColor("Green", "#15803D", LIGHT_TEXT),
  createTeamColor("Yellow", "#F5C518", DARK_TEXT),
  createTeamColor("Orange", "#F58220", DARK_TEXT),
  createTeamColor("Purple", "#7C3AED", LIGHT_TEXT),
  createTeamColor("Pink", "#C92A7F", LIGHT_TEXT),
  createTeamColor("Teal", "#0B7C87", LIGHT_TEXT),
  createTeamColor("Black", "#1B1F27", LIGHT_TEXT, NEUTRAL_BORDER),
  createTeamColor("White", "#F4F5F7", DARK_TEXT, NEUTRAL_BORDER),
];

/** Stored in the database and in backups: changing a value needs a migration. */
export const TEAM_COLOR_VALUES = TEAM_PALETTE.map((color) => color.hex);

export function getTeamColor(hex: string): TeamColor {
  const teamColor = TEAM_PALETTE.find((color) => color.hex === hex);
  if (!teamColor) throw new RangeError(`hex=${hex} is not in TEAM_PALETTE`);
  return teamColor;
}
