import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import type { MD3Theme } from "react-native-paper";

import { darkColors, lightColors, type Colors } from "./colors";

type PaperOverrides = { dark: boolean; colors: Partial<MD3Theme["colors"]> };

export type Theme = { isDark: boolean; colors: Colors; paper: PaperOverrides; navigation: NavigationTheme };

function createPaperOverrides(isDark: boolean, colors: Colors): PaperOverrides {
  const { surface } = colors;
  return {
    dark: isDark,
    colors: {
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
    paper: createPaperOverrides(isDark, colors),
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
