import type { ReactElement } from "react";

import { Card, Text } from "@/components/ui";

import { describeMatchStatus } from "../matchLabels";
import type { Match } from "../types";
import { ScoreLines } from "./ScoreLines";

export function ResultCard({ match }: { match: Match }): ReactElement {
  return (
    <Card isPadded>
      <ScoreLines match={match} />
      <Text variant="caption" color="textSecondary">
        {describeMatchStatus(match)}
      </Text>
    </Card>
  );
}
