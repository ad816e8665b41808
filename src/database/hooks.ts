import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices, type Sql, type WriteMode } from "@/services";

import { PAGE_SIZE, type Page } from "./statements";

type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

export type Write<Arguments extends unknown[], Value = void> = (...args: Arguments) => Promise<WriteResult<Value>>;

export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (sql: Sql) => Promise<Data>,
  options?: { gcTime: number },
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => database.read(read), ...options });
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (sql: Sql, page: Page) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.read((sql) => readPage(sql, { limit: PAGE_SIZE, offset: pageParam })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE),
    select: (data) => data.pages.flat(),
  });
}

/** Refetches mounted queries and drops the others, so that no screen opens on outdated data. */
function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: "inactive" });
  return queryClient.invalidateQueries();
}

/** For screens whose frequent writes update only their own state: the other screens catch up when it closes. */
export function useRefreshOnUnmount(): void {
  const queryClient = useQueryClient();
  useEffect(() => () => void refreshQueries(queryClient), [queryClient]);
}

/** Returns a function that reads on demand. On failure it shows `errorMessage` and resolves with null. */
export function useDatabaseRead<Arguments extends unknown[], Value>(
  read: (sql: Sql, ...args: Arguments) => Promise<Value>,
  errorMessage: string,
): (...args: Arguments) => Promise<Value | null> {
  const { database } = useServices();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Arguments) => database.read((sql) => read(sql, ...args)),
    meta: { errorMessage },
  });
  return (...args) => mutateAsync(args).catch(() => null);
}

/**
 * Returns a function that runs `write` in a transaction and then refreshes all queries.
 * It never rejects: on failure the query client shows `errorMessage`, and `isSaved` is false.
 */
export function useDatabaseWrite<Arguments extends unknown[], Value>(
  write: (sql: Sql, ...args: Arguments) => Promise<Value>,
  errorMessage: string,
  mode?: WriteMode,
): Write<Arguments, Value> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Arguments) => database.write((sql) => write(sql, ...args), mode),
    onSuccess: () => refreshQueries(queryClient),
    meta: { errorMessage },
  });
  return (...args) =>
    mutateAsync(args).then(
      (value) => ({ isSaved: true, value }),
      () => ({ isSaved: false }),
    );
}
