import type { ReactElement } from "react";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  ExpandableRow,
  IconButton,
  InlineFallback,
  layoutStyles,
  PagedList,
  Row,
  TeamDot,
  Text,
  useDialogs,
} from "@/components/ui";
import { formatTime, formatWeekdayDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useImageSharing } from "@/sharing";

import { formatNames } from "../formatLineup";
import { useDeleteDraw, useDraws, useSavedDraw } from "../hooks";
import type { Participant } from "../types";
import { createTeamImage } from "./createTeamImage";

type Props = { groupId: string; groupName: string; onOpenDraw(drawId: string): void };

function NameList({ name, color, players }: { name: string; color?: string; players: Participant[] }): ReactElement {
  return (
    <View>
      <Row gap={6}>
        {color && <TeamDot hex={color} />}
        <Text variant="label">{name}</Text>
      </Row>
      <Text color="textSecondary">{formatNames(players)}</Text>
    </View>
  );
}

function DrawDetails({ drawId, groupName, onOpenDraw }: Omit<Props, "groupId"> & { drawId: string }): ReactElement {
  const drawQuery = useSavedDraw(drawId);
  const deleteDraw = useDeleteDraw();
  const { shareImage } = useImageSharing();
  const { requestConfirmation } = useDialogs();
  const draw = drawQuery.data;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this draw?",
      message: "It will no longer count towards fair reserves and new teammates. The attendance stays.",
      confirmLabel: "Delete draw",
      isDestructive: true,
    });
    if (isConfirmed) await deleteDraw(drawId);
  }

  if (!draw) return <InlineFallback query={drawQuery} subject="the teams" />;
  return (
    <>
      {draw.teams.map((team, teamIndex) => (
        <NameList key={teamIndex} {...team} />
      ))}
      {draw.reserves.length > 0 && <NameList name="Reserves" players={draw.reserves} />}
      <Row isWrapping>
        <Button
          label="Open"
          icon="open-outline"
          variant="tonal"
          size="compact"
          style={layoutStyles.grow}
          onPress={() => onOpenDraw(drawId)}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="outlined"
          size="compact"
          style={layoutStyles.grow}
          onPress={() => shareImage(createTeamImage(draw, groupName))}
        />
        <IconButton icon="trash-outline" label="Delete" onPress={confirmDeletion} isPlain />
      </Row>
    </>
  );
}

export function DrawHistoryTab({ groupId, ...props }: Props): ReactElement {
  const drawsQuery = useDraws(groupId);
  return (
    <PagedList
      query={drawsQuery}
      subject="the draws"
      empty={
        <EmptyState
          icon="shuffle"
          title="No draws yet"
          message="Tap Draw teams. The teams you save or share are kept here."
        />
      }
      renderItem={({ id, date, createdAt, teamCount, playerCount }) => (
        <ExpandableRow
          icon="shuffle"
          title={formatWeekdayDate(date)}
          caption={`${teamCount} teams · ${formatCount(playerCount, "player")} · ${formatTime(createdAt)}`}
        >
          <DrawDetails drawId={id} {...props} />
        </ExpandableRow>
      )}
    />
  );
}
