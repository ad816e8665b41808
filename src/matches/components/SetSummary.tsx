import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MaxFontScaleContext, Row, StripedBackground, Tag, TeamDot, Text } from "@/components/ui";
import { radii } from "@/theme";

import { getSideOrder, isSideChangeDue } from "../matchSituation";
import { getMatchStatus, getOpenSetTarget, type MatchState } from "../replayMatch";
import { countWonSets, formatScore } from "../setRules";
import type { Match } from "../types";

export function SetTags({ state }: { state: MatchState }): ReactElement {
  const isLive = getMatchStatus(state) === "live";
  return (
    <Row gap={6} isWrapping style={styles.tags}>
      {state.closedSets.map((set, index) => (
        <Tag key={index} label={formatScore(set, getSideOrder(state))} tone="header" />
      ))}
      {isSideChangeDue(state) ? (
        <Tag label="Change sides" icon="swap-horizontal" tone="gold" />
      ) : (
        <Tag
          label={isLive ? "LIVE" : `First to ${getOpenSetTarget(state)}`}
          icon={isLive ? "radio-button-on" : undefined}
          tone={isLive ? "live" : "header"}
        />
      )}
    </Row>
  );
}

export function WonSets({ state }: { state: MatchState }): ReactElement {
  const [left, right] = getSideOrder(state);
  const wonSets = countWonSets(state.closedSets);
  return (
    <Text variant="pageTitle" color="brandAccent" isCentered style={styles.wonSets}>
      {wonSets[left]} – {wonSets[right]}
    </Text>
  );
}

export function SetSummary({ teams, state }: { teams: Match["teams"]; state: MatchState }): ReactElement {
  const [left, right] = getSideOrder(state);
  return (
    <View style={styles.panel}>
      <StripedBackground />
      <MaxFontScaleContext value={1.3}>
        <Row>
          <Row style={styles.team}>
            <TeamDot hex={teams[left].color} />
            <Text variant="label" color="onHeader" numberOfLines={2}>
              {teams[left].name}
            </Text>
          </Row>
          <WonSets state={state} />
          <Row style={[styles.team, styles.rightTeam]}>
            <Text variant="label" color="onHeader" numberOfLines={2} style={styles.rightName}>
              {teams[right].name}
            </Text>
            <TeamDot hex={teams[right].color} />
          </Row>
        </Row>
        <SetTags state={state} />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: 16, paddingVertical: 12, borderRadius: radii.panel, overflow: "hidden" },
  team: { flex: 1 },
  rightTeam: { justifyContent: "flex-end" },
  rightName: { textAlign: "right" },
  wonSets: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  tags: { justifyContent: "center" },
});
