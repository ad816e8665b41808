import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, StripedBackground, Text, Touchable, useLayout } from "@/components/ui";

export const TAB_ICONS = { Groups: "people", Leagues: "trophy", Settings: "settings" } as const;

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { gutter } = useLayout();
  return (
    <View style={{ paddingHorizontal: gutter, paddingBottom: insets.bottom }}>
      <StripedBackground />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof typeof TAB_ICONS];
          const color = isSelected ? "brandAccent" : "onHeaderSecondary";
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="tag" color={color} maxFontSizeMultiplier={1.5}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10, paddingBottom: 8 },
});
