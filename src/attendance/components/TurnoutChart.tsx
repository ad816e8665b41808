import meanBy from "lodash/meanBy";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, MaxFontScaleContext, Row, Text } from "@/components/ui";
import { formatShortDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useTheme } from "@/theme";

import { countPresent } from "../attendanceRates";
import type { RecentSession } from "../types";

const MAX_BAR_HEIGHT = 64;

/** `sessions` is not empty and is ordered oldest first. */
export function TurnoutChart({ sessions }: { sessions: RecentSession[] }): ReactElement {
  const { colors } = useTheme();
  const counts = sessions.map(countPresent);
  const maxCount = Math.max(1, ...counts);
  const description = sessions.map((session, index) => `${formatShortDate(session.date)}: ${counts[index]}`).join(", ");
  return (
    <Card isPadded>
      <View>
        <Text variant="cardTitle">Turnout</Text>
        <Text variant="caption" color="textSecondary">
          {Math.round(meanBy(sessions, countPresent))} on average over the last{" "}
          {formatCount(sessions.length, "session")}
        </Text>
      </View>
      <MaxFontScaleContext value={1.2}>
        <View accessible role="img" aria-label={`Turnout chart. ${description}`} style={styles.chart}>
          <View style={[styles.columns, { borderColor: colors.outline }]}>
            {counts.map((count, index) => (
              <View key={index} style={styles.column}>
                <Text variant="tag" color="textSecondary" numberOfLines={1} isCentered>
                  {count}
                </Text>
                <View
                  style={[
                    styles.bar,
                    { height: (MAX_BAR_HEIGHT * count) / maxCount },
                    { backgroundColor: index === counts.length - 1 ? colors.brandAccent : colors.primary },
                  ]}
                />
              </View>
            ))}
          </View>
          <Row style={styles.axis}>
            <Text variant="caption" color="textSecondary">
              {sessions.length > 1 && formatShortDate(sessions[0]!.date)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatShortDate(sessions.at(-1)!.date)}
            </Text>
          </Row>
        </View>
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  columns: { flexDirection: "row", alignItems: "flex-end", gap: 5, borderBottomWidth: 1 },
  column: { flex: 1, gap: 2 },
  bar: { width: "100%", maxWidth: 48, alignSelf: "center", borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  axis: { justifyContent: "space-between" },
});
