import type { ReactElement } from "react";

import { Button, EmptyState, useActionSheet } from "@/components/ui";
import { useGroups } from "@/groups";
import { formatCount } from "@/lib/text";

import { useUpdateLeague } from "../hooks";
import type { League } from "../types";

export function LinkGroupPrompt({ league }: { league: League }): ReactElement {
  const groups = useGroups().data ?? [];
  const updateLeague = useUpdateLeague();
  const showActionSheet = useActionSheet();

  function chooseGroup(): Promise<unknown> {
    return showActionSheet({
      title: "Link a group",
      actions: groups.map(({ id, name, playerCount }) => ({
        icon: "people",
        label: name,
        caption: formatCount(playerCount, "player"),
        onPress: () => updateLeague(league.id, { ...league, groupId: id }),
      })),
    });
  }

  return (
    <EmptyState
      icon="link"
      title="Who comes to the matches?"
      message={
        groups.length > 0
          ? "Link a group, and check its players in on match days."
          : "Create a group on the Groups tab, then link it here to check its players in."
      }
    >
      {groups.length > 0 && <Button label="Link a group" variant="tonal" onPress={chooseGroup} />}
    </EmptyState>
  );
}
