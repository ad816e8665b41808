import * as fc from "fast-check";

import { buildPlayers, insertGroup } from "@/__tests__/support/builders";
import { createTestDatabase, readTables } from "@/__tests__/support/database";
import { enqueueReport } from "@/crash-reports/repository";
import { SCHEMA_VERSION } from "@/database/migrations";
import { createRandom } from "@/draws/engine/random";
import { POSITIONS, THEME_PREFERENCES } from "@/lib/domain";
import { getNameError, getNoteError } from "@/players/playerInput";
import { deletePlayer, getRoster, savePlayer } from "@/players/repository";
import { updateSettings } from "@/settings/repository";

import { generateGroup, generateLeague } from "../../../dev/sample-data/generateHistory";
import { parseBackup } from "../parseBackup";
import { isReminderDue } from "../reminder";
import { eraseAllData, importBackup, serializeBackup, undoImport } from "../repository";

const EXPORTED_AT = "2027-01-12T19:00:00.000Z";

const textUnit = fc.oneof(
  fc.constantFrom("é", "ñ", "🏐", "🙋🏽‍♀️", '"', "'", "\\", "محمد", "שרה", "李", " ", "null"),
  fc.string({ unit: "binary", maxLength: 1 }),
);
const nameArbitrary = fc
  .string({ unit: textUnit, minLength: 1, maxLength: 5 })
  .filter((name) => getNameError(name) === null);
const playerArbitrary = fc.record({
  name: nameArbitrary,
  note: fc.string({ unit: textUnit }).filter((note) => getNoteError(note) === null),
  skill: fc.integer({ min: 1, max: 5 }),
  position: fc.constantFrom(null, ...POSITIONS),
  isWoman: fc.boolean(),
});
const clubArbitrary = fc.record({
  name: nameArbitrary,
  players: fc.array(playerArbitrary, { minLength: 8, maxLength: 12 }),
  sessionCount: fc.nat(3),
  finishedCount: fc.nat(4),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  seed: fc.nat(),
});

async function generateClub(sql, { name, players, sessionCount, finishedCount, theme, seed }) {
  const random = createRandom(seed);
  const groupId = await generateGroup(
    sql,
    { name, players, sessionCount, intervalDays: 7, minTurnout: 6, teamCount: 2, perTeam: 3 },
    random,
  );
  const teamNames = [1, 2, 3].map((number) => `${number} ${name}`);
  await generateLeague(sql, { name, season: "", groupId, teamNames, finishedCount, hasLiveMatch: true }, random);
  const [first, second, third] = (await getRoster(sql, groupId)).players;
  await savePlayer(sql, {
    groupId,
    playerId: first.id,
    input: first,
    rules: [{ partnerId: second.id, type: "apart" }],
  });
  await deletePlayer(sql, third.id);
  await updateSettings(sql, { theme, lastBackupAt: EXPORTED_AT });
}

async function exportGroup(groupName) {
  const { database } = await createTestDatabase();
  await database.write((sql) => insertGroup(sql, buildPlayers(2), groupName));
  return parseBackup(await database.read((sql) => serializeBackup(sql, EXPORTED_AT)));
}

async function createImportedDatabase() {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  await database.write((sql) => insertGroup(sql, buildPlayers(3), "Original"));
  const originalTables = await readTables(database);
  const backup = await exportGroup("Imported");
  await database.write((sql) => importBackup(sql, backup), "bulk");
  return { ...testDatabase, originalTables, importedTables: await readTables(database) };
}

test("export, erase and import give back every field", async () => {
  await fc.assert(
    fc.asyncProperty(clubArbitrary, async (club) => {
      const { database, sqlite } = await createTestDatabase();
      await database.write((sql) => generateClub(sql, club));
      const expectedTables = await readTables(database);

      const fileBytes = Buffer.from(await database.read((sql) => serializeBackup(sql, EXPORTED_AT)));
      await database.write(eraseAllData, "bulk");
      await database.write((sql) => importBackup(sql, parseBackup(fileBytes.toString())), "bulk");

      expect(await readTables(database)).toEqual(expectedTables);
      sqlite.close();
    }),
  );
});

test("undoing an import after a restart restores the earlier data", async () => {
  const { reopenDatabase, originalTables } = await createImportedDatabase();
  const database = reopenDatabase();

  await database.write(undoImport, "bulk");

  expect(await readTables(database)).toEqual(originalTables);
});

test("undoing twice returns to the imported data", async () => {
  const { database, importedTables } = await createImportedDatabase();

  await database.write(undoImport, "bulk");
  await database.write(undoImport, "bulk");

  expect(await readTables(database)).toEqual(importedTables);
});

test("an export holds neither the undo snapshot nor crash reports", async () => {
  const { database } = await createImportedDatabase();
  await database.write((sql) => enqueueReport(sql, { errorType: "TypeError" }));

  expect(await database.read((sql) => serializeBackup(sql, EXPORTED_AT))).not.toMatch(/Original|TypeError/);
});

test("erasing leaves what a fresh install has, also after a restart", async () => {
  const { database, reopenDatabase, selectRows } = await createImportedDatabase();
  await database.write((sql) => enqueueReport(sql, { errorType: "TypeError" }));

  await database.write(eraseAllData, "bulk");

  expect(await readTables(reopenDatabase())).toEqual(await readTables((await createTestDatabase()).database));
  expect(await selectRows("SELECT id FROM crashReports UNION SELECT id FROM importSnapshots")).toEqual([]);
});

test("importing stores the current schemaVersion", async () => {
  const { selectRows } = await createImportedDatabase();

  expect(await selectRows("SELECT schemaVersion FROM settings")).toEqual([{ schemaVersion: SCHEMA_VERSION }]);
});

test.each([
  ["there is no data", {}, null, false],
  ["the data is 29 days old", {}, "2027-01-03T12:00", false],
  ["the data is 30 days old", {}, "2027-01-02T23:00", true],
  ["the last export is recent", { lastBackupAt: "2027-01-20T12:00" }, "2026-01-01T12:00", false],
  ["it was dismissed recently", { reminderDismissedAt: "2027-01-20T12:00" }, "2026-01-01T12:00", false],
  ["the last export is old", { lastBackupAt: "2026-12-01T12:00" }, "2026-01-01T12:00", true],
])("the reminder on 1 February when %s", (_title, settings, oldestCreatedAt, expected) => {
  expect(isReminderDue(settings, oldestCreatedAt, "2027-02-01")).toBe(expected);
});
