export { brandColors, type ColorToken } from "./colors";
export { radii, sizes, spacing } from "./metrics";
export { getTeamColor, TEAM_COLOR_VALUES, TEAM_PALETTE } from "./teamPalette";
export { ThemeProvider, useTheme } from "./ThemeProvider";
export { darkTheme, lightTheme } from "./themes";
export { fontFamilies, textStyles, type TextVariant } from "./typography";
export { useAppFonts } from "./useAppFonts";
