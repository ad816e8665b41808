import groupBy from "lodash/groupBy";

import { countCharacters, foldText } from "@/lib/text";

import { parseSignUpList, type SignUpEntry } from "./parseSignUpList";
import { EMPTY_PLAYER_INPUT, getNameError } from "./playerInput";
import type { Player, PlayerInput, PlayerTraits } from "./types";

export const MAX_LIST_LENGTH = 20_000;
const MAX_NAME_COUNT = 200;

/** The organizer's corrections to one row. A `playerId` of null means a new player. */
export type RowEdit = Partial<PlayerTraits> & { name?: string; playerId?: string | null; isIncluded?: boolean };

export type SignUpRow = SignUpEntry & {
  /** Stable while other lines of the text change. */
  id: string;
  kind: "matched" | "ambiguous" | "new";
  /** The matched player, or the players to choose from. */
  candidates: Player[];
  traits: PlayerTraits;
  isRepeated: boolean;
  isIncluded: boolean;
};

export type SignUpSelection = { playerIds: string[]; newPlayers: PlayerInput[] };

type Match = Pick<SignUpRow, "kind" | "candidates">;

export function readSignUpList(text: string): { entries: SignUpEntry[]; error: string | null } {
  if (countCharacters(text) > MAX_LIST_LENGTH) {
    return { entries: [], error: "This text is over 20,000 characters. Paste only the list of names." };
  }
  const entries = parseSignUpList(text);
  if (entries.length > MAX_NAME_COUNT) {
    return { entries: [], error: `This list has ${entries.length} names. Paste ${MAX_NAME_COUNT} or fewer at a time.` };
  }
  const isUnreadable = entries.length === 0 && text.trim() !== "";
  return { entries, error: isUnreadable ? "No names found. Put one name on each line." : null };
}

function getNameWords(name: string): string[] {
  return foldText(name).replace(/\./g, " ").trim().split(/ +/);
}

function createMatcher(players: readonly Player[]): (words: string[]) => Match {
  const indexedPlayers = players.map((player) => ({ player, words: getNameWords(player.name) }));
  const playersByFirstName = new Map(Object.entries(groupBy(indexedPlayers, ({ words }) => words[0])));

  return (words) => {
    const namesakes = playersByFirstName.get(words[0]!) ?? [];
    const exactMatches = namesakes.filter((namesake) => namesake.words.join(" ") === words.join(" "));
    // "Ana S" may be Ana Souza, and "Ana Souza" may be a player saved as Ana: the organizer decides.
    const partialMatches = namesakes.filter(
      (namesake) =>
        namesake.words.length === 1 ||
        words
          .slice(1)
          .every((word) => namesake.words.slice(1).some((other) => other.startsWith(word) || word.startsWith(other))),
    );
    const candidates = (exactMatches.length > 0 ? exactMatches : partialMatches).map(({ player }) => player);
    if (candidates.length === 0) return { kind: "new", candidates };
    const isCertain = candidates.length === 1 && (exactMatches.length === 1 || words.length === 1);
    return { kind: isCertain ? "matched" : "ambiguous", candidates };
  };
}

/** Matches `entries` with the roster and applies `edits`, which are keyed by row id. */
export function createSignUpRows(
  entries: readonly SignUpEntry[],
  players: readonly Player[],
  edits: Readonly<Record<string, RowEdit>>,
): SignUpRow[] {
  const findMatch = createMatcher(players);
  const occurrenceCounts = new Map<string, number>();
  const includedIdentities = new Set<string>();

  return entries.map((entry) => {
    const occurrence = (occurrenceCounts.get(entry.name) ?? 0) + 1;
    occurrenceCounts.set(entry.name, occurrence);
    const id = `${occurrence}:${entry.name}`;
    const { name = entry.name, playerId, isIncluded: inclusionEdit, ...traitEdits } = edits[id] ?? {};

    const words = getNameWords(name);
    const match: Match =
      playerId === undefined
        ? findMatch(words)
        : { kind: playerId ? "matched" : "new", candidates: players.filter((player) => player.id === playerId) };
    const identities = { matched: match.candidates[0]?.id, new: words.join(" "), ambiguous: id };
    const identity = `${match.kind}:${identities[match.kind]}`;
    const isRepeated = includedIdentities.has(identity);
    const isIncluded = inclusionEdit ?? (entry.status === "confirmed" && !isRepeated);
    if (isIncluded) includedIdentities.add(identity);

    const { skill, position, isWoman } = { ...EMPTY_PLAYER_INPUT, ...traitEdits };
    return { ...entry, ...match, id, name, traits: { skill, position, isWoman }, isRepeated, isIncluded };
  });
}

/** Returns why `rows` cannot be confirmed yet, or null. */
export function findBlocker(rows: readonly SignUpRow[]): string | null {
  const includedRows = rows.filter((row) => row.isIncluded);
  const ambiguousRow = includedRows.find((row) => row.kind === "ambiguous");
  if (ambiguousRow) return `Choose who “${ambiguousRow.name}” is`;
  return includedRows.some((row) => row.kind === "new" && getNameError(row.name))
    ? "Shorten the name that is too long"
    : null;
}

export function getSelection(rows: readonly SignUpRow[]): SignUpSelection {
  const includedRows = rows.filter((row) => row.isIncluded);
  return {
    playerIds: [...new Set(includedRows.filter((row) => row.kind === "matched").map((row) => row.candidates[0]!.id))],
    newPlayers: includedRows
      .filter((row) => row.kind === "new")
      .map((row) => ({ ...row.traits, name: row.name, note: "" })),
  };
}
