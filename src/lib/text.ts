import deburr from "lodash/deburr";
import sortBy from "lodash/sortBy";

// Joiners (U+200C, U+200D) are kept: Persian, Indic scripts and emoji sequences depend on them.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CONTROL_CHARACTERS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;

/** Returns `text` in NFC, without invisible characters, trimmed, and with each whitespace run as one space. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(CONTROL_CHARACTERS_AND_LONE_SURROGATES, " ")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns a comparison key for `text` that ignores case, accents and apostrophe style. */
export function foldText(text: string): string {
  return deburr(normalizeText(text).normalize("NFD"))
    .toLowerCase()
    .replace(/[‘’´`]/g, "'");
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortBy(items, [(item) => foldText(item.name), (item) => item.name]);
}

export function filterByName<Item extends { name: string }>(items: readonly Item[], searchText: string): Item[] {
  const searchKey = foldText(searchText);
  return searchKey === "" ? [...items] : items.filter((item) => foldText(item.name).includes(searchKey));
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  if (countCharacters(text) <= maxLength) return text;
  return `${[...text]
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats `["a", "b", "c"]` as "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function getInitials(name: string): string {
  const initials = name.split(" ").flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [initials[0] ?? "?", initials.slice(1).at(-1) ?? ""].join("").toUpperCase();
}
