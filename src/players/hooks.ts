import type { UseQueryResult } from "@tanstack/react-query";

import { useDialogs } from "@/components/ui";
import { useDatabaseQuery, useDatabaseWrite, type Write } from "@/database";

import { createPlayers, deletePlayer, getRoster, savePlayer, type PlayerForm } from "./repository";
import { REMOVED_PLAYER_NAME, type Player, type PlayerInput, type Roster } from "./types";

export function useRoster(groupId: string): UseQueryResult<Roster> {
  return useDatabaseQuery(["roster", groupId], (sql) => getRoster(sql, groupId));
}

export function useSavePlayer(): Write<[PlayerForm]> {
  return useDatabaseWrite(savePlayer, "Couldn’t save the player. Try again.");
}

export function useCreatePlayers(): Write<[groupId: string, inputs: PlayerInput[]], string[]> {
  return useDatabaseWrite(createPlayers, "Couldn’t add the players. Try again.");
}

/** Returns a function that confirms, deletes, and resolves with whether the player was deleted. */
export function useDeletePlayer(): (player: Player) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  const writeDeletion = useDatabaseWrite(deletePlayer, "Couldn’t delete the player. Try again.");
  return async (player) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${player.name}?`,
      message: `Past draws and attendance will show “${REMOVED_PLAYER_NAME}”. This can’t be undone.`,
      confirmLabel: "Delete player",
      isDestructive: true,
    });
    return isConfirmed && (await writeDeletion(player.id)).isSaved;
  };
}
