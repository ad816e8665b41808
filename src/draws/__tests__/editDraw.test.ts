import { getLineup, toParticipant } from "../createDraw";
import { addLateArrival, removeLeaver, suggestReplacement, swapPlayers } from "../editDraw";
import { buildDraw, createTeam } from "./buildDraw";

const CRITERIA = { options: { skill: true, women: true, position: true } };
const ARRIVAL = toParticipant({ id: "Zoe", name: "Zoe", skill: 4, position: null, isWoman: false });

function getSlots(team) {
  return Object.fromEntries(team.players.map(({ name, courtSlot }) => [name, courtSlot]));
}

describe("swapPlayers", () => {
  test("teammates trade slots", () => {
    const draw = buildDraw([[{ name: "Ana", position: "setter" }, { name: "Ben" }], createTeam("Carla Dev")]);

    expect(getSlots(swapPlayers(draw, "Ana", "Ben").teams[0])).toEqual({ Ben: 1, Ana: 2 });
  });

  test("a setter who changes team takes slot 1", () => {
    const draw = buildDraw([[{ name: "Ana", position: "setter" }, { name: "Ben" }], createTeam("Carla Dev")]);

    expect(getSlots(swapPlayers(draw, "Ana", "Dev").teams[1]).Ana).toBe(1);
  });

  test("a reserve takes the slot of the player who goes out, and the others stay", () => {
    const draw = buildDraw([createTeam("Ana Ben Carla"), createTeam("Dev Elif Finn")], { reserves: createTeam("Gus") });

    expect(getSlots(swapPlayers(draw, "Gus", "Ben").teams[0])).toEqual({ Ana: 1, Gus: 2, Carla: 3 });
  });
});

describe("addLateArrival", () => {
  test("joins the weaker of two short teams", () => {
    const draw = buildDraw([createTeam("Ana Ben", [4, 4]), createTeam("Carla Dev", [3, 3])]);

    expect(getLineup(addLateArrival(draw, ARRIVAL, CRITERIA))).toEqual([
      ["Ana", "Ben"],
      ["Carla", "Dev", "Zoe"],
    ]);
  });

  test("joins the smaller team even when it is stronger", () => {
    const draw = buildDraw([createTeam("Ana Ben", [5, 5]), createTeam("Carla Dev Elif", [1, 1, 1])], { perTeam: 6 });

    expect(getLineup(addLateArrival(draw, ARRIVAL, CRITERIA))[0]).toContain("Zoe");
  });

  test("follows a pair rule ahead of skill", () => {
    const draw = buildDraw([createTeam("Ana Ben", [4, 4]), createTeam("Carla Dev", [3, 3])]);
    const pairRules = [{ playerIds: ["Ana", "Zoe"], type: "together" }];

    expect(getLineup(addLateArrival(draw, ARRIVAL, { ...CRITERIA, pairRules }))[0]).toContain("Zoe");
  });

  test("becomes a reserve when the teams are full", () => {
    const draw = buildDraw([createTeam("Ana Ben"), createTeam("Carla Dev")], { perTeam: 2 });

    expect(addLateArrival(draw, ARRIVAL, CRITERIA)).toEqual({ ...draw, reserves: [ARRIVAL] });
  });
});

describe("early leavers", () => {
  const teams = [createTeam("Ana Ben", [5, 2]), createTeam("Carla Dev", [4, 3])];

  test("the suggested reserve keeps the skill gap smallest", () => {
    const draw = buildDraw(teams, { reserves: createTeam("Elif Finn Gus", [1, 5, 3]) });

    expect(suggestReplacement(draw, "Ana", CRITERIA).name).toBe("Finn");
  });

  test("a reserve who sits out by choice is not suggested", () => {
    const draw = buildDraw(teams, { reserves: [{ name: "Finn", isSittingOut: true }] });

    expect(suggestReplacement(draw, "Ana", CRITERIA)).toBeNull();
  });

  test("the leaver does not become a reserve", () => {
    const draw = removeLeaver(buildDraw(teams, { reserves: createTeam("Finn") }), "Ana", "Finn");

    expect([getLineup(draw), draw.reserves]).toEqual([
      [
        ["Finn", "Ben"],
        ["Carla", "Dev"],
      ],
      [],
    ]);
  });
});
