import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconButton, layoutStyles, Row, Tag, Touchable, useActionSheet } from "@/components/ui";
import { spacing } from "@/theme";

import { describeMatchStatus, getMatchTitle } from "../matchLabels";
import type { Match } from "../types";
import { useMatchActions } from "../useMatchActions";
import { ScoreLines } from "./ScoreLines";

export function OpenMatchRow({
  match,
  onOpenMatch,
}: {
  match: Match;
  onOpenMatch(matchId: string): void;
}): ReactElement {
  const { editMatch, enterResult, deleteMatch } = useMatchActions(match);
  const showActionSheet = useActionSheet();
  const title = getMatchTitle(match);

  function showMenu(): Promise<unknown> {
    return showActionSheet<unknown>({
      title,
      subtitle: describeMatchStatus(match),
      actions: [
        {
          icon: "play",
          label: match.status === "live" ? "Resume scoring" : "Start scoring",
          onPress: () => onOpenMatch(match.id),
        },
        { icon: "keypad", label: "Enter result", caption: "For a match that is already played", onPress: enterResult },
        { icon: "pencil", label: "Edit match", onPress: editMatch },
        { icon: "trash", label: "Delete match", isDestructive: true, onPress: deleteMatch },
      ],
    });
  }

  return (
    <Card>
      <Row gap={0} style={styles.row}>
        <Touchable
          label={`${title}, ${describeMatchStatus(match)}`}
          onPress={() => onOpenMatch(match.id)}
          style={styles.summary}
        >
          <View style={layoutStyles.fill}>
            <ScoreLines match={match} />
          </View>
          {match.status === "scheduled" && <Tag label="Score" icon="play" tone="primary" />}
        </Touchable>
        <IconButton icon="ellipsis-vertical" label={`Actions for ${title}`} onPress={showMenu} isPlain />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, padding: spacing.card, paddingRight: 2 },
});
