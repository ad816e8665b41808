import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Card, layoutStyles, Notice, Row, Sheet, Text } from "@/components/ui";
import { useTheme } from "@/theme";

import { COUNTED_TABLES, type DataCounts } from "../types";

const COUNT_LABELS: Record<keyof DataCounts, string> = {
  groups: "Groups",
  players: "Players",
  attendanceSessions: "Sessions",
  draws: "Draws",
  leagues: "Leagues",
  matches: "Matches",
};

type Column = { title: string; counts: DataCounts };

type Props = {
  title: string;
  subtitle?: string;
  currentCounts: DataCounts;
  /** The data that takes the place of the current data, if any. */
  incoming?: Column;
  message: string;
  confirmLabel: string;
  onClose(isConfirmed: boolean): void;
};

export function CountsSheet({
  title,
  subtitle,
  currentCounts,
  incoming,
  message,
  confirmLabel,
  onClose,
}: Props): ReactElement {
  const { colors } = useTheme();
  const columns = [{ title: "This phone", counts: currentCounts }, ...(incoming ? [incoming] : [])];
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => onClose(false)}
      footer={
        <>
          <Button label={confirmLabel} variant={incoming ? "primary" : "destructive"} onPress={() => onClose(true)} />
          <Button label="Cancel" variant="outlined" onPress={() => onClose(false)} />
        </>
      }
    >
      <Notice text={message} icon={incoming ? "information-circle" : "warning"} tone={incoming ? "primary" : "error"} />
      <Card>
        <Row style={[styles.row, styles.headings]}>
          {columns.map((column) => (
            <Text key={column.title} variant="tag" color="textSecondary" style={styles.count}>
              {column.title}
            </Text>
          ))}
        </Row>
        {COUNTED_TABLES.map((tableName) => (
          <Row key={tableName} style={[styles.row, styles.countRow, { borderColor: colors.outline }]}>
            <Text style={layoutStyles.fill}>{COUNT_LABELS[tableName]}</Text>
            {columns.map((column) => (
              <Text
                key={column.title}
                aria-label={`${COUNT_LABELS[tableName]}, ${column.title}: ${column.counts[tableName]}`}
                variant="label"
                color={column === incoming ? "accent" : "text"}
                style={styles.count}
              >
                {column.counts[tableName]}
              </Text>
            ))}
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 8 },
  headings: { justifyContent: "flex-end" },
  countRow: { borderTopWidth: 1 },
  count: { width: 76, textAlign: "right", fontVariant: ["tabular-nums"] },
});
