import type { ReactElement } from "react";

import { EditLeagueScreen, LeagueScreen, LeagueTeamsScreen, NewLeagueScreen } from "@/leagues";
import { ScoringScreen } from "@/matches";

import type { RouteProps } from "./types";

export function NewLeagueRoute({ navigation }: RouteProps<"NewLeague">): ReactElement {
  return <NewLeagueScreen onCreated={(leagueId) => navigation.replace("League", { leagueId })} />;
}

export function EditLeagueRoute({ route }: RouteProps<"EditLeague">): ReactElement {
  return <EditLeagueScreen {...route.params} />;
}

export function LeagueRoute({ route, navigation }: RouteProps<"League">): ReactElement {
  const { leagueId } = route.params;
  return (
    <LeagueScreen
      leagueId={leagueId}
      onEditLeague={() => navigation.navigate("EditLeague", { leagueId })}
      onOpenTeams={() => navigation.navigate("LeagueTeams", { leagueId })}
      onOpenMatch={(matchId) => navigation.navigate("Scoring", { matchId })}
      onOpenCheckIn={(checkIn) => navigation.navigate("CheckIn", checkIn)}
    />
  );
}

export function LeagueTeamsRoute({ route }: RouteProps<"LeagueTeams">): ReactElement {
  return <LeagueTeamsScreen {...route.params} />;
}

export function ScoringRoute({ route }: RouteProps<"Scoring">): ReactElement {
  // Two quick taps on different matches change the parameters of one route; the key gives each its own store.
  return <ScoringScreen key={route.params.matchId} {...route.params} />;
}
