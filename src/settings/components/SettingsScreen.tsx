import type { ReactElement, ReactNode } from "react";

import { QueryFallback, RootScreen, ScrollContent, Section, SegmentedControl, Text } from "@/components/ui";
import { APP_VERSION } from "@/lib/appVersion";

import { useSettings, useUpdateSettings } from "../hooks";

const THEME_SEGMENTS = [
  { value: "light", label: "Light", icon: "sunny" },
  { value: "dark", label: "Dark", icon: "moon" },
  { value: "system", label: "System", icon: "phone-portrait-outline" },
] as const;

/** `children` are the sections that other features contribute. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactElement {
  const settingsQuery = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RootScreen title="Settings" tagline="Your players and scores stay on this phone.">
      {settingsQuery.data ? (
        <ScrollContent>
          <Section title="Theme">
            <SegmentedControl
              label="Theme"
              segments={THEME_SEGMENTS}
              value={settingsQuery.data.theme}
              onChange={(theme) => void updateSettings({ theme })}
            />
          </Section>
          {children}
          <Text variant="caption" color="textSecondary" isCentered>
            Evenside {APP_VERSION}
          </Text>
        </ScrollContent>
      ) : (
        <QueryFallback query={settingsQuery} subject="your settings" />
      )}
    </RootScreen>
  );
}
