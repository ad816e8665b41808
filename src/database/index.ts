export { createDatabase } from "./createDatabase";
export { createQueryClient } from "./createQueryClient";
export {
  useDatabaseQuery,
  useDatabaseRead,
  useDatabaseWrite,
  usePagedQuery,
  useRefreshOnUnmount,
  type Write,
} from "./hooks";
export { NewerSchemaError } from "./migrateDatabase";
