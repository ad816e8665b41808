import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles, MaxFontScaleContext, Row, TeamDot, Text } from "@/components/ui";

import { countWonSets, getLeader, SIDES } from "../setRules";
import type { Match } from "../types";

/** One line per team: name, points per set, and sets won. */
export function ScoreLines({ match }: { match: Match }): ReactElement {
  const { teams, status, closedSets, openSet } = match;
  const wonSets = countWonSets(closedSets);
  const winner = status === "finished" ? getLeader(wonSets) : null;
  return (
    <View style={styles.lines}>
      {SIDES.map((side) => (
        <Row key={side} gap={0}>
          <Row style={layoutStyles.fill}>
            <TeamDot hex={teams[side].color} />
            <Text variant={winner === null || winner === side ? "rowTitle" : "body"} style={styles.name}>
              {teams[side].name}
            </Text>
          </Row>
          <MaxFontScaleContext value={1.2}>
            {closedSets.map((set, index) => (
              <Text
                key={index}
                variant={getLeader(set) === side ? "label" : "body"}
                color={getLeader(set) === side ? "text" : "textSecondary"}
                style={styles.points}
              >
                {set[side]}
              </Text>
            ))}
            {openSet && (
              <Text variant="label" color="error" style={styles.points}>
                {openSet[side]}
              </Text>
            )}
            {status !== "scheduled" && (
              <Text
                variant="score"
                color={getLeader(wonSets) === side ? "accent" : "textSecondary"}
                style={styles.points}
              >
                {wonSets[side]}
              </Text>
            )}
          </MaxFontScaleContext>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  name: { fontSize: 15 },
  points: { flexShrink: 0, width: 28, textAlign: "right", fontVariant: ["tabular-nums"] },
});
