import * as fc from "fast-check";

import { parseSignUpList } from "../parseSignUpList";

function summarizeList(text) {
  return parseSignUpList(text)
    .map(({ name, status }) => (status === "confirmed" ? name : `${name} (${status})`))
    .join(", ");
}

test.each([
  ["one name a line", "Ana\r\n\r\n  Ben  \r\n"],
  ["a byte order mark and non-breaking spaces", "\ufeff1.\u00a0Ana\n2.\u00a0Ben"],
  ["commas", "Ana, Ben"],
  ["a conjunction", "Ana and Ben"],
  ["a sentence with a label", "Tonight: Ana, Ben."],
  ["numbers on one line", "1. Ana 2. Ben"],
  ["brackets and hashes", "(1) Ana\n#2 Ben"],
  ["ordinal signs", "1º Ana\n2° Ben"],
  ["circled numbers", "① Ana\n② Ben"],
  ["keycaps", "1️⃣ Ana\n2️⃣Ben"],
  ["letters", "a) Ana\nb) Ben"],
  ["Roman numerals", "I. Ana\nII. Ben"],
  ["bold numbers", "*1.* Ana\n*2 -* Ben"],
  ["bold lines", "*1. Ana*\n_2. Ben_"],
  ["numbers without a separator", "1Ana\n2Ben"],
  ["emoji bullets", "🏐 Ana\n🏐 Ben"],
  ["checkboxes", "[x] Ana\n[ ] Ben"],
  ["styled letters", "1. 𝐀𝐧𝐚\n2. Ｂｅｎ"],
  ["mentions", "1. @Ana\n2. @~Ben"],
  ["empty entries and placeholders", "1. Ana\n2.\n3. ___\n4. xxx\n5. Ben\n6 -"],
  ["paid marks", "1. Ana ✅ pago\n2. Ben - paid, thanks"],
  ["a cross, which says nothing about presence", "1. Ana ❌\n2. Ben"],
  ["remarks with commas", "1. Ana (late, 10 min)\n2. Ben +1"],
  ["amounts", "1. Ana 5€\n2. Ben R$ 10,00"],
  ["a date above the list", "12 January\n18 players max\n1. Ana\n2. Ben"],
  ["times above the list", "19:30\n20-22h\n7.30pm\n1 Ana\n2 Ben"],
  ["a title above plain names", "Tuesday volleyball\nPix: 123456789\n\nAna\nBen\n\nSee you there!"],
  ["a title above a heading", "Os Amigos\n\nConfirmados (2/12):\nAna\nBen"],
  ["bulleted rules above numbers", "- White shirt\n- No street shoes\n\n1. Ana\n2. Ben"],
  ["a name added without its number", "1. Ana\nBen"],
  ["copied chat messages", "[12/01/27, 19:02] Carla: 1. Ana\n2. Ben"],
  ["spreadsheet columns", "1\tAna\t4\tSetter\n2\tBen\t3\tLibero"],
  ["bullets with remarks", "• Where: Town hall\n• Ana – setter\n• Ben: libero"],
  ["team headings", "Team A\n1. Ana\nTeam B\n1. Ben"],
  ["numbered rules below the list", "1. Ana\n2. Ben\n\nRules:\n1. Bring a white shirt"],
  ["role headings", "Setters:\n1. Ana\n\nLiberos:\n1. Ben"],
])("reads %s", (_title, text) => {
  expect(summarizeList(text)).toBe("Ana, Ben");
});

test.each([
  "Waitlist",
  "*WAITING LIST* ⏳",
  "Reserves (2):",
  "--- Subs ---",
  "Lista de espera",
  "Suplentes:",
  "En espera",
  "2. WAITING LIST",
  "Waitlist below this line",
])("%s starts the waiting list", (heading) => {
  expect(summarizeList(`1. Ana\n${heading}\nBen`)).toBe("Ana, Ben (waitlisted)");
});

test.each([
  "Out",
  "Can’t make it:",
  "Not coming",
  "FORA",
  "Não vão:",
  "Ausentes",
  "Bajas",
  "No pueden",
  "People who can’t come",
  "Estão fora",
])("%s starts the declined names", (heading) => {
  expect(summarizeList(`1. Ana\n\n${heading}\n- Ben`)).toBe("Ana, Ben (declined)");
});

test.each([
  "2. ~Ben~",
  "~2. Ben~",
  "2. ~~Ben~~ 🤕",
  "2. B̶e̶n̶",
  "2. Ben (out)",
  "2. Ben - não vai",
  "Out: Ben",
  "Out - Ben",
])("%s is declined", (line) => {
  expect(summarizeList(`1. Ana\n${line}`)).toBe("Ana, Ben (declined)");
});

test("a replacement beside a struck name is confirmed", () => {
  expect(summarizeList("1. ~Ana~ Ben")).toBe("Ana (declined), Ben");
});

test.each([
  "Ana S.",
  "Mary-Jane O’Neil",
  "João Costa e Silva",
  "Domingo",
  "May",
  "Ana 2",
  "Σοφία",
  "प्रिया",
  "محمد علی",
])("%s is kept whole", (name) => {
  expect(summarizeList(`1. ${name}\n2. Ben`)).toBe(`${name}, Ben`);
});

test("a surname that is also a logistics word is kept", () => {
  expect(summarizeList("Ana Court\nBen Price")).toBe("Ana Court, Ben Price");
});

test("an initial at the start of a plain line is not a list number", () => {
  expect(summarizeList("J. Silva\nV. Rao")).toBe("J. Silva, V. Rao");
});

test("any text within the limit gives trimmed, non-empty names without throwing", () => {
  const listUnit = fc.constantFrom(
    "1",
    ".",
    "-",
    "~",
    "*",
    "(",
    ")",
    ":",
    ",",
    " ",
    "\n",
    "\t",
    "Ana",
    "Out",
    "✅",
    "1️⃣",
    "\u200d",
    "\ud83d",
  );
  const textArbitrary = fc.oneof(
    ...["binary", "grapheme", listUnit].map((unit) => fc.string({ unit, maxLength: 4000, size: "max" })),
  );
  fc.assert(
    fc.property(textArbitrary, (text) =>
      parseSignUpList(text).every(({ name }) => name !== "" && name === name.trim()),
    ),
  );
});
