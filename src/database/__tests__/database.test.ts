import { readFileSync } from "node:fs";

import { buildPlayers, insertGroup } from "@/__tests__/support/builders";
import { createTestDatabase, readTables } from "@/__tests__/support/database";
import { createGroup, listGroups } from "@/groups/repository";

import { NewerSchemaError } from "../migrateDatabase";
import { SCHEMA_VERSION } from "../migrations";
import { getColumnNames, TABLE_NAMES } from "../rowSchemas";

const VERSION_1_FILE = readFileSync(`${__dirname}/fixtures/version1.db`);

test("a failed write rolls back", async () => {
  const { database } = await createTestDatabase();

  const write = database.write(async (sql) => {
    await createGroup(sql, "Tuesday");
    await createGroup(sql, "");
  });

  await expect(write).rejects.toThrow("CHECK");
  expect(await database.read(listGroups)).toEqual([]);
});

test("an overlapping failure does not undo another write", async () => {
  const { database } = await createTestDatabase();

  await Promise.allSettled(["", "Tuesday", ""].map((name) => database.write((sql) => createGroup(sql, name))));

  expect(await database.read(listGroups)).toMatchObject([{ name: "Tuesday" }]);
});

test("a read never sees a half-finished transaction", async () => {
  const { database } = await createTestDatabase();

  const [, groups] = await Promise.all([
    database.write((sql) => insertGroup(sql, buildPlayers(3))),
    database.read(listGroups),
  ]);

  expect(groups).toMatchObject([{ playerCount: 3 }]);
});

test("a bulk write that leaves a dangling reference rolls back", async () => {
  const { database } = await createTestDatabase();
  await database.write((sql) => insertGroup(sql, buildPlayers(1)));

  await expect(database.write((sql) => sql.runStatement("DELETE FROM groups"), "bulk")).rejects.toThrow(
    "1 foreign key violations",
  );
});

test("deletes cascade again after a bulk write", async () => {
  const { database, selectRows } = await createTestDatabase();
  await database.write((sql) => insertGroup(sql, buildPlayers(1)), "bulk");

  await database.write((sql) => sql.runStatement("DELETE FROM groups"));

  expect(await selectRows("SELECT * FROM players")).toEqual([]);
});

test("text that looks like SQL stays text", async () => {
  const { database } = await createTestDatabase();
  const name = `'); DROP TABLE groups; -- "\\`;

  await database.write((sql) => createGroup(sql, name));

  expect(await database.read(listGroups)).toMatchObject([{ name }]);
});

test("ROW_SCHEMAS lists every column of user data, so a backup leaves none out", async () => {
  const { database } = await createTestDatabase();

  const columns = await database.read((sql) =>
    sql.getAll(
      "SELECT tables.name || '.' || columns.name AS name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'",
    ),
  );

  const userColumns = columns
    .map(({ name }) => name)
    .filter((name) => !/^(crashReports|importSnapshots|sqlite_|settings\.(id|schemaVersion)$)/.test(name));
  expect(userColumns.sort()).toEqual(
    TABLE_NAMES.flatMap((tableName) => getColumnNames(tableName).map((column) => `${tableName}.${column}`)).sort(),
  );
});

test("a database from a newer version is refused and left untouched", async () => {
  const { sqlite, database } = await createTestDatabase(VERSION_1_FILE);
  sqlite.run("UPDATE settings SET schemaVersion = ?", [SCHEMA_VERSION + 1]);
  const expectedFile = Buffer.from(sqlite.export());

  await expect(database.read(listGroups)).rejects.toThrow(NewerSchemaError);
  expect(expectedFile.equals(sqlite.export())).toBe(true);
});

test("a version 1 database opens with every row", async () => {
  const { database, selectRows } = await createTestDatabase(VERSION_1_FILE);
  const version1TableNames = TABLE_NAMES.filter((tableName) => tableName !== "pairRules" && tableName !== "settings");
  const readRows = () =>
    Promise.all(version1TableNames.map((tableName) => selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`)));
  const expectedRows = await readRows();

  await readTables(database);

  expect(expectedRows.filter((rows) => rows.length === 0)).toEqual([]);
  expect(await readRows()).toMatchObject(expectedRows);
});

test("a migrated database has the schema of a fresh one", async () => {
  const readSchema = ({ database }) =>
    database.read((sql) => sql.getAll("SELECT sql FROM sqlite_schema ORDER BY name"));

  expect(await readSchema(await createTestDatabase(VERSION_1_FILE))).toEqual(
    await readSchema(await createTestDatabase()),
  );
});
