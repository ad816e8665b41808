import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme";

import { useLayout } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const Tab = createBottomTabNavigator();

function UnderlineTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  return (
    <View style={[styles.bar, { borderColor: colors.outline }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" style={[styles.tabs, { paddingHorizontal: gutter }]}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={route.name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name)}
                style={[styles.tab, { borderColor: isSelected ? colors.accent : "transparent" }]}
              >
                <Text variant="label" color={isSelected ? "accent" : "textSecondary"}>
                  {route.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

/** `tabs` maps each title to its content. A tab mounts when it is first opened. */
export function UnderlineTabs({ tabs }: { tabs: Record<string, ReactElement> }): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={(props) => <UnderlineTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
    >
      {Object.entries(tabs).map(([title, content]) => (
        <Tab.Screen key={title} name={title}>
          {() => content}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexDirection: "row", gap: 20 },
  tab: { alignItems: "center", justifyContent: "center", borderBottomWidth: 2 },
});
