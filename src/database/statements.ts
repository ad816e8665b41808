import chunk from "lodash/chunk";

import type { Sql, SqlValue } from "@/services";

import { getColumnNames, type Row, type TableName } from "./rowSchemas";

// Table and column names below come from ROW_SCHEMAS and its types; all values are bound.

const ROWS_PER_INSERT = 10_000;

/** Binds rows as JSON, so that one call into native code inserts a whole batch. */
export async function insertRows<Name extends TableName>(
  sql: Sql,
  tableName: Name,
  rows: readonly Row<Name>[],
): Promise<void> {
  const columnNames = getColumnNames(tableName);
  const values = columnNames.map((_columnName, index) => `value ->> '$[${index}]'`);
  const toValues = (row: Record<string, unknown>): unknown[] => columnNames.map((columnName) => row[columnName]);
  const statement = `INSERT INTO ${tableName} (${columnNames.join()}) SELECT ${values.join()} FROM json_each(?)`;
  for (const batch of chunk(rows, ROWS_PER_INSERT))
    await sql.runStatement(statement, [JSON.stringify(batch.map(toValues))]);
}

export async function updateRow<Name extends TableName>(
  sql: Sql,
  tableName: Name,
  id: SqlValue,
  values: Partial<Row<Name>>,
): Promise<void> {
  const entries = Object.entries(values) as [string, SqlValue][];
  const assignments = entries.map(([columnName]) => `${columnName} = ?`);
  await sql.runStatement(`UPDATE ${tableName} SET ${assignments.join()} WHERE id = ?`, [
    ...entries.map(([, value]) => value),
    id,
  ]);
}

export async function deleteRow(sql: Sql, tableName: TableName, id: string): Promise<void> {
  await sql.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

/** For a statement that always yields a row, such as an aggregate. */
export async function getRequiredRow<Result>(sql: Sql, statement: string, parameters?: SqlValue[]): Promise<Result> {
  const row = await sql.getFirst<Result>(statement, parameters);
  if (!row) throw new Error("The statement returned no row");
  return row;
}

/** Matches a column against a JSON array bound as one parameter: `WHERE id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

export type Page = { limit: number; offset: number };

export const PAGE_SIZE = 20;
