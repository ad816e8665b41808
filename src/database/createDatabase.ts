import noop from "lodash/noop";

import type { Database, Sql, SqliteConnection, SqlValue } from "@/services";

import { migrateDatabase } from "./migrateDatabase";
import { runTransaction, runTransactionWithoutForeignKeys } from "./runTransaction";

/** secure_delete overwrites deleted rows, so a deleted name does not remain in the file. */
export const CONNECTION_PRAGMAS = "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON";

type Dependencies = { openConnection(): Promise<SqliteConnection>; createId(): string };

function createSql(connection: SqliteConnection, createId: () => string): Sql {
  return {
    createId,
    getAll: (statement, parameters = []) => connection.getAllAsync(statement, parameters),
    async getFirst<Row>(statement: string, parameters: SqlValue[] = []) {
      const [row] = await connection.getAllAsync<Row>(statement, parameters);
      return row ?? null;
    },
    async runStatement(statement, parameters = []) {
      await connection.runAsync(statement, parameters);
    },
  };
}

/** Opens and migrates the database on first use. After a failure, the next operation tries again. */
export function createDatabase({ openConnection, createId }: Dependencies): Database {
  let connection: SqliteConnection | null = null;
  let isPrepared = false;
  let queueTail: Promise<void> = Promise.resolve();

  async function getConnection(): Promise<SqliteConnection> {
    connection ??= await openConnection();
    if (!isPrepared) {
      await migrateDatabase(connection);
      await connection.execAsync(CONNECTION_PRAGMAS);
      isPrepared = true;
    }
    return connection;
  }

  function enqueueOperation<Result>(operation: (connection: SqliteConnection) => Promise<Result>): Promise<Result> {
    const result = queueTail.then(getConnection).then(operation);
    queueTail = result.then(noop, noop);
    return result;
  }

  return {
    read: (callback) => enqueueOperation((current) => callback(createSql(current, createId))),
    write: (callback, mode = "incremental") =>
      enqueueOperation((current) => {
        const runCallback = (): ReturnType<typeof callback> => callback(createSql(current, createId));
        if (mode === "incremental") return runTransaction(current, runCallback);
        // The next operation turns foreign keys on again.
        isPrepared = false;
        return runTransactionWithoutForeignKeys(current, runCallback);
      }),
  };
}
