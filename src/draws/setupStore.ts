import { createStore, type StoreApi } from "zustand/vanilla";

import type { DrawSettings } from "./types";

export type PlayerStatus = "playing" | "sittingOut" | "excluded";

type SetupState = {
  settings: DrawSettings;
  /** The organizer's choices. They never change attendance. */
  statusOverrides: Record<string, PlayerStatus>;
  changeSettings(changes: Partial<DrawSettings>): void;
  setStatus(playerIds: readonly string[], status: PlayerStatus): void;
};

export type SetupStore = StoreApi<SetupState>;

/** One store per open setup screen, shared with its sheets; nothing outlives the screen. */
export function createSetupStore(settings: DrawSettings): SetupStore {
  return createStore((set) => ({
    settings,
    statusOverrides: {},
    changeSettings: (changes) => set((state) => ({ settings: { ...state.settings, ...changes } })),
    setStatus: (playerIds, status) =>
      set((state) => ({
        statusOverrides: { ...state.statusOverrides, ...Object.fromEntries(playerIds.map((id) => [id, status])) },
      })),
  }));
}
