import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { BackupReminder, BackupSections } from "@/backup";
import { GroupsScreen } from "@/groups";
import { LeaguesScreen } from "@/leagues";
import { LiveMatchBanners } from "@/matches";
import { SettingsScreen } from "@/settings";

import { HomeTabBar, type TAB_ICONS } from "./HomeTabBar";
import type { RouteProps } from "./types";

const Tab = createBottomTabNavigator<Record<keyof typeof TAB_ICONS, undefined>>();

export function HomeRoute({ navigation }: RouteProps<"Home">): ReactElement {
  const banners = (
    <>
      <LiveMatchBanners onOpenMatch={(matchId) => navigation.navigate("Scoring", { matchId })} />
      <BackupReminder />
    </>
  );
  return (
    <Tab.Navigator tabBar={(props) => <HomeTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Groups">
        {() => <GroupsScreen banners={banners} onOpenGroup={(groupId) => navigation.navigate("Group", { groupId })} />}
      </Tab.Screen>
      <Tab.Screen name="Leagues">
        {() => (
          <LeaguesScreen
            onOpenLeague={(leagueId) => navigation.navigate("League", { leagueId })}
            onCreateLeague={() => navigation.navigate("NewLeague")}
          />
        )}
      </Tab.Screen>
      <Tab.Screen name="Settings">
        {() => (
          <SettingsScreen>
            <BackupSections />
          </SettingsScreen>
        )}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
