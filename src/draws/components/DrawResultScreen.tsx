import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import {
  Button,
  DetailScreen,
  layoutStyles,
  PendingScreen,
  Row,
  ScrollContent,
  Text,
  useActionSheet,
  useToast,
  useToday,
} from "@/components/ui";
import { formatShortDate, type CalendarDate } from "@/lib/dates";
import { useServices } from "@/services";
import { useImageSharing } from "@/sharing";

import { swapPlayers } from "../editDraw";
import { describePreviousReserves } from "../fairness";
import { formatLineup } from "../formatLineup";
import { useDrawContext, useSavedDraw } from "../hooks";
import type { Draw, DrawContext, DrawRequest, Participant } from "../types";
import { useDrawResult, type DrawSource } from "../useDrawResult";
import { useLineupChanges } from "../useLineupChanges";
import { DrawBoard, FairnessSummary } from "./DrawBoard";
import { createTeamImage } from "./createTeamImage";

const MIN_WIDTH_FOR_FOOTER_ICONS = 390;

type CommonProps = { groupName: string; onPlayTeams(draw: Draw): Promise<void> };

function DrawResult({
  source,
  context,
  groupName,
  onPlayTeams,
}: CommonProps & { source: DrawSource; context: DrawContext }): ReactElement {
  const { draw, isSaved, criteria, applyEdit, redrawTeams, saveTeams } = useDrawResult(source, context);
  const { handleLateArrival, handleEarlyLeave } = useLineupChanges({ draw, criteria, context, applyEdit });
  // The selection belongs to one state of the draw, so any edit or redraw clears it.
  const [selection, setSelection] = useState<{ draw: Draw; player: Participant } | null>(null);
  const { shareImage, saveImageToPhotos } = useImageSharing();
  const { clipboard, playHaptic } = useServices();
  const showActionSheet = useActionSheet();
  const showToast = useToast();
  const today = useToday();
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_FOOTER_ICONS;

  const selectedPlayer = selection?.draw === draw ? selection.player : null;
  const previousReserves = describePreviousReserves(draw, criteria.recentDraws[0]?.reserveIds ?? []);

  function startSwap(player: Participant): void {
    playHaptic("selection");
    setSelection({ draw, player });
  }

  function handlePlayerPress(player: Participant): void {
    if (!selectedPlayer) {
      void showActionSheet({
        title: player.name,
        actions: [
          {
            icon: "swap-horizontal",
            label: "Swap",
            caption: "Then tap the other player",
            onPress: () => startSwap(player),
          },
          {
            icon: "exit-outline",
            label: "Left early",
            caption: "Stays in the attendance",
            onPress: () => handleEarlyLeave(player),
          },
        ],
      });
      return;
    }
    setSelection(null);
    if (player.id === selectedPlayer.id) return;
    playHaptic("swap");
    applyEdit(swapPlayers(draw, selectedPlayer.id, player.id));
  }

  /** Teams that reach the players are saved first, so that the history matches what was played. */
  async function runAfterSave(action: () => Promise<void> | void): Promise<void> {
    if (await saveTeams()) await action();
  }

  function copyLineup(): Promise<void> {
    return clipboard.writeText(formatLineup(draw, groupName)).then(
      () => showToast("Teams copied"),
      () => showToast("Couldn’t copy the teams. Try again.", { isError: true }),
    );
  }

  function showMenu(): Promise<void> {
    return showActionSheet({
      title: "Teams",
      actions: [
        { icon: "person-add", label: "Add player", caption: "For a late arrival", onPress: handleLateArrival },
        {
          icon: "trophy",
          label: "Play these teams",
          caption: "Score tonight’s games",
          onPress: () => runAfterSave(() => onPlayTeams(draw)),
        },
        {
          icon: "copy",
          label: "Copy as text",
          caption: "Names only, for a chat",
          onPress: () => runAfterSave(copyLineup),
        },
        {
          icon: "image",
          label: "Save to photos",
          onPress: () => runAfterSave(() => saveImageToPhotos(createTeamImage(draw, groupName))),
        },
      ],
    });
  }

  const footer = selectedPlayer ? (
    <Row gap={12}>
      <Text variant="rowTitle" role="alert" aria-live="polite" style={layoutStyles.fill}>
        Tap who swaps with {selectedPlayer.name}
      </Text>
      <Button label="Cancel" variant="outlined" style={{ minWidth: 96 }} onPress={() => setSelection(null)} />
    </Row>
  ) : (
    <Row gap={6} isWrapping>
      <Button
        label="Redraw"
        icon={hasRoomForIcons ? "shuffle" : undefined}
        variant="outlined"
        style={layoutStyles.grow}
        onPress={redrawTeams}
      />
      <Button
        label={isSaved ? "Saved" : "Save"}
        variant={isSaved ? "tonal" : "outlined"}
        style={layoutStyles.grow}
        onPress={() => runAfterSave(() => showToast("Teams saved"))}
      />
      <Button
        label="Share image"
        icon={hasRoomForIcons ? "share-outline" : undefined}
        style={layoutStyles.grow}
        onPress={() => runAfterSave(() => shareImage(createTeamImage(draw, groupName)))}
      />
    </Row>
  );

  return (
    <DetailScreen
      title={draw.date === today ? "Teams" : `Teams · ${formatShortDate(draw.date)}`}
      subtitle="Hold a player to swap"
      action={{ icon: "ellipsis-horizontal", label: "More actions", onPress: showMenu }}
      footer={footer}
    >
      <ScrollContent gap={10}>
        <FairnessSummary draw={draw} pairRules={criteria.pairRules} />
        <DrawBoard
          draw={draw}
          interaction={{ selectedId: selectedPlayer?.id ?? null, onPress: handlePlayerPress, onLongPress: startSwap }}
        />
        {previousReserves && <Text color="textSecondary">{previousReserves}</Text>}
      </ScrollContent>
    </DetailScreen>
  );
}

function ContextLoader({
  groupId,
  date,
  ...props
}: CommonProps & { source: DrawSource; groupId: string; date: CalendarDate }): ReactElement {
  const contextQuery = useDrawContext(groupId, date);
  if (!contextQuery.data) return <PendingScreen title="Teams" query={contextQuery} subject="the players" />;
  return <DrawResult {...props} context={contextQuery.data} />;
}

export function NewDrawScreen({ request, ...props }: CommonProps & { request: DrawRequest }): ReactElement {
  return <ContextLoader {...props} source={{ request }} groupId={request.groupId} date={request.date} />;
}

export function SavedDrawScreen({ drawId, ...props }: CommonProps & { drawId: string }): ReactElement {
  const drawQuery = useSavedDraw(drawId);
  const draw = drawQuery.data;
  if (!draw) return <PendingScreen title="Teams" query={drawQuery} subject="the teams" />;
  return (
    <ContextLoader {...props} source={{ savedDraw: { id: drawId, draw } }} groupId={draw.groupId} date={draw.date} />
  );
}
