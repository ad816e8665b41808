import isEqual from "lodash/isEqual";
import { useState, type ReactElement } from "react";

import {
  Button,
  Card,
  ChoiceChips,
  DateRow,
  layoutStyles,
  Row,
  Section,
  Sheet,
  useSingleFlight,
} from "@/components/ui";
import { getToday } from "@/lib/dates";

import type { Fixture, MatchTeam } from "../types";

type Props = {
  /** At least two. */
  teams: MatchTeam[];
  /** Absent for a new match. */
  initialFixture?: Fixture;
  onSave(fixture: Fixture, startsScoring: boolean): Promise<{ isSaved: boolean }>;
  onClose(): void;
};

export function MatchFormSheet({ teams, initialFixture, onSave, onClose }: Props): ReactElement {
  const [defaults] = useState(
    () => initialFixture ?? { homeTeamId: teams[0]!.id, awayTeamId: teams[1]!.id, date: getToday() },
  );
  const [fixture, setFixture] = useState(defaults);
  const { homeTeamId, awayTeamId } = fixture;
  const choices = teams.map(({ id, name, color }) => ({ value: id, label: name, teamHex: color }));

  const submitForm = useSingleFlight(async (startsScoring: boolean) => {
    if ((await onSave(fixture, startsScoring)).isSaved) onClose();
  });

  // Picking the other side's team exchanges the two, so no team can play itself.
  return (
    <Sheet
      title={initialFixture ? "Edit match" : "New match"}
      onClose={onClose}
      hasUnsavedInput={!isEqual(fixture, defaults)}
      footer={
        initialFixture ? (
          <Button label="Save" onPress={() => submitForm(false)} />
        ) : (
          <Row isWrapping>
            <Button label="Schedule" variant="outlined" style={layoutStyles.grow} onPress={() => submitForm(false)} />
            <Button label="Start scoring" style={layoutStyles.grow} onPress={() => submitForm(true)} />
          </Row>
        )
      }
    >
      <Section title="Home">
        <ChoiceChips
          label="Home team"
          choices={choices}
          value={homeTeamId}
          onChange={(id) =>
            setFixture({ ...fixture, homeTeamId: id, awayTeamId: id === awayTeamId ? homeTeamId : awayTeamId })
          }
        />
      </Section>
      <Section title="Away">
        <ChoiceChips
          label="Away team"
          choices={choices}
          value={awayTeamId}
          onChange={(id) =>
            setFixture({ ...fixture, awayTeamId: id, homeTeamId: id === homeTeamId ? awayTeamId : homeTeamId })
          }
        />
      </Section>
      <Card>
        <DateRow title="Date" date={fixture.date} onChange={(date) => setFixture({ ...fixture, date })} />
      </Card>
    </Sheet>
  );
}
