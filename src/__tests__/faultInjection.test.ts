import { readFileSync } from "node:fs";

import { parseBackup } from "@/backup/parseBackup";
import { eraseAllData, importBackup, undoImport } from "@/backup/repository";
import { getDraw, saveDraw } from "@/draws/repository";
import { deleteGroup, listGroups } from "@/groups/repository";
import { deleteLeague } from "@/leagues/repository";

import { buildPlayers, insertDraw, insertGroup, insertLeague, insertSession } from "./support/builders";
import { createTestDatabase } from "./support/database";

const BACKUP = parseBackup(readFileSync(`${__dirname}/../backup/__tests__/fixtures/version1.json`, "utf8"));
const VERSION_1_FILE = readFileSync(`${__dirname}/../database/__tests__/fixtures/version1.db`);

/** The schema and every row of every table, read past the app's own code. */
async function dumpDatabase({ selectRows }) {
  const schema = await selectRows("SELECT type, name, sql FROM sqlite_schema");
  const rows = await Promise.all(
    schema.filter(({ type }) => type === "table").map(({ name }) => selectRows(`SELECT * FROM ${name}`)),
  );
  return { schema, rows };
}

/** Fails statement 1 of `runOperation`, then statement 2, and so on up to COMMIT. */
async function failEachStatement(testDatabase, runOperation) {
  const expectedDump = await dumpDatabase(testDatabase);
  let hasFailedCommit = false;
  let failingNumber = 0;
  while (!hasFailedCommit) {
    failingNumber += 1;
    let statementNumber = 0;
    testDatabase.faults.interceptStatement = (statement) => {
      if ((statementNumber += 1) !== failingNumber) return;
      hasFailedCommit = statement === "COMMIT";
      throw new Error("Injected fault");
    };
    await expect(runOperation()).rejects.toThrow("Injected fault");
    expect(await dumpDatabase(testDatabase)).toEqual(expectedDump);
  }

  testDatabase.failStatements(null);
  await runOperation();
  expect(await dumpDatabase(testDatabase)).not.toEqual(expectedDump);
}

async function seedData(sql) {
  await importBackup(sql, BACKUP);
  const group = await insertGroup(sql, buildPlayers(14));
  await insertSession(sql, group);
  return {
    group,
    drawId: await insertDraw(sql, group),
    ...(await insertLeague(sql, { groupId: group.groupId, eventLog: "hhe" })),
  };
}

test.each([
  ["import", (sql) => importBackup(sql, BACKUP), "bulk"],
  ["undoing an import", undoImport, "bulk"],
  ["erasing", eraseAllData, "bulk"],
  ["deleting a group", (sql, { group }) => deleteGroup(sql, group.groupId)],
  ["deleting a league", (sql, { leagueId }) => deleteLeague(sql, leagueId)],
  ["saving a new draw", (sql, { group }) => insertDraw(sql, group)],
  [
    "replacing a saved draw",
    async (sql, { drawId }) => saveDraw(sql, { ...(await getDraw(sql, drawId)), reserves: [] }, drawId),
  ],
])("a failure at any statement of %s leaves the old data", async (_title, runOperation, mode = "incremental") => {
  const testDatabase = await createTestDatabase();
  const seeded = await testDatabase.database.write(seedData);

  await failEachStatement(testDatabase, () => testDatabase.database.write((sql) => runOperation(sql, seeded), mode));
});

test("a failure at any statement of a migration leaves the old database", async () => {
  const testDatabase = await createTestDatabase(VERSION_1_FILE);

  await failEachStatement(testDatabase, () => testDatabase.database.read(listGroups));
});
