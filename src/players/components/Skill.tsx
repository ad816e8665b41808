import range from "lodash/range";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Row, Touchable } from "@/components/ui";
import { SKILL_RANGE } from "@/lib/domain";

const SKILL_LEVELS = range(SKILL_RANGE.min, SKILL_RANGE.max + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon name={isFilled ? "star" : "star-outline"} size={size} color={isFilled ? "ratingStar" : "outlineStrong"} />
  );
}

export function SkillStars({ skill }: { skill: number }): ReactElement {
  return (
    <Row gap={1}>
      {SKILL_LEVELS.map((level) => (
        <Star key={level} isFilled={level <= skill} size={13} />
      ))}
    </Row>
  );
}

type SkillInputProps = { label: string; value: number; onChange(skill: number): void; starSize?: number };

export function SkillInput({ label, value, onChange, starSize = 32 }: SkillInputProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.levels}>
      {SKILL_LEVELS.map((level) => (
        <Touchable
          key={level}
          role="radio"
          label={`${label} ${level}`}
          aria-checked={level === value}
          onPress={() => onChange(level)}
          style={styles.level}
        >
          <Star isFilled={level <= value} size={starSize} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  levels: { flexGrow: 1, flexDirection: "row" },
  level: { flex: 1, alignItems: "center", justifyContent: "center" },
});
