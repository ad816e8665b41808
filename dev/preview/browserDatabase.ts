import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import { CONNECTION_PRAGMAS } from "@/database/createDatabase";
import type { SqliteConnection } from "@/services";

import { createSqlJsConnection } from "../stand-ins/sqlJsConnection";

const CACHE_NAME = "evenside-preview";
const DATABASE_URL = "/evenside.db";

/** Keeps the database file in the browser's Cache Storage, written after every commit. */
export async function openBrowserConnection(): Promise<SqliteConnection> {
  const [{ Database }, cache] = await Promise.all([initSqlJs(), caches.open(CACHE_NAME)]);
  const storedFile = await cache.match(DATABASE_URL);
  const sqlite = new Database(storedFile && new Uint8Array(await storedFile.arrayBuffer()));
  const connection = createSqlJsConnection(sqlite);
  return {
    ...connection,
    async execAsync(script) {
      await connection.execAsync(script);
      if (script !== "COMMIT") return;
      const bytes = new Uint8Array(sqlite.export());
      // `export` reopens the connection, which resets its pragmas.
      sqlite.exec(CONNECTION_PRAGMAS);
      await cache.put(DATABASE_URL, new Response(bytes));
    },
  };
}
