import type { ReactElement } from "react";

import { AttendanceTab, type CheckInTarget } from "@/attendance";
import {
  Button,
  DetailScreen,
  PendingScreen,
  UnderlineTabs,
  useActionSheet,
  useGoBack,
  useOverlay,
} from "@/components/ui";
import { DrawHistoryTab } from "@/draws";
import type { CalendarDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { PlayersTab } from "@/players";

import { useDeleteGroup, useGroups, useRenameGroup } from "../hooks";
import type { GroupSummary } from "../types";
import { GroupNameSheet } from "./GroupNameSheet";

type GroupReference = { groupId: string; groupName: string };

type Props = {
  groupId: string;
  onOpenPlayerForm(form: GroupReference & { playerId?: string }): void;
  onPasteList(group: GroupReference): void;
  onOpenCheckIn(checkIn: CheckInTarget & { initialDate?: CalendarDate; leadsToDraw?: boolean }): void;
  onOpenDraw(draw: GroupReference & { drawId: string }): void;
};

function GroupDetail({
  group,
  onOpenPlayerForm,
  onPasteList,
  onOpenCheckIn,
  onOpenDraw,
}: Props & { group: GroupSummary }): ReactElement {
  const renameGroup = useRenameGroup();
  const deleteGroup = useDeleteGroup();
  const showActionSheet = useActionSheet();
  const showOverlay = useOverlay();
  const goBack = useGoBack();

  const reference = { groupId: group.id, groupName: group.name };
  const checkInTarget: CheckInTarget = {
    owner: { type: "group", id: group.id },
    ownerName: group.name,
    groupId: group.id,
  };

  function showRenameSheet(): Promise<void> {
    return showOverlay((close) => (
      <GroupNameSheet initialName={group.name} onSave={(name) => renameGroup(group.id, name)} onClose={() => close()} />
    ));
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteGroup(group)) goBack();
  }

  function showMenu(): Promise<void> {
    return showActionSheet({
      title: group.name,
      actions: [
        { icon: "pencil", label: "Rename group", onPress: showRenameSheet },
        { icon: "trash", label: "Delete group", isDestructive: true, onPress: deleteAndClose },
      ],
    });
  }

  return (
    <DetailScreen
      title={group.name}
      subtitle={`${formatCount(group.playerCount, "player")} · ${formatCount(group.womanCount, "woman", "women")}`}
      action={{ icon: "ellipsis-horizontal", label: "More actions", onPress: showMenu }}
      footer={
        <Button
          label="Draw teams"
          icon="shuffle"
          variant="accent"
          onPress={() => onOpenCheckIn({ ...checkInTarget, leadsToDraw: true })}
        />
      }
    >
      <UnderlineTabs
        tabs={{
          Players: (
            <PlayersTab
              groupId={group.id}
              onOpenForm={(playerId) => onOpenPlayerForm({ ...reference, playerId })}
              onPasteList={() => onPasteList(reference)}
            />
          ),
          Attendance: (
            <AttendanceTab
              owner={checkInTarget.owner}
              groupId={group.id}
              onOpenCheckIn={(initialDate) => onOpenCheckIn({ ...checkInTarget, initialDate })}
            />
          ),
          History: <DrawHistoryTab {...reference} onOpenDraw={(drawId) => onOpenDraw({ ...reference, drawId })} />,
        }}
      />
    </DetailScreen>
  );
}

export function GroupScreen(props: Props): ReactElement {
  const groupsQuery = useGroups();
  const group = groupsQuery.data?.find(({ id }) => id === props.groupId);
  if (!group) return <PendingScreen title="Group" query={groupsQuery} subject="the group" />;
  return <GroupDetail {...props} group={group} />;
}
