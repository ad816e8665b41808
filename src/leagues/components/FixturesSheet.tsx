import { useState, type ReactElement } from "react";

import { Button, Card, DateRow, Section, SegmentedControl, Sheet, Text } from "@/components/ui";
import { formatShortDate, getToday } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useCreateMatches, type Fixture } from "@/matches";

import { generateFixtures, type FixturePlan } from "../fixtures";
import type { League } from "../types";

const LEG_SEGMENTS = [
  { value: 1, label: "Once" },
  { value: 2, label: "Home and away" },
] as const;

const SPACING_SEGMENTS = [
  { value: "weekly", label: "Weekly" },
  { value: "oneDay", label: "All on one day" },
] as const;

function describeFixtures(fixtures: Fixture[]): string {
  const dates = [...new Set(fixtures.map((fixture) => fixture.date))].sort();
  const [firstDate] = dates;
  if (!firstDate) return "Every pairing already has its matches.";
  return dates.length === 1
    ? `All on ${formatShortDate(firstDate)}`
    : `${dates.length} match days, ${formatShortDate(firstDate)} to ${formatShortDate(dates.at(-1)!)}`;
}

type Props = { league: League; existingFixtures: Fixture[]; onClose(): void };

export function FixturesSheet({ league, existingFixtures, onClose }: Props): ReactElement {
  const [plan, setPlan] = useState<FixturePlan>(() => ({ legCount: 1, spacing: "weekly", startDate: getToday() }));
  const createMatches = useCreateMatches();
  const fixtures = generateFixtures(
    league.teams.map((team) => team.id),
    existingFixtures,
    plan,
  );

  async function submitForm(): Promise<void> {
    if ((await createMatches(league.id, fixtures)).isSaved) onClose();
  }

  return (
    <Sheet
      title="Generate fixtures"
      subtitle={existingFixtures.length > 0 ? "Only missing pairings are added." : undefined}
      onClose={onClose}
      footer={
        <>
          <Text color="textSecondary" aria-live="polite" isCentered>
            {describeFixtures(fixtures)}
          </Text>
          <Button
            label={`Add ${formatCount(fixtures.length, "match", "matches")}`}
            isDisabled={fixtures.length === 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <Section title="Teams meet">
        <SegmentedControl
          label="Teams meet"
          segments={LEG_SEGMENTS}
          value={plan.legCount}
          onChange={(legCount) => setPlan({ ...plan, legCount })}
        />
      </Section>
      <Section title="Rounds">
        <SegmentedControl
          label="Rounds"
          segments={SPACING_SEGMENTS}
          value={plan.spacing}
          onChange={(spacing) => setPlan({ ...plan, spacing })}
        />
      </Section>
      <Card>
        <DateRow title="Start date" date={plan.startDate} onChange={(startDate) => setPlan({ ...plan, startDate })} />
      </Card>
    </Sheet>
  );
}
