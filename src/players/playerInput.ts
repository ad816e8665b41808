import { getFieldError, ROW_SCHEMAS } from "@/database/rowSchemas";
import { foldText, normalizeText } from "@/lib/text";

import type { Player, PlayerInput } from "./types";

export const EMPTY_PLAYER_INPUT: PlayerInput = { name: "", skill: 3, position: null, isWoman: false, note: "" };

export function getNameError(name: string): string | null {
  return getFieldError(ROW_SCHEMAS.players.shape.name, normalizeText(name));
}

export function getNoteError(note: string): string | null {
  return getFieldError(ROW_SCHEMAS.players.shape.note, normalizeText(note));
}

export function getDuplicateWarning(name: string, otherPlayers: readonly Player[]): string | null {
  const nameKey = foldText(name);
  const duplicate = otherPlayers.find((player) => foldText(player.name) === nameKey);
  return duplicate ? `${duplicate.name} is already in this group. Add an initial to tell them apart.` : null;
}
