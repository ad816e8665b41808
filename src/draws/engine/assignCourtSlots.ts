import sortBy from "lodash/sortBy";

import type { Position } from "@/lib/domain";

import type { SlotAssignment } from "./types";

const STANDARD_SLOTS: [slot: number, position: Position][] = [
  [1, "setter"],
  [4, "opposite"],
  [2, "outside"],
  [5, "outside"],
  [3, "middle"],
  [6, "libero"],
  [6, "middle"],
];
const BACK_ROW_SLOTS = [6, 5, 1];
/** Center first, so that a small team is spread over the court. */
const SLOT_FILL_ORDER = [3, 6, 4, 2, 1, 5];

type SlotCandidate = { id: string; position: Position | null; courtSlot?: number | null };

/**
 * Earlier `players` win contested slots and are the last to become substitutes. A player without
 * a standard slot keeps their current `courtSlot` while it is free.
 */
export function assignCourtSlots(players: readonly SlotCandidate[]): SlotAssignment[] {
  const slotsByPlayerId = new Map<string, number>();
  const freeSlots = new Set(SLOT_FILL_ORDER);
  const getUnassignedPlayers = (): SlotCandidate[] => players.filter(({ id }) => !slotsByPlayerId.has(id));

  function assignSlot(player: SlotCandidate, preferredSlots: number[]): void {
    const slot = preferredSlots.find((candidate) => freeSlots.has(candidate));
    if (slot === undefined || slotsByPlayerId.has(player.id)) return;
    slotsByPlayerId.set(player.id, slot);
    freeSlots.delete(slot);
  }

  for (const [slot, position] of STANDARD_SLOTS) {
    const candidates = getUnassignedPlayers().filter((player) => player.position === position);
    const [player] = sortBy(candidates, (candidate) => candidate.courtSlot !== slot);
    if (player) assignSlot(player, [slot]);
  }

  const remainingStarters = getUnassignedPlayers().slice(0, freeSlots.size);
  for (const player of remainingStarters) if (player.position === "libero") assignSlot(player, BACK_ROW_SLOTS);
  for (const player of remainingStarters) if (player.courtSlot) assignSlot(player, [player.courtSlot]);
  for (const player of remainingStarters) assignSlot(player, SLOT_FILL_ORDER);

  return players.map(({ id }) => ({ playerId: id, courtSlot: slotsByPlayerId.get(id) ?? null }));
}
