/** Colors that are the same in both themes. */
export const brandColors = {
  brandAccent: "#FFC629",
  onBrandAccent: "#15120A",
  onPrimary: "#FFFFFF",
  headerBackground: "#0B1330",
  onHeader: "#FFFFFF",
  onHeaderSecondary: "#C3CADB",
  headerChip: "#2B324B",
  courtBackZone: "#1F3C9C",
  courtFrontZone: "#2A4BB8",
  courtFreeZone: "#12225C",
  courtLabel: "#111E50",
  ratingStar: "#C78500",
  liveIndicator: "#C21F32",
  scrim: "rgba(4, 7, 16, 0.62)",
};

export const lightColors = {
  ...brandColors,
  background: "#F6F7FB",
  surface: "#FFFFFF",
  surfaceVariant: "#F0F2F8",
  outline: "#E2E5EE",
  outlineStrong: "#7D869A",
  text: "#0E1424",
  textSecondary: "#535C70",
  primary: "#1B3A9E",
  primaryContainer: "#E7ECFB",
  onPrimaryContainer: "#1B3A9E",
  accent: "#8A5D00",
  accentContainer: "#FFF3CC",
  error: "#C62828",
  errorContainer: "#FDECEC",
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: "#090D18",
  surface: "#151B2B",
  surfaceVariant: "#1D2437",
  outline: "#283048",
  outlineStrong: "#6C7690",
  text: "#F5F7FC",
  textSecondary: "#A5AEC2",
  primary: "#3B5FE0",
  primaryContainer: "#1B2650",
  onPrimaryContainer: "#A3B7FF",
  accent: "#FFC629",
  accentContainer: "#352C12",
  error: "#FF9C9C",
  errorContainer: "#3A1A20",
};
