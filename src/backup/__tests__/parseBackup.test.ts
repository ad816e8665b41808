import { readFileSync } from "node:fs";

import { createTestDatabase, readTables } from "@/__tests__/support/database";
import { SCHEMA_VERSION } from "@/database/migrations";

import { parseBackup, readBackupFile } from "../parseBackup";
import { importBackup } from "../repository";
import { MAX_BACKUP_BYTES } from "../types";

const VERSION_1_TEXT = readFileSync(`${__dirname}/fixtures/version1.json`, "utf8");

function editBackup(edit) {
  const backup = JSON.parse(VERSION_1_TEXT);
  edit(backup.tables, backup);
  return JSON.stringify(backup);
}

function getRefusal(text) {
  try {
    parseBackup(text);
  } catch (error) {
    return error;
  }
  throw new Error("parseBackup accepted the text");
}

async function importText(text) {
  const { database } = await createTestDatabase();
  await database.write((sql) => importBackup(sql, parseBackup(text)), "bulk");
  return readTables(database);
}

function reverseOrder(_key, value) {
  if (Array.isArray(value)) return [...value].reverse();
  return value && typeof value === "object" ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test("the version 1 backup imports to the same data as the version 1 database", async () => {
  const { database } = await createTestDatabase(
    readFileSync(`${__dirname}/../../database/__tests__/fixtures/version1.db`),
  );

  expect(await importText(VERSION_1_TEXT)).toEqual(await readTables(database));
});

test.each([
  ["a byte order mark", `\ufeff${VERSION_1_TEXT}`],
  ["indentation and CRLF", JSON.stringify(JSON.parse(VERSION_1_TEXT), null, 2).replaceAll("\n", "\r\n")],
  [
    "escaped non-ASCII text",
    VERSION_1_TEXT.replace(/[^\0-\x7f]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`),
  ],
  ["reordered keys and rows", JSON.stringify(JSON.parse(VERSION_1_TEXT, reverseOrder))],
])("a backup with %s imports to the same data", async (_title, text) => {
  expect(await importText(text)).toEqual(await importText(VERSION_1_TEXT));
});

test.each([
  ["The file is empty", "\ufeff \n"],
  ["The backup is cut short", VERSION_1_TEXT.slice(0, -20)],
  ["Not an Evenside backup", "Ana, Ben, Carla"],
  ["Not an Evenside backup", '{"schemaVersion":1}'],
  ["Not an Evenside backup", "null"],
  ["Backup made by a newer version", `{"format":"evenside-backup","schemaVersion":${SCHEMA_VERSION + 1}}`],
])("refusal %#: %s", (title, text) => {
  expect(getRefusal(text).title).toBe(title);
});

test("a file over 100 MB is refused before it is read", async () => {
  const readText = jest.fn();

  await expect(readBackupFile({ byteCount: MAX_BACKUP_BYTES + 1, readText })).rejects.toMatchObject({
    title: "The file is over 100 MB",
  });
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  [/^Player 2 \(.+\) has an invalid “skill”/, ({ players }) => (players[1].skill = 6)],
  [/^Player 1 \(.+\) has an invalid “name”/, ({ players }) => (players[0].name = "Ana\0")],
  [/^Player 1 is unreadable/, ({ players }) => (players[0] = null)],
  [/^Player 2 \(.+\) repeats the id/, ({ players }) => (players[1].id = players[0].id)],
  [/^Player 1 \(.+\) belongs to a missing group/, ({ players }) => (players[0].groupId = "missing")],
  [
    /^Session 1 \(2027-02-30\) has an invalid “date”/,
    ({ attendanceSessions }) => (attendanceSessions[0].date = "2027-02-30"),
  ],
  [
    /is a second session on the same date/,
    ({ attendanceSessions }) => attendanceSessions.push({ ...attendanceSessions[0], id: "copy" }),
  ],
  [/^Session 1 .+ missing group or league/, ({ attendanceSessions }) => (attendanceSessions[0].ownerId = "missing")],
  [
    /^Attendance entry 1 names a missing player/,
    ({ attendanceEntries }) => (attendanceEntries[0].playerId = "missing"),
  ],
  [/^Draw 1 .+ wrong number of teams/, ({ draws }) => (draws[0].teamCount = 4)],
  [/^Drawn team 1 .+ invalid “color”/, ({ drawTeams }) => (drawTeams[0].color = "#123456")],
  [/shares a court slot/, ({ drawTeamPlayers }) => drawTeamPlayers.forEach((row) => (row.courtSlot = 1))],
  [/^Reserve \d+ is in the same draw twice/, ({ drawReserves }) => drawReserves.push(...drawReserves)],
  [/has the name of another team/, ({ leagueTeams }) => (leagueTeams[1].name = leagueTeams[0].name)],
  [/^Match 1 .+ isn’t between two teams/, ({ matches }) => (matches[0].awayTeamId = matches[0].homeTeamId)],
  [/^Match \d+ .+ doesn’t fit its scores/, ({ setScores }) => (setScores[0].home += 1)],
  [/^The “draws” table is missing/, (tables) => delete tables.draws],
  [/^The settings are missing/, ({ settings }) => settings.pop()],
])("a broken record is named: %s", (expectedMessage, edit) => {
  expect(getRefusal(editBackup(edit)).userMessage).toMatch(expectedMessage);
});
