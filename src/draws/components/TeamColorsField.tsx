import { useState, type ReactElement } from "react";

import { Card, ColorPalette, Section, SegmentedControl } from "@/components/ui";
import { getTeamColor } from "@/theme";

import { assignTeamColor } from "../drawSettings";

type Props = { teamCount: number; teamColors: string[]; onChange(teamColors: string[]): void };

export function TeamColorsField({ teamCount, teamColors, onChange }: Props): ReactElement {
  const [chosenIndex, setChosenIndex] = useState(0);
  const teamIndex = Math.min(chosenIndex, teamCount - 1);
  const activeColors = teamColors.slice(0, teamCount);
  return (
    <Section title="Team colors">
      <Card isPadded style={{ paddingHorizontal: 12 }}>
        <SegmentedControl
          label="Team"
          segments={activeColors.map((hex, index) => ({ value: index, label: getTeamColor(hex).name, teamHex: hex }))}
          value={teamIndex}
          onChange={setChosenIndex}
        />
        <ColorPalette
          value={teamColors[teamIndex]!}
          numberedColors={activeColors}
          onChange={(hex) => onChange(assignTeamColor(teamColors, teamIndex, hex))}
        />
      </Card>
    </Section>
  );
}
