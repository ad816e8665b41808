import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkColors, lightColors, type Colors } from "./colors";
import { fontFamilies } from "./typography";

export type Theme = { isDark: boolean; colors: Colors; paper: MD3Theme; navigation: NavigationTheme };

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondary: colors.accent,
      secondaryContainer: colors.accentContainer,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.scrim,
      inverseSurface: colors.headerChip,
      inverseOnSurface: colors.onHeader,
      inversePrimary: colors.brandAccent,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createTheme(isDark: boolean, colors: Colors): Theme {
  return {
    isDark,
    colors,
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigation: {
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
        notification: colors.liveIndicator,
      },
    },
  };
}

export const lightTheme = createTheme(false, lightColors);
export const darkTheme = createTheme(true, darkColors);
