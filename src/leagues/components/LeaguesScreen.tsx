import compact from "lodash/compact";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  layoutStyles,
  LinkCard,
  PagedList,
  RootScreen,
  SectionLabel,
  useLayout,
} from "@/components/ui";
import { formatCount } from "@/lib/text";

import { useLeagues } from "../hooks";
import type { LeagueSummary } from "../types";

function describeLeague({ season, teamCount, matchCount, finishedCount }: LeagueSummary): string {
  return compact([
    season,
    formatCount(teamCount, "team"),
    matchCount > 0 && `${finishedCount} of ${matchCount} played`,
  ]).join(" · ");
}

type Props = { onOpenLeague(leagueId: string): void; onCreateLeague(): void };

export function LeaguesScreen({ onOpenLeague, onCreateLeague }: Props): ReactElement {
  const leaguesQuery = useLeagues();
  const { isWide } = useLayout();
  const leagues = leaguesQuery.data ?? [];
  const newLeagueButton = <Button label="New league" icon="add" onPress={onCreateLeague} />;

  return (
    <RootScreen
      title="Leagues"
      tagline="Fixtures, live scores and the table."
      footer={leagues.length > 0 && newLeagueButton}
    >
      <PagedList
        query={leaguesQuery}
        subject="your leagues"
        arrangement="grid"
        empty={
          <EmptyState
            icon="trophy"
            tone="accent"
            title="Start a league"
            message="Add teams, generate the fixtures and score every set. The table keeps itself."
          >
            {newLeagueButton}
          </EmptyState>
        }
        renderItem={(league, index) => (
          <View style={[layoutStyles.stack, layoutStyles.grow]}>
            {!isWide && leagues[index - 1]?.isGameNight !== league.isGameNight && (
              <SectionLabel title={league.isGameNight ? "Game nights" : "Seasons"} />
            )}
            <LinkCard
              icon={league.isGameNight ? "flash" : "trophy"}
              title={league.name}
              caption={describeLeague(league)}
              onPress={() => onOpenLeague(league.id)}
            />
          </View>
        )}
      />
    </RootScreen>
  );
}
