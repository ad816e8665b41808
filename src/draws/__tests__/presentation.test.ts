import * as fc from "fast-check";

import { assignTeamColor, DEFAULT_DRAW_SETTINGS, describeTeams } from "../drawSettings";
import { formatLineup } from "../formatLineup";
import { getShortNames } from "../shortNames";
import { buildDraw, createTeam } from "./buildDraw";

function shortenNames(names) {
  return [...getShortNames(names.map((name) => ({ id: name, name, isRemoved: false }))).values()];
}

test.each([
  [14, "2 teams of 6 and 2 reserves"],
  [12, "2 teams of 6"],
  [11, "2 teams of 5–6"],
  [2, "Need 2 more players"],
])("%i players are described as %s", (playerCount, expected) => {
  expect(describeTeams(playerCount, DEFAULT_DRAW_SETTINGS)).toBe(expected);
});

test("picking a color that is in use swaps the two", () => {
  expect(assignTeamColor(["red", "blue", "green"], 0, "green")).toEqual(["green", "blue", "red"]);
});

test.each([
  [
    ["Ana Souza", "Ben Okafor"],
    ["Ana", "Ben"],
  ],
  [
    ["Ben Okafor", "Ben Walsh"],
    ["Ben O.", "Ben W."],
  ],
  [
    ["Ana Souza", "Ana Silva", "Ana"],
    ["Ana Souza", "Ana Silva", "Ana"],
  ],
  [
    ["José Lima", "Jose Ruiz"],
    ["José L.", "Jose R."],
  ],
  [
    ["Ana Maria Souza", "Ana Rita Souza"],
    ["Ana Maria Souza", "Ana Rita Souza"],
  ],
])("%j are shortened to %j", (names, expected) => {
  expect(shortenNames(names)).toEqual(expected);
});

test("distinct names stay distinct when shortened", () => {
  const nameArbitrary = fc
    .array(fc.constantFrom("Ana", "Souza", "Silva", "S.", "S"), { minLength: 1, maxLength: 3 })
    .map((words) => words.join(" "));
  fc.assert(
    fc.property(fc.uniqueArray(nameArbitrary), (names) => expect(new Set(shortenNames(names)).size).toBe(names.length)),
  );
});

test("the lineup as text is alphabetical whatever the skills and their order", () => {
  const teamArbitrary = fc.shuffledSubarray(createTeam("Ana Élif Finn", [1, 5, 3]), { minLength: 3 });
  fc.assert(
    fc.property(teamArbitrary, (team) => {
      const draw = buildDraw([team, createTeam("Dev Ben")], { reserves: createTeam("Hana Gus") });
      expect(formatLineup(draw, "Tuesday")).toBe(
        "Tuesday · 12 January 2027\n\nRed: Ana, Élif, Finn\n\nBlue: Ben, Dev\n\nReserves: Gus, Hana",
      );
    }),
  );
});
