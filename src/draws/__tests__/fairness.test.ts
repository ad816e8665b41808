import { getFairnessFigures, getFairnessNotes } from "../fairness";
import { buildDraw, createTeam } from "./buildDraw";

test("the figures state the skill gap and the split of women and setters", () => {
  const draw = buildDraw([
    [
      { name: "Ana", isWoman: true, position: "setter", skill: 5 },
      { name: "Carla", isWoman: true },
    ],
    [{ name: "Ben", position: "setter" }, { name: "Dev" }],
  ]);

  expect(getFairnessFigures(draw)).toEqual([
    { label: "Skill gap 2", isEven: true },
    { label: "Women 2 / 0", isEven: false },
    { label: "A setter each", isEven: true },
  ]);
});

test("even teams get no note", () => {
  expect(getFairnessNotes(buildDraw([createTeam("Ana Ben"), createTeam("Carla Dev")]), [])).toEqual([]);
});

test("a roster that allows no gap of 2 is named as the cause", () => {
  const draw = buildDraw([createTeam("Ana Ben", [5, 1]), createTeam("Carla Dev", [1, 1])]);

  expect(getFairnessNotes(draw, [])).toEqual(["No closer split was found for these players."]);
});

test("an avoidable gap is not blamed on the roster", () => {
  const draw = buildDraw([createTeam("Ana Ben", [5, 5]), createTeam("Carla Dev", [1, 1])]);

  expect(getFairnessNotes(draw, [])).toEqual([expect.stringContaining("can be split more evenly")]);
});

test("only the rule that costs an even spread is named", () => {
  const draw = buildDraw([createTeam("Ana Ben Carla", [5, 5, 1]), createTeam("Dev Elif Finn", [1, 1, 1])]);
  const pairRules = [
    { playerIds: ["Ana", "Ben"], type: "together" },
    { playerIds: ["Carla", "Dev"], type: "apart" },
  ];

  expect(getFairnessNotes(draw, pairRules)).toEqual(["Keeping Ana and Ben together makes the teams less even."]);
});

test("a together pair split between a team and the reserves is named", () => {
  const draw = buildDraw([createTeam("Ana Ben"), createTeam("Carla Dev")], { reserves: createTeam("Elif") });

  expect(getFairnessNotes(draw, [{ playerIds: ["Elif", "Ana"], type: "together" }])).toEqual([
    "Rule not met: Ana and Elif together.",
  ]);
});

test("sizes that differ by more than 1 are stated", () => {
  expect(getFairnessNotes(buildDraw([createTeam("Ana Ben Carla"), createTeam("Dev")]), [])).toEqual([
    "Team sizes are uneven: 3 and 1 players.",
  ]);
});
