import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useTheme } from "@/theme";

import { HomeRoute } from "./HomeRoute";
import {
  CheckInRoute,
  DrawResultRoute,
  DrawSetupRoute,
  GroupRoute,
  PasteCheckInRoute,
  PasteRosterRoute,
  PlayerFormRoute,
} from "./groupRoutes";
import { EditLeagueRoute, LeagueRoute, LeagueTeamsRoute, NewLeagueRoute, ScoringRoute } from "./leagueRoutes";
import type { StackParameters } from "./types";

const Stack = createNativeStackNavigator<StackParameters>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Group" component={GroupRoute} />
        <Stack.Screen name="PlayerForm" component={PlayerFormRoute} />
        <Stack.Screen name="PasteRoster" component={PasteRosterRoute} />
        <Stack.Screen name="CheckIn" component={CheckInRoute} />
        <Stack.Screen name="PasteCheckIn" component={PasteCheckInRoute} />
        <Stack.Screen name="DrawSetup" component={DrawSetupRoute} />
        <Stack.Screen name="NewDraw" component={DrawResultRoute} />
        <Stack.Screen name="SavedDraw" component={DrawResultRoute} />
        <Stack.Screen name="NewLeague" component={NewLeagueRoute} />
        <Stack.Screen name="EditLeague" component={EditLeagueRoute} />
        <Stack.Screen name="League" component={LeagueRoute} />
        <Stack.Screen name="LeagueTeams" component={LeagueTeamsRoute} />
        <Stack.Screen name="Scoring" component={ScoringRoute} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
