import type { ReactElement } from "react";

import { Button, Card, Divider, IconTile, InlineFallback, ListRow, Section, Text } from "@/components/ui";
import { formatShortDate } from "@/lib/dates";
import { useSettings } from "@/settings";

import { useBackupStatus, useExportBackup } from "../hooks";
import type { BackupStatus } from "../types";
import { useDataReplacement } from "../useDataReplacement";

function BackupActions({ status }: { status: BackupStatus }): ReactElement {
  const lastBackupAt = useSettings().data?.lastBackupAt;
  const exportBackup = useExportBackup();
  const { startImport, startUndo, startErase } = useDataReplacement(status);
  const { snapshot } = status;
  return (
    <>
      <Section title="Backup">
        <Card>
          <ListRow
            title="Export backup"
            caption={lastBackupAt ? `Last export ${formatShortDate(lastBackupAt)}` : "No export yet"}
            leading={<IconTile icon="share-outline" />}
            onPress={exportBackup}
          />
          <Divider />
          <ListRow
            title="Import backup"
            caption="Preview first, then replace"
            leading={<IconTile icon="download-outline" />}
            onPress={startImport}
          />
          {snapshot && (
            <>
              <Divider />
              <ListRow
                title="Undo import"
                caption={`Back to the data of ${formatShortDate(snapshot.createdAt)}`}
                leading={<IconTile icon="arrow-undo-outline" />}
                onPress={() => startUndo(snapshot)}
              />
            </>
          )}
        </Card>
        <Text variant="caption" color="textSecondary">
          The backup file contains your players’ ratings and notes. Keep it out of the group chat.
        </Text>
      </Section>
      <Section title="Data">
        <Button label="Erase all data" icon="trash-outline" variant="destructive" onPress={startErase} />
      </Section>
    </>
  );
}

export function BackupSections(): ReactElement {
  const statusQuery = useBackupStatus();
  if (statusQuery.data) return <BackupActions status={statusQuery.data} />;
  return (
    <Section title="Backup">
      <InlineFallback query={statusQuery} subject="your data" />
    </Section>
  );
}
