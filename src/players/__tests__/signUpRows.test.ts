import { createSignUpRows, findBlocker, getSelection, readSignUpList } from "../signUpRows";

const PLAYERS = ["Inês Araújo", "Ben Okafor", "Ben Walsh", "Carla"].map((name) => ({ id: name, name }));

function createRows(text, edits = {}) {
  return createSignUpRows(readSignUpList(text).entries, PLAYERS, edits);
}

test.each([
  ["INES ARAUJO", "matched", ["Inês Araújo"]],
  ["ines", "matched", ["Inês Araújo"]],
  ["Ben", "ambiguous", ["Ben Okafor", "Ben Walsh"]],
  ["Ben W.", "ambiguous", ["Ben Walsh"]],
  ["Carla Ruiz", "ambiguous", ["Carla"]],
  ["Ben Smith", "new", []],
  ["constructor", "new", []],
])("%s is %s", (name, kind, candidateIds) => {
  expect(createRows(name)).toMatchObject([{ kind, candidates: candidateIds.map((id) => ({ id })) }]);
});

test("waitlisted and declined names start unticked", () => {
  expect(createRows("1. Zoe\n2. ~Rafa~\nWaiting list\n3. Tom").map((row) => row.isIncluded)).toEqual([
    true,
    false,
    false,
  ]);
});

test("a name listed twice is added once", () => {
  expect(getSelection(createRows("Zoe\nzoë")).newPlayers).toHaveLength(1);
});

test("an ambiguous row blocks confirmation until a player is picked", () => {
  expect([{}, { "1:Ben": { playerId: "Ben Walsh" } }].map((edits) => findBlocker(createRows("Ben", edits)))).toEqual([
    "Choose who “Ben” is",
    null,
  ]);
});

test("a name over 40 characters blocks confirmation", () => {
  expect(findBlocker(createRows(`1. ${"Z".repeat(41)}`))).toBe("Shorten the name that is too long");
});

test.each([
  ["Ana\n".repeat(201), "This list has 201 names. Paste 200 or fewer at a time."],
  ["a".repeat(20_001), "This text is over 20,000 characters. Paste only the list of names."],
  ["19:30", "No names found. Put one name on each line."],
])("unusable text %# is refused with its cause", (text, error) => {
  expect(readSignUpList(text)).toEqual({ entries: [], error });
});
