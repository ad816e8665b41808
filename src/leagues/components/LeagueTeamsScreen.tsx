import type { ReactElement } from "react";

import {
  Button,
  CardSegment,
  DetailScreen,
  EmptyState,
  List,
  ListRow,
  PendingScreen,
  TeamDot,
  useOverlay,
} from "@/components/ui";
import { formatCount } from "@/lib/text";
import { getTeamColor } from "@/theme";

import { useLeague } from "../hooks";
import type { LeagueTeam } from "../types";
import { TeamSheet } from "./TeamSheet";

export function LeagueTeamsScreen({ leagueId }: { leagueId: string }): ReactElement {
  const leagueQuery = useLeague(leagueId);
  const showOverlay = useOverlay();
  if (!leagueQuery.data) return <PendingScreen title="Teams" query={leagueQuery} subject="the teams" />;
  const { name, teams } = leagueQuery.data;

  function showTeamSheet(team?: LeagueTeam): Promise<void> {
    return showOverlay((close) => <TeamSheet leagueId={leagueId} team={team} onClose={() => close()} />);
  }

  return (
    <DetailScreen
      title="Teams"
      subtitle={name}
      footer={<Button label="Add team" icon="add" onPress={() => showTeamSheet()} />}
    >
      <List
        arrangement="segments"
        items={teams}
        empty={
          <EmptyState icon="shirt" title="No teams yet" message="Add at least two, each with a name and a color." />
        }
        renderItem={(team, index) => (
          <CardSegment isFirst={index === 0} isLast={index === teams.length - 1}>
            <ListRow
              title={team.name}
              caption={`${getTeamColor(team.color).name} · ${formatCount(team.matchCount, "match", "matches")}`}
              leading={<TeamDot hex={team.color} size={32} />}
              onPress={() => showTeamSheet(team)}
            />
          </CardSegment>
        )}
      />
    </DetailScreen>
  );
}
