import type { TableName } from "@/database/rowSchemas";

const REFUSALS = {
  empty: {
    title: "The file is empty",
    message: "It may not have finished downloading. Save it again, or pick another file.",
  },
  truncated: {
    title: "The backup is cut short",
    message: "The file is incomplete or damaged. Send or download it again.",
  },
  foreign: {
    title: "Not an Evenside backup",
    message: "Pick a file made with Export backup. Its name starts with “evenside-backup”.",
  },
  newer: { title: "Backup made by a newer version", message: "Update Evenside, then import the file again." },
  oversized: {
    title: "The file is over 100 MB",
    message: "That is more than an Evenside backup can be. Pick another file.",
  },
  oversizedExport: {
    title: "Too much data for one backup",
    message: "The file would be over 100 MB and couldn’t be imported. Delete old groups or leagues first.",
  },
  unreadable: {
    title: "The file couldn’t be read",
    message: "Check that it is an Evenside backup and that it is saved on this phone.",
  },
  brokenRecord: { title: "The backup has a broken record", message: "" },
};

const RECORD_NAMES: Record<TableName, string> = {
  settings: "Settings",
  groups: "Group",
  players: "Player",
  pairRules: "Pair rule",
  leagues: "League",
  attendanceSessions: "Session",
  attendanceEntries: "Attendance entry",
  drawSettings: "Draw setup",
  draws: "Draw",
  drawTeams: "Drawn team",
  drawTeamPlayers: "Drawn player",
  drawReserves: "Reserve",
  leagueTeams: "League team",
  matches: "Match",
  setScores: "Set",
};

/** An expected refusal. `userMessage` may hold a name, so these errors are shown and never reported. */
export class BackupError extends Error {
  override name = "BackupError";
  readonly reason: keyof typeof REFUSALS;
  readonly title: string;
  readonly userMessage: string;

  constructor(reason: keyof typeof REFUSALS, userMessage = REFUSALS[reason].message) {
    super(`Backup refused: reason=${reason}`);
    this.reason = reason;
    this.title = REFUSALS[reason].title;
    this.userMessage = userMessage;
  }
}

/** "Player 3 (Ana) has an invalid skill." */
export function createRecordError(tableName: TableName, rowIndex: number, row: unknown, problem: string): BackupError {
  const { name, date } = Object(row) as { name?: unknown; date?: unknown };
  const label = [name, date].find((value): value is string => typeof value === "string" && value.trim() !== "");
  return new BackupError(
    "brokenRecord",
    `${RECORD_NAMES[tableName]} ${rowIndex + 1}${label ? ` (${label.slice(0, 40)})` : ""} ${problem}.`,
  );
}
