import compact from "lodash/compact";
import type { ReactElement } from "react";

import { AttendanceTab, type CheckInTarget } from "@/attendance";
import {
  Button,
  DetailScreen,
  PendingScreen,
  UnderlineTabs,
  useActionSheet,
  useGoBack,
  useOverlay,
} from "@/components/ui";
import type { CalendarDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { MatchFormSheet, useCreateMatches, type Fixture } from "@/matches";

import { useDeleteLeague, useLeague, useReadFixtures } from "../hooks";
import type { League } from "../types";
import { FixturesSheet } from "./FixturesSheet";
import { LinkGroupPrompt } from "./LinkGroupPrompt";
import { MatchHistoryTab } from "./MatchHistoryTab";
import { MatchesTab } from "./MatchesTab";
import { StandingsTab } from "./StandingsTab";

type Props = {
  leagueId: string;
  onEditLeague(): void;
  onOpenTeams(): void;
  onOpenMatch(matchId: string): void;
  onOpenCheckIn(checkIn: CheckInTarget & { initialDate?: CalendarDate }): void;
};

function LeagueDetail({
  league,
  onEditLeague,
  onOpenTeams,
  onOpenMatch,
  onOpenCheckIn,
}: Props & { league: League }): ReactElement {
  const createMatches = useCreateMatches();
  const deleteLeague = useDeleteLeague();
  const readFixtures = useReadFixtures();
  const showActionSheet = useActionSheet();
  const showOverlay = useOverlay();
  const goBack = useGoBack();

  const { id, name, season, teams, groupId } = league;
  const owner = { type: "league", id } as const;
  const canPlay = teams.length >= 2;

  async function createMatch(fixture: Fixture, startsScoring: boolean): Promise<{ isSaved: boolean }> {
    const result = await createMatches(id, [fixture]);
    if (result.isSaved && startsScoring) onOpenMatch(result.value[0]!);
    return result;
  }

  function showMatchSheet(): Promise<void> {
    return showOverlay((close) => <MatchFormSheet teams={teams} onSave={createMatch} onClose={() => close()} />);
  }

  async function showFixturesSheet(): Promise<void> {
    const fixtures = await readFixtures(id);
    if (fixtures)
      await showOverlay((close) => (
        <FixturesSheet league={league} existingFixtures={fixtures} onClose={() => close()} />
      ));
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteLeague(league)) goBack();
  }

  function showMenu(): Promise<void> {
    return showActionSheet({
      title: name,
      actions: [
        { icon: "shirt", label: "Teams", caption: "Add, rename and recolor", onPress: onOpenTeams },
        canPlay && { icon: "git-network", label: "Generate fixtures", onPress: showFixturesSheet },
        { icon: "pencil", label: "Edit league", caption: "Name, rules and group", onPress: onEditLeague },
        { icon: "trash", label: "Delete league", isDestructive: true, onPress: deleteAndClose },
      ],
    });
  }

  return (
    <DetailScreen
      title={name}
      subtitle={compact([season, formatCount(teams.length, "team")]).join(" · ")}
      action={{ icon: "ellipsis-horizontal", label: "More actions", onPress: showMenu }}
      footer={
        <Button
          label={canPlay ? "New match" : "Add teams"}
          icon="add"
          onPress={canPlay ? showMatchSheet : onOpenTeams}
        />
      }
    >
      <UnderlineTabs
        tabs={{
          Matches: <MatchesTab league={league} onOpenMatch={onOpenMatch} onGenerateFixtures={showFixturesSheet} />,
          Standings: <StandingsTab league={league} />,
          Attendance: (
            <AttendanceTab
              owner={owner}
              groupId={groupId}
              linkPrompt={<LinkGroupPrompt league={league} />}
              onOpenCheckIn={(initialDate) =>
                groupId && onOpenCheckIn({ owner, ownerName: name, groupId, initialDate })
              }
            />
          ),
          History: <MatchHistoryTab leagueId={id} onOpenMatch={onOpenMatch} />,
        }}
      />
    </DetailScreen>
  );
}

export function LeagueScreen(props: Props): ReactElement {
  const leagueQuery = useLeague(props.leagueId);
  if (!leagueQuery.data) return <PendingScreen title="League" query={leagueQuery} subject="the league" />;
  return <LeagueDetail {...props} league={leagueQuery.data} />;
}
