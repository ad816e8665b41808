import type { UseQueryResult } from "@tanstack/react-query";

import { useDialogs } from "@/components/ui";
import { useReportFailure } from "@/crash-reports";
import { useDatabaseQuery, useDatabaseWrite, type Write } from "@/database";
import { getTimestamp, toCalendarDate } from "@/lib/dates";
import { useServices } from "@/services";
import { useUpdateSettings } from "@/settings";

import { BackupError } from "./BackupError";
import {
  eraseAllData,
  getBackupStatus,
  getOldestCreatedAt,
  importBackup,
  serializeBackup,
  undoImport,
} from "./repository";
import type { Backup, BackupStatus } from "./types";

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDatabaseQuery(["backupStatus"], getBackupStatus);
}

export function useOldestCreatedAt(): UseQueryResult<string | null> {
  return useDatabaseQuery(["oldestCreatedAt"], getOldestCreatedAt);
}

export function useImportBackup(): Write<[Backup]> {
  return useDatabaseWrite(importBackup, "Couldn’t import the backup. Your data is unchanged.", "bulk");
}

export function useUndoImport(): Write<[]> {
  return useDatabaseWrite(undoImport, "Couldn’t undo the import. Your data is unchanged.", "bulk");
}

export function useEraseAllData(): Write<[]> {
  return useDatabaseWrite(eraseAllData, "Couldn’t erase the data. Nothing was changed.", "bulk");
}

/** Returns a function that explains a refusal, or reports any other error and shows `fallbackMessage`. */
export function useShowBackupError(): (error: unknown, fallbackMessage: string) => Promise<void> {
  const { showMessage } = useDialogs();
  const reportFailure = useReportFailure();
  return async (error, fallbackMessage) => {
    if (error instanceof BackupError) {
      return showMessage({ title: error.title, message: `${error.userMessage} Nothing was changed.` });
    }
    reportFailure(fallbackMessage, error);
  };
}

export function useExportBackup(): () => Promise<void> {
  const { database, files } = useServices();
  const { runWithProgress } = useDialogs();
  const updateSettings = useUpdateSettings();
  const showBackupError = useShowBackupError();

  async function exportBackup(): Promise<void> {
    const exportedAt = getTimestamp();
    const content = await runWithProgress("Preparing the backup…", () =>
      database.read((sql) => serializeBackup(sql, exportedAt)),
    );
    await files.shareFile({
      name: `evenside-backup-${toCalendarDate(exportedAt)}.json`,
      mimeType: "application/json",
      content,
    });
    await updateSettings({ lastBackupAt: exportedAt });
  }

  return () =>
    exportBackup().catch((error: unknown) => showBackupError(error, "Couldn’t export the backup. Try again."));
}
