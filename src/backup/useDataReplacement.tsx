import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import type { ComponentProps } from "react";

import { useDialogs, useOverlay, useToast } from "@/components/ui";
import { formatLongDate, formatTime } from "@/lib/dates";
import { useServices } from "@/services";

import { CountsSheet } from "./components/CountsSheet";
import { useEraseAllData, useImportBackup, useShowBackupError, useUndoImport } from "./hooks";
import { readBackupFile } from "./parseBackup";
import { COUNTED_TABLES, type BackupStatus, type SnapshotSummary } from "./types";

type DataReplacement = {
  startImport(): Promise<void>;
  startUndo(snapshot: SnapshotSummary): Promise<void>;
  startErase(): Promise<void>;
};

function formatMoment(timestamp: string): string {
  return `${formatLongDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** The three flows that replace all data. Each shows the counts and asks first. */
export function useDataReplacement({ counts, snapshot }: BackupStatus): DataReplacement {
  const { files } = useServices();
  const { runWithProgress } = useDialogs();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const showBackupError = useShowBackupError();
  const importBackup = useImportBackup();
  const undoImport = useUndoImport();
  const eraseAllData = useEraseAllData();

  function confirmCounts(
    props: Omit<ComponentProps<typeof CountsSheet>, "currentCounts" | "onClose">,
  ): Promise<boolean | undefined> {
    return showOverlay<boolean>((close) => <CountsSheet {...props} currentCounts={counts} onClose={close} />);
  }

  async function importFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const backup = await runWithProgress("Checking the backup…", () => readBackupFile(file));
    const isConfirmed = await confirmCounts({
      title: "Import this backup?",
      subtitle: `Exported ${formatMoment(backup.exportedAt)}`,
      incoming: { title: "Backup", counts: mapValues(pick(backup.tables, COUNTED_TABLES), (rows) => rows.length) },
      message:
        "It replaces everything on this phone. Undo import brings today’s data back." +
        (snapshot
          ? ` The data kept from ${formatLongDate(snapshot.createdAt)} for the last undo is replaced and lost.`
          : ""),
      confirmLabel: "Replace my data",
    });
    if (isConfirmed && (await runWithProgress("Importing…", () => importBackup(backup))).isSaved)
      showToast("Backup imported");
  }

  async function startUndo({ createdAt, counts: snapshotCounts }: SnapshotSummary): Promise<void> {
    const isConfirmed = await confirmCounts({
      title: "Undo the import?",
      subtitle: `Back to the data of ${formatMoment(createdAt)}`,
      incoming: { title: "After undo", counts: snapshotCounts },
      message: "The two trade places, so nothing is lost: undo again to come back.",
      confirmLabel: "Swap the data",
    });
    if (isConfirmed && (await runWithProgress("Restoring…", undoImport)).isSaved) showToast("Earlier data restored");
  }

  async function eraseData(): Promise<void> {
    const isConfirmed = await confirmCounts({
      title: "Erase all data?",
      message: "This can’t be undone. Export a backup first if you may want any of it again.",
      confirmLabel: "Erase everything",
    });
    if (!isConfirmed || !(await runWithProgress("Erasing…", eraseAllData)).isSaved) return;
    await files.clearCache();
    showToast("All data erased");
  }

  return {
    startImport: () =>
      importFile().catch((error: unknown) => showBackupError(error, "Couldn’t open the file. Try again.")),
    startUndo,
    startErase: () =>
      eraseData().catch((error: unknown) => showBackupError(error, "Some shared files remain. Erase again.")),
  };
}
