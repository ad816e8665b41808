import { computeStandings, formatRatio } from "../standings";

/** `winners` has one letter per set: "h" for 25–20, "a" for 20–25. */
function createMatch(homeTeamId, awayTeamId, winners, overrides = {}) {
  const sets = [...winners].map((winner) => (winner === "h" ? { home: 25, away: 20 } : { home: 20, away: 25 }));
  return { homeTeamId, awayTeamId, bestOf: 5, sets, ...overrides };
}

function computeRows(matches, rankingRule = "points") {
  const teamIds = new Set(matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]));
  return computeStandings({ teams: [...teamIds].map((id) => ({ id, name: id })), matches, rankingRule });
}

const findRow = (rows, teamId) => rows.find((row) => row.teamId === teamId);

test.each([
  ["3–0", "hhh", {}, [3, 0]],
  ["3–1", "hahh", {}, [3, 0]],
  ["3–2", "hahah", {}, [2, 1]],
  ["2–1 in a best of 3", "hah", { bestOf: 3 }, [3, 0]],
  ["a single set", "h", { bestOf: 1 }, [3, 0]],
  ["a best of 5 finished early at 2–1", "hah", {}, [3, 0]],
  ["a forfeit from 2–2", "hahah", { forfeitingTeamId: "B" }, [3, 0]],
])("%s earns its standing points", (_title, winners, overrides, expected) => {
  expect(computeRows([createMatch("A", "B", winners, overrides)]).map((row) => row.standingPoints)).toEqual(expected);
});

describe("ranking rules", () => {
  // A: 2 wins, 4 points. B: 1 win, 4 points, better set ratio. C: 1 win, 5 points.
  const matches = [
    createMatch("A", "X", "hahah"),
    createMatch("A", "Y", "hahah"),
    createMatch("B", "X", "hhh"),
    createMatch("B", "Y", "hahaa"),
    createMatch("C", "X", "hhh"),
    createMatch("C", "Z", "hahaa"),
    createMatch("C", "W", "hahaa"),
  ];

  test.each([
    ["points", "CBA"],
    ["pointsThenWins", "CAB"],
    ["wins", "ACB"],
  ])("%s ranks %s", (rankingRule, expected) => {
    expect(
      computeRows(matches, rankingRule)
        .slice(0, 3)
        .map((row) => row.teamId)
        .join(""),
    ).toBe(expected);
  });

  test("a tie names what decided it", () => {
    expect(
      computeRows(matches)
        .slice(0, 3)
        .map((row) => row.tieBreak),
    ).toEqual([null, null, "setRatio"]);
  });
});

test("a ratio with nothing lost ranks above any other", () => {
  expect(computeRows([createMatch("A", "X", "hahh"), createMatch("B", "Y", "hhh")])[0].teamId).toBe("B");
});

test("0/0 ranks below a positive ratio", () => {
  const rows = computeStandings({
    teams: ["A", "B", "C"].map((id) => ({ id, name: id })),
    matches: [createMatch("C", "B", "hahh")],
    rankingRule: "points",
  });

  expect(rows.map((row) => row.teamId)).toEqual(["C", "B", "A"]);
});

test("ratios that round to the same figure still compare exactly", () => {
  const createSingleSet = (home, away) => ({ bestOf: 1, sets: [{ home, away }] });
  const rows = computeRows([
    createMatch("A", "X", "", createSingleSet(99, 97)),
    createMatch("B", "Y", "", createSingleSet(98, 96)),
  ]);

  expect([formatRatio(99, 97) === formatRatio(98, 96), rows[0].teamId]).toEqual([true, "B"]);
});

test("teams that are level on everything share a rank", () => {
  expect(computeRows([createMatch("A", "X", "hhh"), createMatch("B", "Y", "hhh")]).map((row) => row.rank)).toEqual([
    1, 1, 3, 3,
  ]);
});

test("recent form lists the last five results, oldest first", () => {
  const matches = ["hhh", "aaa", "hhh", "hhh", "hhh", "aaa"].map((winners) => createMatch("A", "B", winners));

  expect(findRow(computeRows(matches), "A").recentForm).toEqual(["lost", "won", "won", "won", "lost"]);
});

test.each([
  [3, 0, "MAX"],
  [0, 0, "0.000"],
  [2, 3, "0.667"],
])("the ratio %i:%i reads %s", (wonCount, lostCount, expected) => {
  expect(formatRatio(wonCount, lostCount)).toBe(expected);
});
