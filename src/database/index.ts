export { createDatabase } from "./createDatabase";
export { createQueryClient } from "./createQueryClient";
export { refreshQueries, useDatabaseQuery, useDatabaseWrite, usePagedQuery, type Write } from "./hooks";
export { NewerSchemaError } from "./migrateDatabase";
