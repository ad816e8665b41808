import { createStore, type StoreApi } from "zustand/vanilla";

import { undoLastEvent, type MatchEvent } from "./eventLog";
import { getMatchState, replayMatch, type MatchState } from "./replayMatch";
import type { MatchFormat } from "./setRules";

type ScoringState = {
  eventLog: string;
  matchState: MatchState;
  /** Shows `event` at once and resolves with whether it is stored. An event that the rules refuse changes nothing. */
  recordEvent(event: MatchEvent): Promise<boolean>;
  undoEvent(): Promise<boolean>;
};

export type ScoringStore = StoreApi<ScoringState>;

/** `storeEventLog` must run its calls in order, and resolve with whether the log was stored. */
export function createScoringStore(
  initialLog: string,
  format: MatchFormat,
  storeEventLog: (eventLog: string) => Promise<boolean>,
): ScoringStore {
  let storedLog = initialLog;
  let pendingWriteCount = 0;

  return createStore((set, get) => {
    async function changeLog(eventLog: string): Promise<boolean> {
      const matchState = replayMatch(eventLog, format);
      if (!matchState) return false;
      set({ eventLog, matchState });

      pendingWriteCount += 1;
      const isStored = await storeEventLog(eventLog);
      pendingWriteCount -= 1;
      if (isStored) storedLog = eventLog;
      // Each write holds the whole log, so a later pending write still covers a failed one.
      else if (pendingWriteCount === 0) set({ eventLog: storedLog, matchState: getMatchState(storedLog, format) });
      return isStored;
    }

    return {
      eventLog: initialLog,
      matchState: getMatchState(initialLog, format),
      recordEvent: (event) => changeLog(get().eventLog + event),
      undoEvent: () => changeLog(undoLastEvent(get().eventLog)),
    };
  });
}
