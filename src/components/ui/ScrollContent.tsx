import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { spacing } from "@/theme";

import { useLayout } from "./layout";

type Props = { children: ReactNode; gap?: number };

export function ScrollContent({ children, gap = spacing.betweenSections }: Props): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap, paddingHorizontal: gutter, paddingVertical: spacing.betweenCards }}
    >
      {children}
    </ScrollView>
  );
}
