import { MutationCache, QueryClient } from "@tanstack/react-query";

/** `onWriteError` receives the `meta.errorMessage` of the mutation that failed. */
export function createQueryClient(onWriteError: (errorMessage: string, error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => onWriteError(String(mutation.meta?.errorMessage), error),
    }),
    // The data is local and changes only through writes, which refresh the queries.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
