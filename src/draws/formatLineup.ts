import { formatLongDate } from "@/lib/dates";
import { sortByName } from "@/lib/text";

import type { Draw } from "./types";

/** Alphabetical, so that the order says nothing about ratings. */
export function formatNames(players: readonly { name: string }[]): string {
  return sortByName(players)
    .map((player) => player.name)
    .join(", ");
}

/** The lineup as a chat message: names only. */
export function formatLineup(draw: Draw, groupName: string): string {
  const sections = [...draw.teams, { name: "Reserves", players: draw.reserves }]
    .filter(({ players }) => players.length > 0)
    .map(({ name, players }) => `${name}: ${formatNames(players)}`);
  return [`${groupName} · ${formatLongDate(draw.date)}`, ...sections].join("\n\n");
}
