import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";

import { lightTheme, type Theme } from "./themes";

const ThemeContext = createContext(lightTheme);

type Props = { theme: Theme; children: ReactNode };

export function ThemeProvider({ theme, children }: Props): ReactElement {
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paper}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
