import { foldText, normalizeText } from "@/lib/text";

import { findHeadingStatus, type SignUpStatus } from "./signUpVocabulary";

export type SignUpLine = {
  kind: "blank" | "heading" | "numbered" | "bulleted" | "plain";
  /** The line without its number, bullet or heading label. */
  content: string;
  /** For a heading, the status of the entries that follow. */
  status?: SignUpStatus;
  /** For a number that only a space follows; such a line may be a date or a price instead. */
  bareNumber?: number;
};

const KEYCAP_NUMBER = /(?:\d\ufe0f?\u20e3|🔟)+/gu;
const EMOJI =
  /\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\ufe0e\ufe0f\u20e3✓✗☐★☆]/gu;
const DANGLING_JOINER = /(^|\s)[\u200c\u200d]+/g;
/** "[12/01/27, 19:02] Ana: " or "12/01/27 19:02 - Ana: ", as chat apps prefix copied messages. */
const MESSAGE_PREFIX = /^(?:\[[\d/.:, apmAPM]{9,30}\]|\d{1,2}[/.]\d{1,2}[/.]\d{2,4},? [\d: apmAPM]{4,9}-) [^:]{1,40}: /;
const LATER_NUMBER = /[,;]? (?=\d{1,3} ?[.)-] ?\p{L})/gu;
const NUMBER_PREFIX = /^(?:[*_(#[]{0,2}\d{1,3}(?:[*_]? ?[-–—.):\]°,;]{1,2}[*_]?(?!\d) ?|[*_]? |$|(?=\p{Lu}\p{Ll})))+/u;
const LETTER_PREFIX = /^[a-z]\) /i;
const ROMAN_NUMERAL = /^[ivx]{1,5}(?=[.)] )/gim;
const BULLET_PREFIX = /^(?:[-–—•·◦▪▫‣⁃●○■□►▸➤→+>] ?|\* |\[[ xX]?\] ?)+/;

/** Reduces the many spellings of numbers, styled letters and separators to plain text. */
function cleanLine(rawLine: string): string {
  const line = rawLine
    .replace(KEYCAP_NUMBER, (keycaps) => ` ${keycaps.replace("🔟", "10").replace(/\D/g, "")}. `)
    .replace(/(\d)[ºª]/g, "$1.")
    .replace(/[①-⑳]/g, "$&.")
    .replace(EMOJI, " ")
    .normalize("NFKC")
    // Spreadsheet columns after the name become a remark.
    .replace(/(\p{L}\.?) ?\t/u, "$1 | ");
  return normalizeText(line.replace(DANGLING_JOINER, "$1")).replace(MESSAGE_PREFIX, "");
}

function classifyLine(line: string): SignUpLine {
  if (line === "") return { kind: "blank", content: "" };

  // Strike-through may enclose the number: "~2. Ben~".
  const strikeMarker = line.match(/^~+(?=\d)/)?.[0] ?? "";
  const unbulleted = line.slice(strikeMarker.length).replace(BULLET_PREFIX, "");
  const numberPrefix = (unbulleted.match(NUMBER_PREFIX) ?? unbulleted.match(LETTER_PREFIX))?.[0];
  // Numbering that runs on may include the heading: "13. Waiting list".
  if (numberPrefix && findHeadingStatus(foldText(unbulleted.slice(numberPrefix.length))) === "waitlisted") {
    return { kind: "heading", content: "", status: "waitlisted" };
  }
  if (numberPrefix) {
    const bareNumber = /^\d+ $/.test(numberPrefix) ? Number(numberPrefix) : undefined;
    return { kind: "numbered", content: strikeMarker + unbulleted.slice(numberPrefix.length), bareNumber };
  }

  const [label = "", ...remainder] = unbulleted.replace(/\([^()]*\)/g, "").split(/:| [-–—] /);
  const status = findHeadingStatus(foldText(label));
  if (status) return { kind: "heading", content: remainder.join(":"), status };
  return { kind: unbulleted === line ? "plain" : "bulleted", content: unbulleted };
}

/** Splits "1. Ana 2. Ben", and "In: 1. Ana 2. Ben", into one line per number. */
function splitInlineNumbers(line: string): string[] {
  return line.split(LATER_NUMBER);
}

export function readSignUpLines(text: string): SignUpLine[] {
  // "I." and "V." are initials, unless the list also has a "II.".
  const hasRomanNumerals = /^ii[.)] /im.test(text);
  return (hasRomanNumerals ? text.replace(ROMAN_NUMERAL, "1") : text)
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(cleanLine)
    .flatMap(splitInlineNumbers)
    .map(classifyLine);
}
