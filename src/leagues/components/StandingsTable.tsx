import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Card, EXPAND_DURATION_MS, layoutStyles, Row, Tag, TeamDot, Text, Touchable } from "@/components/ui";
import type { MatchTeam } from "@/matches";
import { useTheme } from "@/theme";

import { formatRatio, type StandingsRow } from "../standings";

const TIE_BREAK_LABELS: Record<NonNullable<StandingsRow["tieBreak"]>, string> = {
  points: "Behind on points",
  wins: "Behind on wins",
  setRatio: "Behind on set ratio",
  pointRatio: "Behind on points ratio",
  level: "Level on everything",
};

const COLUMNS: { title: string; width: number; getValue(row: StandingsRow): number | string }[] = [
  { title: "P", width: 22, getValue: (row) => row.winCount + row.lossCount },
  { title: "W", width: 22, getValue: (row) => row.winCount },
  { title: "L", width: 22, getValue: (row) => row.lossCount },
  { title: "SETS", width: 48, getValue: (row) => `${row.wonSetCount}:${row.lostSetCount}` },
];

function RowDetails({ row }: { row: StandingsRow }): ReactElement {
  const figures = [
    { title: "Set ratio", value: formatRatio(row.wonSetCount, row.lostSetCount) },
    {
      title: "Points ratio",
      value: `${formatRatio(row.wonPointCount, row.lostPointCount)} (${row.wonPointCount}:${row.lostPointCount})`,
    },
  ];
  return (
    <Animated.View entering={FadeIn.duration(EXPAND_DURATION_MS)} style={styles.details}>
      {figures.map(({ title, value }) => (
        <Row key={title} style={styles.figure}>
          <Text color="textSecondary">{title}</Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
      <Row style={styles.figure} isWrapping>
        <Text color="textSecondary">Recent form</Text>
        <Row gap={4}>
          {row.recentForm.length === 0 && <Text variant="label">No matches yet</Text>}
          {row.recentForm.map((result, index) => (
            <Tag key={index} label={result === "won" ? "W" : "L"} tone={result === "won" ? "gold" : "neutral"} />
          ))}
        </Row>
      </Row>
    </Animated.View>
  );
}

function TeamRow({ row, team }: { row: StandingsRow; team: MatchTeam }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rank, winCount, lossCount, standingPoints, wonSetCount, lostSetCount } = row;
  const hasPlayed = winCount + lossCount > 0;
  const tieBreakLabel = hasPlayed && row.tieBreak ? TIE_BREAK_LABELS[row.tieBreak] : null;
  const summary = `${rank}. ${team.name}, ${standingPoints} points, won ${winCount}, lost ${lossCount}, sets ${wonSetCount} to ${lostSetCount}`;
  return (
    <View
      style={[
        styles.teamRow,
        { borderColor: colors.outline },
        rank === 1 && hasPlayed && { backgroundColor: colors.accentContainer },
      ]}
    >
      <Touchable
        label={tieBreakLabel ? `${summary}, ${tieBreakLabel}` : summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.cells, styles.teamCells]}
      >
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.rank}>
          {rank}
        </Text>
        <Row gap={6} style={layoutStyles.fill}>
          <TeamDot hex={team.color} />
          <View style={layoutStyles.fill}>
            <Text variant="label">{team.name}</Text>
            {tieBreakLabel && (
              <Text variant="caption" color="textSecondary" style={styles.tieBreak}>
                {tieBreakLabel}
              </Text>
            )}
          </View>
        </Row>
        {COLUMNS.map(({ title, width, getValue }) => (
          <Text key={title} maxFontSizeMultiplier={1.2} style={[styles.number, { minWidth: width }]}>
            {getValue(row)}
          </Text>
        ))}
        <Text variant="score" color="accent" maxFontSizeMultiplier={1.2} style={[styles.number, styles.points]}>
          {standingPoints}
        </Text>
      </Touchable>
      {isExpanded && <RowDetails row={row} />}
    </View>
  );
}

export function StandingsTable({ rows, teams }: { rows: StandingsRow[]; teams: MatchTeam[] }): ReactElement {
  const headings = [
    { title: "#", style: styles.rank },
    { title: "TEAM", style: layoutStyles.fill },
    ...COLUMNS.map(({ title, width }) => ({ title, style: [styles.number, { minWidth: width }] })),
    { title: "PTS", style: [styles.number, styles.points] },
  ];
  return (
    <Card>
      <View aria-hidden style={styles.cells}>
        {headings.map(({ title, style }) => (
          <Text key={title} variant="tag" color="textSecondary" maxFontSizeMultiplier={1.2} style={style}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <TeamRow key={row.teamId} row={row} team={teams.find((team) => team.id === row.teamId)!} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", alignItems: "center", paddingHorizontal: 14, paddingVertical: 11 },
  teamRow: { borderTopWidth: 1 },
  teamCells: { minHeight: 56 },
  rank: { minWidth: 20 },
  number: { flexShrink: 0, textAlign: "right", fontVariant: ["tabular-nums"] },
  points: { minWidth: 36 },
  tieBreak: { fontSize: 11, lineHeight: 15 },
  details: { gap: 6, paddingLeft: 36, paddingRight: 14, paddingBottom: 14 },
  figure: { justifyContent: "space-between" },
});
