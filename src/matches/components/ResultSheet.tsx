import isEqual from "lodash/isEqual";
import times from "lodash/times";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Input, layoutStyles, Notice, Row, Sheet, TeamDot, Text, useDialogs } from "@/components/ui";
import { fontFamilies } from "@/theme";

import { describeFormat, SIDES, type Score, type Side } from "../setRules";
import { parseTypedResult } from "../typedResult";
import type { Match } from "../types";

type Props = { match: Match; onSave(sets: Score[]): Promise<boolean>; onClose(): void };

export function ResultSheet({ match, onSave, onClose }: Props): ReactElement {
  const { teams, closedSets, bestOf, setTarget } = match;
  const initialSets = times(bestOf, (index) => ({
    home: String(closedSets[index]?.home ?? ""),
    away: String(closedSets[index]?.away ?? ""),
  }));
  const [typedSets, setTypedSets] = useState(initialSets);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { requestConfirmation } = useDialogs();
  const result = parseTypedResult(typedSets, match);

  function changePoints(setIndex: number, side: Side, text: string): void {
    setTypedSets((current) => current.map((set, index) => (index === setIndex ? { ...set, [side]: text } : set)));
  }

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (result.error !== null) return;
    const warnings = match.forfeitingSide ? [...result.warnings, "This result replaces the forfeit."] : result.warnings;
    const isConfirmed =
      warnings.length === 0 ||
      (await requestConfirmation({
        title: "Save this result?",
        message: warnings.join("\n\n"),
        confirmLabel: "Save anyway",
        cancelLabel: "Keep editing",
      }));
    if (isConfirmed && (await onSave(result.sets))) onClose();
  }

  return (
    <Sheet
      title={match.status === "finished" ? "Correct result" : "Enter result"}
      subtitle={`${match.leagueName} · ${describeFormat(match)} to ${setTarget}`}
      onClose={onClose}
      hasUnsavedInput={!isEqual(typedSets, initialSets)}
      footer={
        <>
          {isSubmitted && result.error !== null && <Notice icon="alert-circle" tone="error" text={result.error} />}
          <Button label="Save result" onPress={submitForm} />
        </>
      }
    >
      <View style={styles.table}>
        <Row>
          <View style={styles.setLabel} />
          {SIDES.map((side) => (
            <Row key={side} gap={6} style={styles.teamLabel}>
              <TeamDot hex={teams[side].color} />
              <Text variant="label">{teams[side].name}</Text>
            </Row>
          ))}
        </Row>
        {typedSets.map((set, setIndex) => (
          <Row key={setIndex}>
            <Text variant="label" color="textSecondary" style={styles.setLabel}>
              Set {setIndex + 1}
            </Text>
            {SIDES.map((side) => (
              <View key={side} style={layoutStyles.fill}>
                <Input
                  label={`Set ${setIndex + 1}, ${teams[side].name}`}
                  value={set[side]}
                  onChangeText={(text) => changePoints(setIndex, side, text)}
                  inputMode="numeric"
                  placeholder="–"
                  selectTextOnFocus
                  style={styles.points}
                />
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  setLabel: { width: 52 },
  teamLabel: { flex: 1, justifyContent: "center" },
  points: { minHeight: 48, fontFamily: fontFamilies.bold, fontSize: 18, textAlign: "center" },
});
