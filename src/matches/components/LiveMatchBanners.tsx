import type { ReactElement } from "react";

import { Card, ListRow, LiveDot, Text } from "@/components/ui";
import { useTheme } from "@/theme";

import { useLiveMatches } from "../hooks";
import { describeMatchStatus, getScoredTitle } from "../matchLabels";
import { formatScore } from "../setRules";

export function LiveMatchBanners({ onOpenMatch }: { onOpenMatch(matchId: string): void }): ReactElement {
  const { colors } = useTheme();
  const matches = useLiveMatches().data ?? [];
  return (
    <>
      {matches.map((match) => (
        <Card key={match.id} style={{ backgroundColor: colors.accentContainer, borderColor: colors.accentContainer }}>
          <ListRow
            title={getScoredTitle(match)}
            caption={`${describeMatchStatus(match)} · ${formatScore(match.openSet!)}`}
            hint="Resumes scoring"
            leading={<LiveDot />}
            trailing={
              <Text variant="label" color="accent">
                Resume
              </Text>
            }
            onPress={() => onOpenMatch(match.id)}
            style={{ paddingVertical: 14 }}
          />
        </Card>
      ))}
    </>
  );
}
