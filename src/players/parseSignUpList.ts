import { foldText } from "@/lib/text";

import { readSignUpLines, type SignUpLine } from "./signUpLines";
import { findStatus, LOGISTICS_WORD, PAYMENT_SUFFIX, PLACEHOLDER, type SignUpStatus } from "./signUpVocabulary";

export type SignUpEntry = { name: string; status: SignUpStatus };

type Section = { status: SignUpStatus; hasHeading: boolean; lines: SignUpLine[] };

const MAX_WORDS_IN_UNMARKED_NAME = 6;
const SENTENCE_START = /^\S+(?: \p{Ll}+){3}/u;
const BRACKETED_REMARK = /\([^()]*(?:\)|$)|\[[^[\]]*\]/g;
const REMARK_SEPARATOR = / [-–—|] |[:=]| (?=\+ ?\d|R?[$€£]|\d+(?:[.,:h]\d| ?[€$£h]))/;
const STRUCK_TEXT = /(~{1,2}[^~]+~{1,2})/;
const COMBINING_STRIKE = /[\u0335\u0336]/g;
const NAME_SEPARATOR = /[;،、]|,(?!\d)| (?:&|\/|and|\+(?! ?\d)) /;
const FINAL_CONJUNCTION = / [ey] /;

function splitSections(lines: SignUpLine[]): Section[] {
  const sections: Section[] = [{ status: "confirmed", hasHeading: false, lines: [] }];
  for (const line of lines) {
    if (line.status) sections.push({ status: line.status, hasHeading: true, lines: [] });
    sections.at(-1)!.lines.push(line);
  }
  // Unmarked text above an explicit "Confirmed" heading is a title.
  const hasTitle = sections[1]?.status === "confirmed" && sections[0]!.lines.every((line) => line.kind !== "numbered");
  return hasTitle && !sections[0]!.lines.some((line) => line.kind === "bulleted") ? sections.slice(1) : sections;
}

/** Whether an unnumbered line reads as names rather than as a title, a time, a price or a sentence. */
function isNameLine({ kind, content }: SignUpLine): boolean {
  const text = content.replace(BRACKETED_REMARK, "").trim();
  const [firstName = ""] = text.split(kind === "bulleted" ? / [-–—|] |: / : / [-–—|] /);
  const names = firstName.replace(PAYMENT_SUFFIX, "");
  return (
    !/^\W*\d|\d{3}|\d[/:.,h]\d|\d ?(?:h|[ap]m)\b|[:!?¿¡€$£]|www\./i.test(names) &&
    !LOGISTICS_WORD.test(foldText(names)) &&
    names.split(NAME_SEPARATOR).every((name) => name.trim().split(" ").length <= MAX_WORDS_IN_UNMARKED_NAME)
  );
}

/** Drops numbered lines that are not entries: "12 January", "18 players", "1. Bring a white shirt". */
function dropFalseEntries(lines: SignUpLine[]): SignUpLine[] {
  const [firstNumbered, secondNumbered] = lines.filter((line) => line.kind === "numbered");
  return lines.filter((line) => {
    const { kind, content, bareNumber } = line;
    if (kind !== "numbered") return true;
    const nameText = content
      .replace(BRACKETED_REMARK, "")
      .split(REMARK_SEPARATOR)[0]!
      .trim()
      .replace(PAYMENT_SUFFIX, "");
    const isLogistics = LOGISTICS_WORD.test(foldText(nameText));
    if (bareNumber === undefined) return !isLogistics || !SENTENCE_START.test(nameText);
    const isAboveList = line === firstNumbered && bareNumber > 1 && secondNumbered?.bareNumber !== bareNumber + 1;
    return !isAboveList && !isLogistics;
  });
}

/** In a numbered or bulleted section, an unmarked line counts only directly below an entry. */
function selectEntryLines(section: Section): SignUpLine[] {
  const lines = dropFalseEntries(section.lines);
  const marker = (["numbered", "bulleted"] as const).find((kind) => lines.some((line) => line.kind === kind));
  const entryLines: SignUpLine[] = [];
  lines.forEach((line, index) => {
    const isBelowEntry = index > 0 && entryLines.at(-1) === lines[index - 1] && lines[index - 1]!.kind !== "heading";
    const isCandidate = !marker || line.kind === marker || line.kind === "heading" || isBelowEntry;
    if (line.kind === "numbered" || (line.kind !== "blank" && isCandidate && isNameLine(line))) {
      entryLines.push(line);
    }
  });
  return entryLines;
}

function cleanName(text: string): string {
  const name = text
    .replace(/[*_~`"“”@]/g, " ")
    .replace(/\s+/g, " ")
    .trim()
    .replace(PAYMENT_SUFFIX, "");
  const [trimmedName = ""] = name.match(/\p{L}(?:.*[\p{L}\p{M}\p{N}])?\.?/u) ?? [];
  // A period stays only after an initial, as in "Ana S.".
  return / \p{L}\.$/u.test(trimmedName) ? trimmedName : trimmedName.replace(/\.$/, "");
}

function splitNames(text: string): string[] {
  const names = text.split(NAME_SEPARATOR);
  // "e" and "y" also occur inside surnames, so they separate names only at the end of an enumeration.
  return names.length > 1 ? [...names.slice(0, -1), ...names.at(-1)!.split(FINAL_CONJUNCTION)] : names;
}

function parseEntry(text: string, sectionStatus: SignUpStatus): SignUpEntry[] {
  const [nameText = "", ...trailingRemarks] = text.replace(BRACKETED_REMARK, " ").split(REMARK_SEPARATOR);
  const remarks = [...(text.match(BRACKETED_REMARK) ?? []), ...trailingRemarks];
  const remarkStatus = remarks.map((remark) => findStatus(foldText(remark))).find((status) => status !== null);
  const unstruckText = nameText.replace(COMBINING_STRIKE, "");
  const name = cleanName(unstruckText);
  if (name === "" || PLACEHOLDER.test(foldText(name))) return [];
  return [{ name, status: unstruckText === nameText ? (remarkStatus ?? sectionStatus) : "declined" }];
}

function parseLine({ content }: SignUpLine, sectionStatus: SignUpStatus): SignUpEntry[] {
  // Separators inside a remark do not start another name.
  const text = content
    .replace(/@~/g, "")
    .replace(BRACKETED_REMARK, (remark) => remark.split(NAME_SEPARATOR).join(" "))
    .replace(/ [-–—|] .*/, (remark) => remark.split(NAME_SEPARATOR).join(" "));
  // Splitting on a capturing group puts the struck parts at the odd indexes.
  return text
    .split(STRUCK_TEXT)
    .flatMap((part, index) =>
      splitNames(part).flatMap((entryText) => parseEntry(entryText, index % 2 === 1 ? "declined" : sectionStatus)),
    );
}

/** Reads the names in a sign-up list copied from a chat, in order. */
export function parseSignUpList(text: string): SignUpEntry[] {
  return splitSections(readSignUpLines(text)).flatMap((section) =>
    selectEntryLines(section).flatMap((line) => parseLine(line, section.status)),
  );
}
