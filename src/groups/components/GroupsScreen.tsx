import type { ReactElement, ReactNode } from "react";

import {
  Button,
  EmptyState,
  LinkCard,
  List,
  QueryFallback,
  RootScreen,
  SectionLabel,
  useOverlay,
} from "@/components/ui";
import { CourtIllustration } from "@/draws";
import { formatShortDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";

import { useCreateGroup, useGroups } from "../hooks";
import type { GroupSummary } from "../types";
import { GroupNameSheet } from "./GroupNameSheet";

function describeGroup({ playerCount, lastDrawDate }: GroupSummary): string {
  return `${formatCount(playerCount, "player")} · ${lastDrawDate ? `Last draw ${formatShortDate(lastDrawDate)}` : "No draws yet"}`;
}

type Props = {
  /** Notices from other features, shown above the list. */
  banners: ReactNode;
  onOpenGroup(groupId: string): void;
};

export function GroupsScreen({ banners, onOpenGroup }: Props): ReactElement {
  const groupsQuery = useGroups();
  const createGroup = useCreateGroup();
  const showOverlay = useOverlay();
  const groups = groupsQuery.data;
  const hasGroups = groups !== undefined && groups.length > 0;

  async function createAndOpenGroup(name: string): Promise<{ isSaved: boolean }> {
    const result = await createGroup(name);
    if (result.isSaved) onOpenGroup(result.value);
    return result;
  }

  const newGroupButton = (
    <Button
      label="New group"
      icon="add"
      onPress={() => showOverlay((close) => <GroupNameSheet onSave={createAndOpenGroup} onClose={() => close()} />)}
    />
  );

  return (
    <RootScreen title="Groups" tagline="Fair teams before the warm-up ends." footer={hasGroups && newGroupButton}>
      {groups ? (
        <List
          arrangement="grid"
          items={groups}
          header={
            <>
              {banners}
              {hasGroups && <SectionLabel title="Your groups" />}
            </>
          }
          empty={
            <EmptyState
              illustration={<CourtIllustration />}
              title="Create your first group"
              message="Add the people you play with. Everything stays on this phone."
            >
              {newGroupButton}
            </EmptyState>
          }
          renderItem={(group) => (
            <LinkCard
              icon="people"
              title={group.name}
              caption={describeGroup(group)}
              onPress={() => onOpenGroup(group.id)}
            />
          )}
        />
      ) : (
        <QueryFallback query={groupsQuery} subject="your groups" />
      )}
    </RootScreen>
  );
}
