import type { ReactElement } from "react";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  layoutStyles,
  LiveDot,
  PagedList,
  Row,
  SectionLabel,
  type PressHandler,
} from "@/components/ui";
import { formatWeekdayDate } from "@/lib/dates";
import { OpenMatchRow, useOpenMatches, type Match } from "@/matches";

import type { League } from "../types";

function getSectionTitle(match: Match | undefined): string | undefined {
  return match && (match.status === "live" ? "Live" : formatWeekdayDate(match.date));
}

type Props = { league: League; onOpenMatch(matchId: string): void; onGenerateFixtures: PressHandler };

export function MatchesTab({ league, onOpenMatch, onGenerateFixtures }: Props): ReactElement {
  const matchesQuery = useOpenMatches(league.id);
  const hasPlayed = league.teams.some((team) => team.matchCount > 0);

  const empty =
    league.teams.length < 2 ? (
      <EmptyState
        icon="shirt"
        title="Add the teams"
        message="A league needs at least two teams before its first match."
      />
    ) : (
      <EmptyState
        icon={hasPlayed ? "checkmark-done" : "calendar"}
        title={hasPlayed ? "All matches are played" : "No matches yet"}
        message={
          hasPlayed
            ? "See the table in Standings, or add more matches."
            : "Let every team meet every other, or add matches one by one."
        }
      >
        <Button label="Generate fixtures" icon="git-network-outline" variant="tonal" onPress={onGenerateFixtures} />
      </EmptyState>
    );

  return (
    <PagedList
      query={matchesQuery}
      subject="the matches"
      empty={empty}
      renderItem={(match, index) => (
        <View style={layoutStyles.stack}>
          {getSectionTitle(matchesQuery.data?.[index - 1]) !== getSectionTitle(match) && (
            <Row style={{ marginTop: 4 }}>
              {match.status === "live" && <LiveDot />}
              <SectionLabel title={getSectionTitle(match)!} />
            </Row>
          )}
          <OpenMatchRow match={match} onOpenMatch={onOpenMatch} />
        </View>
      )}
    />
  );
}
