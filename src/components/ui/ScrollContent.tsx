import type { ReactElement, ReactNode } from "react";

import { spacing } from "@/theme";

import { FormScrollView } from "./FormScrollView";
import { useLayout } from "./Layout";

type Props = { children: ReactNode; gap?: number };

export function ScrollContent({ children, gap = spacing.betweenSections }: Props): ReactElement {
  const { gutter } = useLayout();
  return (
    <FormScrollView
      contentContainerStyle={{ flexGrow: 1, gap, paddingHorizontal: gutter, paddingVertical: spacing.betweenCards }}
    >
      {children}
    </FormScrollView>
  );
}
