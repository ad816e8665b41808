import { useRef } from "react";

/** Wraps `handler` so that calls are ignored while a promise that it returned is pending. */
export function useSingleFlight<Arguments extends unknown[]>(
  handler: (...args: Arguments) => unknown,
): (...args: Arguments) => void {
  const isPending = useRef(false);
  return (...args) => {
    if (isPending.current) return;
    const result = handler(...args);
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}
