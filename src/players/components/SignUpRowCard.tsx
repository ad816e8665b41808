import compact from "lodash/compact";
import isEqual from "lodash/isEqual";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, CheckRow, Chip, IconButton, layoutStyles, Row, Text } from "@/components/ui";
import { POSITIONS } from "@/lib/domain";

import { getNameError } from "../playerInput";
import { POSITION_CODES, POSITION_LABELS } from "../positions";
import type { RowEdit, SignUpRow } from "../signUpRows";
import { SkillInput } from "./Skill";

const STATUS_LABELS = { confirmed: null, waitlisted: "Waiting list", declined: "Not coming" };

type Props = { row: SignUpRow; onEdit(rowId: string, edit: RowEdit): void; onCorrect(row: SignUpRow): Promise<void> };

function NewPlayerControls({ row, onEdit }: Omit<Props, "onCorrect">): ReactElement {
  const { id, name, traits } = row;
  const nameError = getNameError(name);
  return (
    <View style={styles.controls}>
      {nameError && <Text color="error">{nameError}</Text>}
      <Row gap={4}>
        <SkillInput
          label={`${name}: skill`}
          starSize={26}
          value={traits.skill}
          onChange={(skill) => onEdit(id, { skill })}
        />
        <Chip
          role="checkbox"
          icon="female"
          label=""
          accessibilityLabel={`${name}: woman`}
          isSelected={traits.isWoman}
          onPress={() => onEdit(id, { isWoman: !traits.isWoman })}
        />
      </Row>
      <Row gap={6} isWrapping>
        {POSITIONS.map((position) => (
          <Chip
            key={position}
            role="checkbox"
            label={POSITION_CODES[position]}
            accessibilityLabel={`${name}: ${POSITION_LABELS[position]}`}
            isSelected={traits.position === position}
            onPress={() => onEdit(id, { position: traits.position === position ? null : position })}
            style={layoutStyles.grow}
          />
        ))}
      </Row>
    </View>
  );
}

function CandidateButtons({ row, onEdit }: Omit<Props, "onCorrect">): ReactElement {
  const choices = [...row.candidates, { id: null, name: "Someone new" }];
  return (
    <Row isWrapping style={styles.controls}>
      {choices.map(({ id, name }) => (
        <Button key={id} label={name} variant="tonal" size="pill" onPress={() => onEdit(row.id, { playerId: id })} />
      ))}
    </Row>
  );
}

function SignUpRowContent({ row, onEdit, onCorrect }: Props): ReactElement {
  const title = row.kind === "matched" ? row.candidates[0]!.name : row.name;
  const notes = compact([
    title !== row.name && `Listed as “${row.name}”`,
    STATUS_LABELS[row.status],
    row.isRepeated && "Listed twice",
  ]);
  return (
    <Card>
      <Row gap={0} style={styles.summary}>
        <View style={layoutStyles.fill}>
          <CheckRow
            title={title}
            caption={notes.join(" · ") || undefined}
            isChecked={row.isIncluded}
            onPress={() => onEdit(row.id, { isIncluded: !row.isIncluded })}
          />
        </View>
        <IconButton icon="pencil" label={`Correct ${row.name}`} onPress={() => onCorrect(row)} isPlain />
      </Row>
      {row.isIncluded && row.kind === "new" && <NewPlayerControls row={row} onEdit={onEdit} />}
      {row.isIncluded && row.kind === "ambiguous" && <CandidateButtons row={row} onEdit={onEdit} />}
    </Card>
  );
}

// Every edit rebuilds all row objects, so rows are compared by value.
export const SignUpRowCard = memo(SignUpRowContent, isEqual);

const styles = StyleSheet.create({
  summary: { paddingRight: 6 },
  controls: { gap: 6, paddingHorizontal: 12, paddingBottom: 12 },
});
