import { createContext, useContext, type ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { textStyles, useTheme, type ColorToken, type TextVariant } from "@/theme";

/** The largest factor by which the system's font size enlarges text in this subtree. */
export const MaxFontScaleContext = createContext(2);

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; isCentered?: boolean };

export function Text({ variant = "body", color = "text", isCentered, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textStyles[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
