import { useRef } from "react";

/** Wraps `handler` so that calls are ignored while a promise that it returned is pending. */
export function useSingleFlight(handler: () => unknown): () => void {
  const isPending = useRef(false);
  return () => {
    if (isPending.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}
