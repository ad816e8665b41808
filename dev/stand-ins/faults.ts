import type { SqliteConnection } from "@/services";

/** Called before each statement. It rejects to fail the statement, or stays pending to delay it. */
export type Faults = { interceptStatement?(statement: string): Promise<void> | void };

export function interceptConnection(connection: SqliteConnection, faults: Faults): SqliteConnection {
  async function runIntercepted<Result>(statement: string, execute: () => Promise<Result>): Promise<Result> {
    await faults.interceptStatement?.(statement);
    return execute();
  }
  return {
    execAsync: (script) => runIntercepted(script, () => connection.execAsync(script)),
    runAsync: (statement, parameters) => runIntercepted(statement, () => connection.runAsync(statement, parameters)),
    getAllAsync: (statement, parameters) =>
      runIntercepted(statement, () => connection.getAllAsync(statement, parameters)),
  };
}
