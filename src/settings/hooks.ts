import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery, useDatabaseWrite, type Write } from "@/database";

import { getSettings, updateSettings, type Settings } from "./repository";

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(["settings"], getSettings);
}

export function useUpdateSettings(): Write<[Partial<Settings>]> {
  return useDatabaseWrite(updateSettings, "Couldn’t save the setting. Try again.");
}
