import type { UseQueryResult } from "@tanstack/react-query";

import { useDialogs } from "@/components/ui";
import { useDatabaseQuery, useDatabaseRead, useDatabaseWrite, type Write } from "@/database";
import { formatCount, formatList } from "@/lib/text";

import { createGroup, deleteGroup, getGroupCounts, listGroups, renameGroup } from "./repository";
import type { GroupSummary } from "./types";

const DELETE_ERROR = "Couldn’t delete the group. Try again.";

export function useGroups(): UseQueryResult<GroupSummary[]> {
  return useDatabaseQuery(["groups"], listGroups);
}

export function useCreateGroup(): Write<[name: string], string> {
  return useDatabaseWrite(createGroup, "Couldn’t create the group. Try again.");
}

export function useRenameGroup(): Write<[groupId: string, name: string]> {
  return useDatabaseWrite(renameGroup, "Couldn’t rename the group. Try again.");
}

/** Returns a function that confirms with counts, deletes, and resolves with whether the group was deleted. */
export function useDeleteGroup(): (group: GroupSummary) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  const readCounts = useDatabaseRead(getGroupCounts, DELETE_ERROR);
  const writeDeletion = useDatabaseWrite(deleteGroup, DELETE_ERROR);
  return async (group) => {
    const counts = await readCounts(group.id);
    if (!counts) return false;
    const contents = formatList([
      formatCount(counts.playerCount, "player"),
      formatCount(counts.drawCount, "draw"),
      formatCount(counts.sessionCount, "session"),
    ]);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${group.name}?`,
      message: `This deletes its ${contents}. ${counts.leagueCount > 0 ? "Linked leagues stay. " : ""}It can’t be undone.`,
      confirmLabel: "Delete group",
      isDestructive: true,
    });
    return isConfirmed && (await writeDeletion(group.id)).isSaved;
  };
}
