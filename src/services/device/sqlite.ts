import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "../database";

export function openConnection(): Promise<SqliteConnection> {
  return openDatabaseAsync("evenside.db");
}
