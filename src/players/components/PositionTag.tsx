import type { ReactElement } from "react";

import { Tag } from "@/components/ui";
import type { Position } from "@/lib/domain";

import { POSITION_LABELS } from "../positions";

export function PositionTag({ position }: { position: Position | null }): ReactElement | null {
  return position && <Tag label={POSITION_LABELS[position]} />;
}
