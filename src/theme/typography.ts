import type { TextStyle } from "react-native";

export const fontFamilies = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
  wordmark: "Pacifico_400Regular",
};

export const textStyles = {
  pageTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 27 },
  header: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 17 },
  section: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.6,
    textTransform: "uppercase",
  },
  score: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, fontVariant: ["tabular-nums"] },
  wordmark: { fontFamily: fontFamilies.wordmark, fontSize: 24, lineHeight: 42 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
