import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardSegment, FieldRow, List, QueryFallback, Text } from "@/components/ui";
import { formatCount } from "@/lib/text";
import { useRoster } from "@/players";
import { radii, useTheme } from "@/theme";

import { computeAttendanceRates, type AttendanceRate } from "../attendanceRates";
import type { RecentSession } from "../types";

function RateRow({ name, attendedCount, sessionCount, rate }: AttendanceRate): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(100 * rate);
  const hasSessions = sessionCount > 0;
  return (
    <FieldRow
      title={name}
      caption={
        hasSessions ? `${attendedCount} of ${formatCount(sessionCount, "session")}` : "No sessions since joining"
      }
    >
      <View style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
      <Text variant="label" style={styles.percentage}>
        {hasSessions ? `${percentage}%` : "–"}
      </Text>
    </FieldRow>
  );
}

type Props = { groupId: string; sessions: RecentSession[]; header: ReactElement };

export function RateList({ groupId, sessions, header }: Props): ReactElement {
  const rosterQuery = useRoster(groupId);
  if (!rosterQuery.data) return <QueryFallback query={rosterQuery} subject="the players" />;
  const rates = computeAttendanceRates(rosterQuery.data.players, sessions);
  return (
    <List
      arrangement="segments"
      items={rates}
      header={header}
      renderItem={(rate, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rates.length - 1}>
          <RateRow {...rate} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 64, borderRadius: radii.pill },
  bar: { height: 8, borderRadius: radii.pill },
  percentage: { minWidth: 40, textAlign: "right" },
});
