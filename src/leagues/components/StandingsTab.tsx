import compact from "lodash/compact";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, EmptyState, layoutStyles, QueryFallback, ScrollContent, Section } from "@/components/ui";
import { formatLongDate, getToday } from "@/lib/dates";
import { ResultCard } from "@/matches";
import { IMAGE_WIDTH, ImageFrame, useImageSharing } from "@/sharing";

import { useResults } from "../hooks";
import { computeStandings } from "../standings";
import type { League } from "../types";
import { StandingsTable } from "./StandingsTable";

export function StandingsTab({ league }: { league: League }): ReactElement {
  const resultsQuery = useResults(league.id);
  const { shareImage } = useImageSharing();
  if (!resultsQuery.data) return <QueryFallback query={resultsQuery} subject="the table" />;

  const { results, latestMatch } = resultsQuery.data;
  const { teams, rankingRule, name, season } = league;
  if (teams.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="podium" title="No table yet" message="Add the teams. The table fills in as matches finish." />
      </ScrollContent>
    );
  }

  const table = <StandingsTable rows={computeStandings({ teams, matches: results, rankingRule })} teams={teams} />;

  function shareTable(): Promise<void> {
    return shareImage({
      fileName: `evenside-table-${getToday()}`,
      width: IMAGE_WIDTH,
      content: (
        <ImageFrame title={name} subtitle={compact([season, formatLongDate(getToday())]).join(" · ")}>
          {table}
        </ImageFrame>
      ),
    });
  }

  return (
    <ScrollContent>
      <View style={layoutStyles.stack}>
        {table}
        <Button label="Share table" icon="share-outline" variant="outlined" size="compact" onPress={shareTable} />
      </View>
      {latestMatch && (
        <Section title="Latest result">
          <ResultCard match={latestMatch} />
        </Section>
      )}
    </ScrollContent>
  );
}
