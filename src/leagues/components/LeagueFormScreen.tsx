import isEqual from "lodash/isEqual";
import { Fragment, useState, type ReactElement } from "react";

import {
  Button,
  Card,
  CheckRow,
  ChoiceChips,
  DetailScreen,
  Divider,
  FieldRow,
  PendingScreen,
  ScrollContent,
  Section,
  Select,
  Text,
  TextField,
  useDiscardGuard,
  useGoBack,
} from "@/components/ui";
import { useGroups } from "@/groups";
import { BEST_OF_VALUES, RANKING_RULES, SET_TARGETS, type RankingRule } from "@/lib/domain";

import { useCreateLeague, useLeague, useUpdateLeague } from "../hooks";
import { DEFAULT_LEAGUE_INPUT, getLeagueErrors } from "../leagueInput";
import type { LeagueInput } from "../types";

const BEST_OF_OPTIONS = BEST_OF_VALUES.map((value) => ({
  value,
  label: value === 1 ? "Single set" : `Best of ${value}`,
}));
const SET_TARGET_OPTIONS = SET_TARGETS.map((value) => ({ value, label: `${value} points` }));

const RANKING_LABELS: Record<RankingRule, { title: string; caption: string }> = {
  points: { title: "Most points", caption: "Then set ratio, then points ratio" },
  pointsThenWins: { title: "Most points, then most wins", caption: "As in German leagues" },
  wins: { title: "Most wins, then most points", caption: "As in international (FIVB) events" },
};

function describeScoring(bestOf: number): string {
  if (bestOf === 1) return "A win earns 3 points.";
  return `The deciding set goes to 15. A win earns 3 points${bestOf === 5 ? "; a 3–2 earns 2, and 1 for the loser" : ""}.`;
}

type FormProps = {
  /** Absent for a new league. */
  league?: LeagueInput;
  /** Resolves with the function that leaves the screen, or with null when saving failed. */
  onSave(input: LeagueInput): Promise<(() => void) | null>;
};

function LeagueForm({ league, onSave }: FormProps): ReactElement {
  const [initialInput] = useState(league ?? DEFAULT_LEAGUE_INPUT);
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const groups = useGroups().data ?? [];
  const disableDiscardGuard = useDiscardGuard(!isEqual(input, initialInput));
  const errors = getLeagueErrors(input);

  function changeInput(changes: Partial<LeagueInput>): void {
    setInput((current) => ({ ...current, ...changes }));
  }

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    const leaveScreen = errors.name || errors.season ? null : await onSave(input);
    if (!leaveScreen) return;
    disableDiscardGuard();
    leaveScreen();
  }

  return (
    <DetailScreen
      title={league ? "Edit league" : "New league"}
      footer={<Button label={league ? "Save" : "Create league"} onPress={submitForm} />}
    >
      <ScrollContent gap={20}>
        <TextField
          label="League name"
          placeholder="Winter league"
          value={input.name}
          onChangeText={(name) => changeInput({ name })}
          error={isSubmitted || input.name.trim() !== "" ? errors.name : null}
          autoFocus={!league}
        />
        <TextField
          label="Season"
          placeholder="Optional"
          value={input.season}
          onChangeText={(season) => changeInput({ season })}
          error={errors.season}
        />
        <Section title="Matches">
          <Card>
            <FieldRow title="Format">
              <Select
                label="Format"
                options={BEST_OF_OPTIONS}
                value={input.bestOf}
                onChange={(bestOf) => changeInput({ bestOf })}
              />
            </FieldRow>
            <Divider />
            <FieldRow title="Sets to">
              <Select
                label="Sets to"
                options={SET_TARGET_OPTIONS}
                value={input.setTarget}
                onChange={(setTarget) => changeInput({ setTarget })}
              />
            </FieldRow>
          </Card>
          <Text variant="caption" color="textSecondary">
            {describeScoring(input.bestOf)}
            {league && " Matches that have started keep their format."}
          </Text>
        </Section>
        <Section title="Rank teams by">
          <Card>
            {RANKING_RULES.map((rankingRule, index) => (
              <Fragment key={rankingRule}>
                {index > 0 && <Divider />}
                <CheckRow
                  {...RANKING_LABELS[rankingRule]}
                  role="radio"
                  isChecked={input.rankingRule === rankingRule}
                  onPress={() => changeInput({ rankingRule })}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
        {groups.length > 0 && (
          <Section title="Group for attendance">
            <ChoiceChips
              label="Group for attendance"
              choices={[{ value: null, label: "None" }, ...groups.map(({ id, name }) => ({ value: id, label: name }))]}
              value={input.groupId}
              onChange={(groupId) => changeInput({ groupId })}
            />
          </Section>
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

export function NewLeagueScreen({ onCreated }: { onCreated(leagueId: string): void }): ReactElement {
  const createLeague = useCreateLeague();

  async function saveLeague(input: LeagueInput): Promise<(() => void) | null> {
    const result = await createLeague(input);
    return result.isSaved ? () => onCreated(result.value) : null;
  }

  return <LeagueForm onSave={saveLeague} />;
}

export function EditLeagueScreen({ leagueId }: { leagueId: string }): ReactElement {
  const leagueQuery = useLeague(leagueId);
  const updateLeague = useUpdateLeague();
  const goBack = useGoBack();
  if (!leagueQuery.data) return <PendingScreen title="Edit league" query={leagueQuery} subject="the league" />;
  return (
    <LeagueForm
      league={leagueQuery.data}
      onSave={async (input) => ((await updateLeague(leagueId, input)).isSaved ? goBack : null)}
    />
  );
}
