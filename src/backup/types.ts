import type { Tables } from "@/database/rowSchemas";

export const BACKUP_FORMAT = "evenside-backup";

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

/** A validated backup at the current schema version. */
export type Backup = { exportedAt: string; tables: Tables };

export const COUNTED_TABLES = ["groups", "players", "attendanceSessions", "draws", "leagues", "matches"] as const;

export type DataCounts = Record<(typeof COUNTED_TABLES)[number], number>;

/** The data that the last import replaced. */
export type SnapshotSummary = { createdAt: string; counts: DataCounts };

export type BackupStatus = { counts: DataCounts; snapshot: SnapshotSummary | null };
