import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CheckInTarget, SessionKey } from "@/attendance";
import type { DrawRequest } from "@/draws";
import type { CalendarDate } from "@/lib/dates";

export type StackParameters = {
  Home: undefined;
  Group: { groupId: string };
  PlayerForm: { groupId: string; groupName: string; playerId?: string };
  PasteRoster: { groupId: string; groupName: string };
  CheckIn: CheckInTarget & { initialDate?: CalendarDate; leadsToDraw?: boolean };
  PasteCheckIn: { groupId: string; ownerName: string; sessionKey: SessionKey };
  DrawSetup: { groupId: string; groupName: string; date: CalendarDate };
  NewDraw: { groupName: string; request: DrawRequest };
  SavedDraw: { groupName: string; drawId: string };
  NewLeague: undefined;
  EditLeague: { leagueId: string };
  League: { leagueId: string };
  LeagueTeams: { leagueId: string };
  Scoring: { matchId: string };
};

export type RouteProps<Name extends keyof StackParameters> = NativeStackScreenProps<StackParameters, Name>;
