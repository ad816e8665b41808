import type { Migration } from "./types";

const SKILL = "skill INTEGER NOT NULL CHECK (skill BETWEEN 1 AND 5)";
// In a CHECK, SQLite rebuilds a long IN list for every row, which slows an import into the draw tables.
const POSITION = `position TEXT CHECK (
  position = 'setter' OR position = 'opposite' OR position = 'outside' OR position = 'middle' OR position = 'libero')`;
const IS_WOMAN = "isWoman INTEGER NOT NULL CHECK (isWoman IN (0, 1))";
const DATE = "date TEXT NOT NULL CHECK (date IS date(date))";
const COLOR = "color TEXT NOT NULL CHECK (length(color) = 7)";
const OPTIONAL_PLAYER_ID = "playerId TEXT REFERENCES players ON DELETE SET NULL";
const DRAW_SETTINGS = `
  teamCount INTEGER NOT NULL CHECK (teamCount BETWEEN 2 AND 4),
  perTeam INTEGER NOT NULL CHECK (perTeam BETWEEN 2 AND 9),
  balanceSkill INTEGER NOT NULL CHECK (balanceSkill IN (0, 1)),
  balanceWomen INTEGER NOT NULL CHECK (balanceWomen IN (0, 1)),
  balancePosition INTEGER NOT NULL CHECK (balancePosition IN (0, 1))`;
const MATCH_FORMAT = `
  bestOf INTEGER NOT NULL CHECK (bestOf IN (1, 3, 5)),
  setTarget INTEGER NOT NULL CHECK (setTarget IN (15, 21, 25))`;

/** Released and frozen: schema changes go in a new migration. */
export const version1: Migration = {
  migrateBackup: (tables) => tables,
  script: `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  schemaVersion INTEGER NOT NULL,
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('light', 'dark', 'system')),
  lastBackupAt TEXT,
  reminderDismissedAt TEXT
) STRICT;
INSERT INTO settings (id, schemaVersion) VALUES (1, 1);

CREATE TABLE groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE players (
  id TEXT PRIMARY KEY,
  groupId TEXT NOT NULL REFERENCES groups ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  ${SKILL},
  ${POSITION},
  ${IS_WOMAN},
  note TEXT CHECK (length(note) <= 200),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX playersByGroup ON players (groupId);

CREATE TABLE attendanceSessions (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL CHECK (ownerType IN ('group', 'league')),
  ownerId TEXT NOT NULL,
  ${DATE},
  UNIQUE (ownerType, ownerId, date)
) STRICT;

CREATE TABLE attendanceEntries (
  sessionId TEXT NOT NULL REFERENCES attendanceSessions ON DELETE CASCADE,
  ${OPTIONAL_PLAYER_ID},
  UNIQUE (sessionId, playerId)
) STRICT;
CREATE INDEX attendanceEntriesByPlayer ON attendanceEntries (playerId);

CREATE TABLE drawSettings (
  groupId TEXT PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
  ${DRAW_SETTINGS},
  teamColors TEXT NOT NULL CHECK (length(teamColors) = 31)
) STRICT;

CREATE TABLE draws (
  id TEXT PRIMARY KEY,
  groupId TEXT NOT NULL REFERENCES groups ON DELETE CASCADE,
  sessionId TEXT REFERENCES attendanceSessions ON DELETE SET NULL,
  ${DATE},
  createdAt TEXT NOT NULL,
  ${DRAW_SETTINGS},
  seed INTEGER NOT NULL
) STRICT;
CREATE INDEX drawsByGroup ON draws (groupId, date, createdAt, id);
CREATE INDEX drawsBySession ON draws (sessionId);

CREATE TABLE drawTeams (
  id TEXT PRIMARY KEY,
  drawId TEXT NOT NULL REFERENCES draws ON DELETE CASCADE,
  teamIndex INTEGER NOT NULL CHECK (teamIndex BETWEEN 0 AND 3),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  ${COLOR},
  avgSkill REAL NOT NULL CHECK (avgSkill BETWEEN 0 AND 5),
  UNIQUE (drawId, teamIndex)
) STRICT;

CREATE TABLE drawTeamPlayers (
  teamId TEXT NOT NULL REFERENCES drawTeams ON DELETE CASCADE,
  ${OPTIONAL_PLAYER_ID},
  courtSlot INTEGER CHECK (courtSlot BETWEEN 1 AND 6),
  ${SKILL},
  ${POSITION},
  ${IS_WOMAN},
  UNIQUE (teamId, courtSlot)
) STRICT;
CREATE INDEX drawTeamPlayersByPlayer ON drawTeamPlayers (playerId);

CREATE TABLE drawReserves (
  drawId TEXT NOT NULL REFERENCES draws ON DELETE CASCADE,
  ${OPTIONAL_PLAYER_ID},
  ${SKILL},
  ${POSITION},
  ${IS_WOMAN},
  UNIQUE (drawId, playerId)
) STRICT;
CREATE INDEX drawReservesByPlayer ON drawReserves (playerId);

CREATE TABLE leagues (
  id TEXT PRIMARY KEY,
  groupId TEXT REFERENCES groups ON DELETE SET NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  season TEXT NOT NULL CHECK (length(season) <= 20),
  ${MATCH_FORMAT},
  rankingRule TEXT NOT NULL CHECK (rankingRule IN ('points', 'pointsThenWins', 'wins')),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX leaguesByGroup ON leagues (groupId);

CREATE TABLE leagueTeams (
  id TEXT PRIMARY KEY,
  leagueId TEXT NOT NULL REFERENCES leagues ON DELETE CASCADE,
  teamIndex INTEGER NOT NULL CHECK (teamIndex >= 0),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  ${COLOR},
  UNIQUE (leagueId, name)
) STRICT;

CREATE TABLE matches (
  id TEXT PRIMARY KEY,
  leagueId TEXT NOT NULL REFERENCES leagues ON DELETE CASCADE,
  homeTeamId TEXT NOT NULL REFERENCES leagueTeams,
  awayTeamId TEXT NOT NULL REFERENCES leagueTeams CHECK (awayTeamId <> homeTeamId),
  ${DATE},
  matchIndex INTEGER NOT NULL CHECK (matchIndex >= 0),
  ${MATCH_FORMAT},
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'live', 'finished')),
  winnerTeamId TEXT CHECK (winnerTeamId IN (homeTeamId, awayTeamId)),
  forfeitingTeamId TEXT CHECK (forfeitingTeamId IN (homeTeamId, awayTeamId)),
  finishedAt TEXT,
  eventLog TEXT NOT NULL,
  CHECK ((status = 'finished') = (winnerTeamId IS NOT NULL))
) STRICT;
CREATE INDEX matchesByLeague ON matches (leagueId, status, date);
CREATE INDEX matchesByHomeTeam ON matches (homeTeamId);
CREATE INDEX matchesByAwayTeam ON matches (awayTeamId);
CREATE INDEX liveMatches ON matches (date) WHERE status = 'live';

CREATE TABLE setScores (
  id TEXT PRIMARY KEY,
  matchId TEXT NOT NULL REFERENCES matches ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 5),
  home INTEGER NOT NULL CHECK (home >= 0),
  away INTEGER NOT NULL CHECK (away >= 0),
  closed INTEGER NOT NULL CHECK (closed IN (0, 1)),
  UNIQUE (matchId, number)
) STRICT;

CREATE TABLE crashReports (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  payload TEXT NOT NULL
) STRICT;

CREATE TABLE importSnapshots (
  id INTEGER PRIMARY KEY,
  createdAt TEXT NOT NULL,
  counts TEXT NOT NULL,
  backup TEXT NOT NULL
) STRICT;
`,
};
