import type { ReactElement } from "react";

import { CheckInScreen, useCheckInPlayers } from "@/attendance";
import { useGoBack } from "@/components/ui";
import { DrawSetupScreen, NewDrawScreen, SavedDrawScreen, useDescribeTeams, type Draw } from "@/draws";
import { GroupScreen } from "@/groups";
import { useCreateGameNight } from "@/leagues";
import { formatShortDate } from "@/lib/dates";
import { PasteListScreen, PlayerFormScreen, useCreatePlayers } from "@/players";

import type { RouteProps } from "./types";

// Quick taps on two rows change the parameters of one route. Screens that copy them into state take a key.

export function GroupRoute({ route, navigation }: RouteProps<"Group">): ReactElement {
  return (
    <GroupScreen
      groupId={route.params.groupId}
      onOpenPlayerForm={(form) => navigation.navigate("PlayerForm", form)}
      onPasteList={(group) => navigation.navigate("PasteRoster", group)}
      onOpenCheckIn={(checkIn) => navigation.navigate("CheckIn", checkIn)}
      onOpenDraw={(draw) => navigation.navigate("SavedDraw", draw)}
    />
  );
}

export function PlayerFormRoute({ route }: RouteProps<"PlayerForm">): ReactElement {
  return <PlayerFormScreen key={route.params.playerId} {...route.params} />;
}

export function PasteRosterRoute({ route }: RouteProps<"PasteRoster">): ReactElement {
  const { groupId, groupName } = route.params;
  const createPlayers = useCreatePlayers();
  return (
    <PasteListScreen
      groupId={groupId}
      subtitle={groupName}
      purpose="roster"
      onConfirm={({ newPlayers }) => createPlayers(groupId, newPlayers)}
    />
  );
}

export function CheckInRoute({ route, navigation }: RouteProps<"CheckIn">): ReactElement {
  const { leadsToDraw, ...checkIn } = route.params;
  const { groupId, owner, ownerName } = checkIn;
  const describeTeams = useDescribeTeams(groupId);
  const goBack = useGoBack();
  return (
    <CheckInScreen
      {...checkIn}
      describeTeams={leadsToDraw ? describeTeams : undefined}
      onConfirm={(date) =>
        leadsToDraw ? navigation.navigate("DrawSetup", { groupId, groupName: ownerName, date }) : goBack()
      }
      onPasteList={(date) => navigation.navigate("PasteCheckIn", { groupId, ownerName, sessionKey: { owner, date } })}
    />
  );
}

export function PasteCheckInRoute({ route }: RouteProps<"PasteCheckIn">): ReactElement {
  const { groupId, ownerName, sessionKey } = route.params;
  const checkInPlayers = useCheckInPlayers();
  return (
    <PasteListScreen
      groupId={groupId}
      subtitle={`${ownerName} · ${formatShortDate(sessionKey.date)}`}
      purpose="checkIn"
      onConfirm={(selection) => checkInPlayers(sessionKey, groupId, selection)}
    />
  );
}

export function DrawSetupRoute({ route, navigation }: RouteProps<"DrawSetup">): ReactElement {
  const { groupName } = route.params;
  return (
    <DrawSetupScreen {...route.params} onDraw={(request) => navigation.navigate("NewDraw", { groupName, request })} />
  );
}

export function DrawResultRoute({ route, navigation }: RouteProps<"NewDraw" | "SavedDraw">): ReactElement {
  const { params } = route;
  const createGameNight = useCreateGameNight();

  async function playTeams(draw: Draw): Promise<void> {
    const result = await createGameNight(draw, params.groupName);
    if (result.isSaved) navigation.navigate("League", { leagueId: result.value });
  }

  return "request" in params ? (
    <NewDrawScreen {...params} onPlayTeams={playTeams} />
  ) : (
    <SavedDrawScreen key={params.drawId} {...params} onPlayTeams={playTeams} />
  );
}
