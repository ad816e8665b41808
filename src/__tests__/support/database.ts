import initSqlJs from "sql.js";

import { createDatabase } from "@/database/createDatabase";
import { getColumnNames, TABLE_NAMES } from "@/database/rowSchemas";

import { interceptConnection } from "../../../dev/stand-ins/faults";
import { createSqlJsConnection } from "../../../dev/stand-ins/sqlJsConnection";

let idCount = 0;

/** Real SQLite with the real migrations. `fileBytes` is an existing database file. */
export async function createTestDatabase(fileBytes?) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes && new Uint8Array(fileBytes));
  const faults = {};
  const reopenDatabase = () =>
    createDatabase({
      openConnection: async () => interceptConnection(createSqlJsConnection(sqlite), faults),
      createId: () => `id-${String((idCount += 1)).padStart(6, "0")}`,
    });

  function failStatements(pattern) {
    faults.interceptStatement = (statement) => {
      if (pattern?.test(statement)) throw new Error("Injected fault");
    };
  }

  const selectRows = (statement) => createSqlJsConnection(sqlite).getAllAsync(statement, []);
  return { database: reopenDatabase(), reopenDatabase, sqlite, faults, failStatements, selectRows };
}

/** The rows of every user table, in a canonical order. */
export function readTables(database) {
  return database.read(async (sql) => {
    const tables = {};
    for (const tableName of TABLE_NAMES) {
      const columns = getColumnNames(tableName).join();
      tables[tableName] = await sql.getAll(`SELECT ${columns} FROM ${tableName} ORDER BY ${columns}`);
    }
    return tables;
  });
}
