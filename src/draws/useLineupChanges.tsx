import { useCheckInPlayers } from "@/attendance";
import { Button, useActionSheet, useOverlay, useToast } from "@/components/ui";
import { normalizeText, sortByName } from "@/lib/text";
import { NewPlayerSheet, PlayerPickerSheet, type Player, type PlayerInput } from "@/players";

import { getParticipants, toParticipant } from "./createDraw";
import { addLateArrival, findTeamIndex, removeLeaver, suggestReplacement } from "./editDraw";
import type { Criteria } from "./engine";
import type { Draw, DrawContext, Participant } from "./types";

type Inputs = { draw: Draw; criteria: Criteria; context: DrawContext; applyEdit(draw: Draw): void };

type LineupChanges = { handleLateArrival(): Promise<void>; handleEarlyLeave(leaver: Participant): Promise<void> };

/** The sheets for players who arrive or leave after the draw. */
export function useLineupChanges({ draw, criteria, context, applyEdit }: Inputs): LineupChanges {
  const checkInPlayers = useCheckInPlayers();
  const showOverlay = useOverlay();
  const showActionSheet = useActionSheet();
  const showToast = useToast();
  const participantIds = getParticipants(draw)
    .filter((player) => !player.isRemoved)
    .map((player) => player.id);

  async function admitPlayer(player: Player | PlayerInput): Promise<{ isSaved: boolean }> {
    const isNew = !("id" in player);
    // After a skipped check-in, everyone is recorded: a session of one late arrival would be wrong.
    const uncheckedIds = context.presentIds.length === 0 ? participantIds : [];
    const result = await checkInPlayers({ owner: { type: "group", id: draw.groupId }, date: draw.date }, draw.groupId, {
      playerIds: isNew ? uncheckedIds : [...uncheckedIds, player.id],
      newPlayers: isNew ? [player] : [],
    });
    if (!result.isSaved) return result;

    const arrival = toParticipant({
      ...player,
      id: isNew ? result.value[0]! : player.id,
      name: normalizeText(player.name),
    });
    const editedDraw = addLateArrival(draw, arrival, criteria);
    applyEdit(editedDraw);
    showToast(
      `${arrival.name} joins ${editedDraw.teams[findTeamIndex(editedDraw, arrival.id)]?.name ?? "the reserves"}`,
    );
    return result;
  }

  async function handleLateArrival(): Promise<void> {
    const choice = await showOverlay<Player | "new">((close) => (
      <PlayerPickerSheet
        title="Who just arrived?"
        subtitle="Nobody else changes team."
        players={context.players.filter((player) => !participantIds.includes(player.id))}
        emptyText="Everyone in the group is already in this draw."
        footer={<Button label="New player" icon="add" variant="outlined" onPress={() => close("new")} />}
        onClose={close}
      />
    ));
    if (choice === "new") {
      await showOverlay((close) => (
        <NewPlayerSheet players={context.players} onSave={admitPlayer} onClose={() => close()} />
      ));
    } else if (choice) {
      await admitPlayer(choice);
    }
  }

  async function handleEarlyLeave(leaver: Participant): Promise<void> {
    const team = draw.teams[findTeamIndex(draw, leaver.id)];
    if (!team) return applyEdit(removeLeaver(draw, leaver.id));

    const suggestion = suggestReplacement(draw, leaver.id, criteria);
    const otherReserves = sortByName(draw.reserves.filter((reserve) => reserve !== suggestion && !reserve.isRemoved));
    await showActionSheet({
      title: `${leaver.name} left early`,
      subtitle: `Who takes the spot on ${team.name}?`,
      actions: [
        ...[...(suggestion ? [suggestion] : []), ...otherReserves].map((reserve) => ({
          icon: reserve === suggestion ? ("star" as const) : ("person" as const),
          label: reserve.name,
          caption: reserve === suggestion ? "Keeps the teams fairest" : undefined,
          onPress: () => applyEdit(removeLeaver(draw, leaver.id, reserve.id)),
        })),
        {
          icon: "remove",
          label: "Nobody",
          caption: `${team.name} plays one short`,
          onPress: () => applyEdit(removeLeaver(draw, leaver.id)),
        },
      ],
    });
  }

  return { handleLateArrival, handleEarlyLeave };
}
