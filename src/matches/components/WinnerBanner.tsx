import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { getTeamColor, radii } from "@/theme";

import { countWonSets, formatScore, getLeader, getOpponent } from "../setRules";
import type { Match } from "../types";

/** `match` is finished. */
export function WinnerBanner({ match }: { match: Match }): ReactElement {
  const wonSets = countWonSets(match.closedSets);
  const winner = getLeader(wonSets)!;
  const { hex, onColor, borderColor } = getTeamColor(match.teams[winner].color);
  const headlineScore = match.bestOf === 1 ? match.closedSets[0]! : wonSets;
  return (
    <View style={[styles.banner, { backgroundColor: hex, borderColor }]}>
      <Icon name="trophy" size={40} tint={onColor} />
      <Text variant="sheetTitle" role="heading" isCentered style={{ color: onColor }}>
        {match.teams[winner].name} won
      </Text>
      <Text variant="score" allowFontScaling={false} style={[styles.score, { color: onColor }]}>
        {formatScore(headlineScore, [winner, getOpponent(winner)])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "center", gap: 6, padding: 24, borderWidth: 1, borderRadius: radii.panel },
  score: { fontSize: 72, lineHeight: 88 },
});
