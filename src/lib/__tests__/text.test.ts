import { filterByName, getInitials, normalizeText, sortByName, truncateText } from "../text";

test("normalizeText removes invisible characters and extra spaces", () => {
  expect(normalizeText("\u200e  Ana\u00a0\n Souza\u2060 ")).toBe("Ana Souza");
});

test("normalizeText composes accents", () => {
  expect(normalizeText("Ine\u0302s")).toBe("Inês");
});

test("normalizeText keeps emoji sequences", () => {
  expect(normalizeText("Ana 🙋🏽‍♀️")).toBe("Ana 🙋🏽‍♀️");
});

test.each([
  ["joao", "João"],
  ["ŁUK", "Lukasz"],
  ["soren", "Søren"],
  ["o'neil", "O’Neil"],
  ["nguyen", "Nguyễn"],
])("searching %s finds %s", (searchText, name) => {
  expect(filterByName([{ name }, { name: "Ben" }], searchText)).toEqual([{ name }]);
});

test("sortByName ignores case and accents", () => {
  expect(sortByName([{ name: "Zoe" }, { name: "élif" }, { name: "Finn" }]).map(({ name }) => name)).toEqual([
    "élif",
    "Finn",
    "Zoe",
  ]);
});

test("truncateText never splits a surrogate pair", () => {
  expect(truncateText("🏐🏐🏐🏐", 3)).toBe("🏐🏐…");
});

test.each([
  ["Ana Maria Souza", "AS"],
  ["ben", "B"],
  ["🏐", "?"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
