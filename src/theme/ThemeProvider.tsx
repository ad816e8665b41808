import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from "react-native-paper";

import { lightTheme, type Theme } from "./themes";

const ThemeContext = createContext(lightTheme);

type Props = { theme: Theme; children: ReactNode };

export function ThemeProvider({ theme, children }: Props): ReactElement {
  // Merges with Paper's default theme. Importing that theme by name would bundle all of Paper.
  const paperTheme = usePaperTheme(theme.paper);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
