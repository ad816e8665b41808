import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, IconButton, IconTile, layoutStyles, ListRow, Row, useToday } from "@/components/ui";
import { formatShortDate, getTimestamp } from "@/lib/dates";
import { useSettings, useUpdateSettings } from "@/settings";

import { useExportBackup, useOldestCreatedAt } from "../hooks";
import { isReminderDue } from "../reminder";

export function BackupReminder(): ReactElement | null {
  const settings = useSettings().data;
  const oldestCreatedAt = useOldestCreatedAt().data ?? null;
  const updateSettings = useUpdateSettings();
  const exportBackup = useExportBackup();
  const today = useToday();
  if (!settings || !isReminderDue(settings, oldestCreatedAt, today)) return null;

  return (
    <Card>
      <Row gap={0} style={{ paddingRight: 6 }}>
        <View style={layoutStyles.fill}>
          <ListRow
            title="Export a backup"
            caption={
              settings.lastBackupAt
                ? `The last one was on ${formatShortDate(settings.lastBackupAt)}`
                : "This phone holds the only copy"
            }
            leading={<IconTile icon="shield-checkmark" tone="accent" />}
            trailing={null}
            onPress={exportBackup}
          />
        </View>
        <IconButton
          icon="close"
          label="Dismiss reminder"
          isPlain
          onPress={() => updateSettings({ reminderDismissedAt: getTimestamp() })}
        />
      </Row>
    </Card>
  );
}
