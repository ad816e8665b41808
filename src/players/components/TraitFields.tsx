import type { ReactElement } from "react";

import { Card, ChoiceChips, Section, SwitchRow } from "@/components/ui";
import { POSITIONS } from "@/lib/domain";

import { POSITION_LABELS } from "../positions";
import type { PlayerTraits } from "../types";
import { SkillInput } from "./Skill";

const SKILL_NAMES = ["Beginner", "Casual", "Solid", "Strong", "Top player"];

const POSITION_CHOICES = [
  { value: null, label: "Any" },
  ...POSITIONS.map((position) => ({ value: position, label: POSITION_LABELS[position] })),
];

type Props = { traits: PlayerTraits; onChange(traits: Partial<PlayerTraits>): void };

export function TraitFields({ traits, onChange }: Props): ReactElement {
  return (
    <>
      <Section title={`Skill · ${SKILL_NAMES[traits.skill - 1]}`}>
        <Card style={{ padding: 6 }}>
          <SkillInput label="Skill" value={traits.skill} onChange={(skill) => onChange({ skill })} />
        </Card>
      </Section>
      <Section title="Position">
        <ChoiceChips
          label="Position"
          choices={POSITION_CHOICES}
          value={traits.position}
          onChange={(position) => onChange({ position })}
        />
      </Section>
      <Card>
        <SwitchRow
          icon="female"
          title="Woman"
          caption="To spread women evenly"
          value={traits.isWoman}
          onChange={(isWoman) => onChange({ isWoman })}
        />
      </Card>
    </>
  );
}
