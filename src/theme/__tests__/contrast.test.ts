import { darkColors, lightColors } from "../colors";
import { TEAM_PALETTE } from "../teamPalette";

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexes) {
  const luminances = hexes.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT = {
  text: ["background", "surface", "surfaceVariant", "accentContainer"],
  textSecondary: ["background", "surface", "surfaceVariant", "accentContainer"],
  accent: ["background", "surface", "accentContainer"],
  error: ["background", "surface", "errorContainer"],
  onPrimary: ["primary", "liveIndicator"],
  onPrimaryContainer: ["primaryContainer"],
  onBrandAccent: ["brandAccent"],
  onHeader: ["headerBackground", "headerChip", "courtLabel", "courtFrontZone"],
  onHeaderSecondary: ["headerBackground"],
  brandAccent: ["headerBackground", "headerChip", "courtFreeZone"],
};

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("text in the %s theme has a contrast of 4.5", (_name, colors) => {
  const pairs = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  expect(pairs.filter(([text, background]) => getContrast(colors[text], colors[background]) < 4.5)).toEqual([]);
});

test.each(TEAM_PALETTE)("text on $name has a contrast of 4.5", ({ hex, onColor }) => {
  expect(getContrast(hex, onColor)).toBeGreaterThanOrEqual(4.5);
});
