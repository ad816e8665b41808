import isEqual from "lodash/isEqual";
import range from "lodash/range";
import { Fragment, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import {
  Button,
  Card,
  DetailScreen,
  Divider,
  FieldRow,
  ListRow,
  OtherDayNotice,
  PendingScreen,
  ScrollContent,
  Section,
  Select,
  Stepper,
  SwitchRow,
  Text,
  useOverlay,
} from "@/components/ui";
import type { CalendarDate } from "@/lib/dates";
import { PER_TEAM_RANGE, TEAM_COUNT_RANGE } from "@/lib/domain";
import { formatCount } from "@/lib/text";

import { createSeed } from "../createDraw";
import { countMissingPlayers, describeTeams } from "../drawSettings";
import { useDrawContext, useSaveDrawSettings } from "../hooks";
import { createSetupStore, type PlayerStatus } from "../setupStore";
import type { DrawContext, DrawRequest } from "../types";
import { SetupPlayersSheet } from "./SetupPlayersSheet";
import { TeamColorsField } from "./TeamColorsField";

const PER_TEAM_OPTIONS = range(PER_TEAM_RANGE.min, PER_TEAM_RANGE.max + 1).map((value) => ({
  value,
  label: String(value),
}));

const BALANCE_ROWS = [
  { option: "skill", title: "Skill", icon: "star" },
  { option: "women", title: "Women", icon: "female" },
  { option: "position", title: "Positions", icon: "grid" },
] as const;

type Props = { groupId: string; groupName: string; date: CalendarDate; onDraw(request: DrawRequest): void };

function DrawSetupForm({ groupId, groupName, date, onDraw, context }: Props & { context: DrawContext }): ReactElement {
  const [store] = useState(() => createSetupStore(context.settings));
  const { settings, statusOverrides, changeSettings } = useStore(store);
  const saveDrawSettings = useSaveDrawSettings();
  const showOverlay = useOverlay();

  const hasSession = context.presentIds.length > 0;
  const offeredPlayers = context.players.filter((player) => !hasSession || context.presentIds.includes(player.id));
  const defaultStatus = hasSession ? "playing" : "excluded";
  const getIds = (status: PlayerStatus): string[] =>
    offeredPlayers.map((player) => player.id).filter((id) => (statusOverrides[id] ?? defaultStatus) === status);
  const playingIds = getIds("playing");
  const sittingOutIds = getIds("sittingOut");
  const playerIds = [...playingIds, ...sittingOutIds];

  const canDraw = countMissingPlayers(playingIds.length, settings.teamCount) === 0;
  const outcome = describeTeams(playingIds.length, settings, sittingOutIds.length);
  const selectionSummary = `${playerIds.length} of ${offeredPlayers.length} ${hasSession ? "present" : "ticked"}`;

  function startDraw(): void {
    onDraw({ groupId, date, settings, playerIds, sittingOutIds, seed: createSeed() });
    if (!isEqual(settings, context.settings)) void saveDrawSettings(groupId, settings);
  }

  function choosePlayers(): Promise<void> {
    return showOverlay((close) => (
      <SetupPlayersSheet store={store} players={offeredPlayers} defaultStatus={defaultStatus} onClose={() => close()} />
    ));
  }

  return (
    <DetailScreen
      title="Draw setup"
      subtitle={`${groupName} · ${hasSession ? `${offeredPlayers.length} present` : "no check-in"}`}
      footer={
        <>
          <Text color={canDraw ? "textSecondary" : "error"} aria-live="polite" isCentered>
            {canDraw ? `${formatCount(playerIds.length, "player")}: ${outcome}` : outcome}
          </Text>
          <Button label="Draw" icon="shuffle" variant="accent" isDisabled={!canDraw} onPress={startDraw} />
        </>
      }
    >
      <ScrollContent gap={20}>
        <OtherDayNotice subject="draw" date={date} />
        <Card>
          <ListRow
            title={playerIds.length === 0 ? "Tick the players" : "Players"}
            caption={
              sittingOutIds.length === 0
                ? selectionSummary
                : `${selectionSummary} · ${sittingOutIds.length} sitting out`
            }
            onPress={choosePlayers}
          />
          <Divider />
          <FieldRow title="Teams">
            <Stepper
              unit="teams"
              value={settings.teamCount}
              range={TEAM_COUNT_RANGE}
              onChange={(teamCount) => changeSettings({ teamCount })}
            />
          </FieldRow>
          <Divider />
          <FieldRow title="Players per team">
            <Select
              label="Players per team"
              options={PER_TEAM_OPTIONS}
              value={settings.perTeam}
              onChange={(perTeam) => changeSettings({ perTeam })}
            />
          </FieldRow>
        </Card>
        <TeamColorsField
          teamCount={settings.teamCount}
          teamColors={settings.teamColors}
          onChange={(teamColors) => changeSettings({ teamColors })}
        />
        <Section title="Balance by">
          <Card>
            {BALANCE_ROWS.map(({ option, title, icon }, index) => (
              <Fragment key={option}>
                {index > 0 && <Divider />}
                <SwitchRow
                  title={title}
                  icon={icon}
                  value={settings.options[option]}
                  onChange={(isEnabled) => changeSettings({ options: { ...settings.options, [option]: isEnabled } })}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </DetailScreen>
  );
}

export function DrawSetupScreen(props: Props): ReactElement {
  const contextQuery = useDrawContext(props.groupId, props.date);
  if (!contextQuery.data) return <PendingScreen title="Draw setup" query={contextQuery} subject="the players" />;
  return <DrawSetupForm {...props} context={contextQuery.data} />;
}
