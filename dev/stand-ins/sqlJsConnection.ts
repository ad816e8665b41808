import type { Database as SqlJsDatabase } from "sql.js";

import type { SqliteConnection, SqlValue } from "@/services";

/** Real SQLite, compiled to WebAssembly, behind expo-sqlite's interface. */
export function createSqlJsConnection(sqlite: SqlJsDatabase): SqliteConnection {
  return {
    async execAsync(script) {
      sqlite.exec(script);
    },
    async runAsync(statement, parameters) {
      sqlite.run(statement, parameters);
    },
    async getAllAsync<Row>(statement: string, parameters: SqlValue[]) {
      const prepared = sqlite.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
  };
}
