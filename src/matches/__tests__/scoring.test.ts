import * as fc from "fast-check";

import { buildRallies, buildSets } from "@/__tests__/support/builders";

import { EVENTS, undoLastEvent } from "../eventLog";
import { describeSide, getServer, isSideChangeDue } from "../matchSituation";
import { getMatchState, getMatchStatus, replayMatch } from "../replayMatch";
import { classifySet, countWonSets, formatScore, getOpponent, getSetTarget } from "../setRules";
import { parseTypedResult } from "../typedResult";

const BEST_OF_5 = { bestOf: 5, setTarget: 25 };
const TWO_ALL = buildSets([25, 0], [0, 25], [25, 0], [0, 25]);

const replayLog = (eventLog) => replayMatch(eventLog, BEST_OF_5);
const getSets = (eventLog) =>
  replayLog(eventLog)
    .closedSets.map((set) => formatScore(set))
    .join(" ");

test.each([
  [25, 23, "won"],
  [31, 29, "won"],
  [25, 24, "narrowLead"],
  [20, 10, "short"],
  [30, 20, "impossible"],
  [24, 24, "tied"],
])("%i–%i to 25 is %s", (home, away, expected) => {
  expect(classifySet({ home, away }, 25)).toBe(expected);
});

test.each([
  [5, 3, 21],
  [5, 4, 15],
  [3, 2, 15],
  [1, 0, 21],
])("in a best of %i to 21, the set at index %i goes to %i", (bestOf, setIndex, expected) => {
  expect(getSetTarget({ bestOf, setTarget: 21 }, setIndex)).toBe(expected);
});

test.each([
  ["a score below 0", "H"],
  ["ending a tied set", "hae"],
  ["finishing with level sets", `${buildSets([25, 0], [0, 25])}hhhf`],
  ["a point after the finish", `${buildSets([25, 0], [25, 0], [25, 0])}h`],
  ["an unknown code", "?"],
])("%s is refused", (_title, eventLog) => {
  expect(replayLog(eventLog)).toBeNull();
});

test("ending the set that decides the match finishes it", () => {
  expect(replayLog(`${TWO_ALL}${buildSets([13, 15])}`).winner).toBe("away");
});

test("finishing early drops an open set that is not won", () => {
  expect(getSets(`${buildSets([25, 20])}${buildRallies(3, 24)}f`)).toBe("25–20");
});

test("finishing early counts an open set that is won", () => {
  expect(getSets(`${buildRallies(25, 20)}f`)).toBe("25–20");
});

test.each([
  ["before the first point", "x", "0–25 0–25 0–25"],
  ["during a set", `${buildSets([25, 20])}${buildRallies(24, 10)}x`, "25–20 24–26 0–25 0–25"],
  ["at 2–2", `${TWO_ALL}${buildRallies(7, 3)}x`, "25–0 0–25 25–0 0–25 7–15"],
  ["after winning a set that was not yet ended", `${buildRallies(25, 20)}x`, "25–20 0–25 0–25 0–25"],
])("a home forfeit %s gives the away side what it needs", (_title, eventLog, expected) => {
  expect(getSets(eventLog)).toBe(expected);
});

test.each([
  ["the picked side serves first", "S", "away"],
  ["the rally winner serves", "Sh", "home"],
  ["removing a point returns the serve", "ShaA", "home"],
  ["the first server alternates by set", `S${buildSets([0, 25])}`, "home"],
])("%s", (_title, eventLog, expected) => {
  expect(getServer(replayLog(eventLog))).toBe(expected);
});

test.each([
  [buildRallies(24, 22), "Serving · set point"],
  [`${buildRallies(24, 22)}a`, "Set point"],
  [buildRallies(24, 24), null],
  [`${TWO_ALL}${buildRallies(14, 3)}`, "Serving · match point"],
  [buildRallies(25, 3), "Set won"],
])("situation %# of the home side is described", (eventLog, expected) => {
  expect(describeSide(replayLog(eventLog), "home")).toBe(expected);
});

test("the side change is due only as the leader reaches 8 in the deciding set", () => {
  const eventLogs = [
    buildRallies(8, 5),
    ...[buildRallies(7, 5), buildRallies(8, 5), `${buildRallies(8, 5)}a`, buildRallies(8, 8)].map(
      (rallies) => TWO_ALL + rallies,
    ),
  ];

  expect(eventLogs.map((eventLog) => isSideChangeDue(replayLog(eventLog)))).toEqual([false, false, true, false, false]);
});

test("Undo keeps a side switch", () => {
  expect(undoLastEvent("hhm")).toBe("hm");
});

describe("for any sequence of taps and undos", () => {
  const formatArbitrary = fc.record({ bestOf: fc.constantFrom(1, 3, 5), setTarget: fc.constantFrom(15, 21, 25) });
  const tapArbitrary = fc.oneof(
    { weight: 40, arbitrary: fc.constantFrom("h", "a") },
    { weight: 10, arbitrary: fc.constantFrom("undo", "H", "A", "s", "S", "e") },
    { weight: 1, arbitrary: fc.constantFrom("f", "x", "X", "(25-20)") },
  );

  /** Calls `check` with the log after each accepted tap, and with the logs that Undo should return to. */
  function assertForTaps(check) {
    fc.assert(
      fc.property(formatArbitrary, fc.array(tapArbitrary, { maxLength: 150, size: "max" }), (format, taps) => {
        const earlierLogs = [];
        let eventLog = "";
        for (const tap of taps) {
          const nextLog = tap === "undo" ? undoLastEvent(eventLog) : eventLog + tap;
          if (tap !== "undo" && !replayMatch(nextLog, format)) continue;
          const expectedLog = tap === "undo" ? (earlierLogs.pop() ?? "") : nextLog;
          if (tap !== "undo") earlierLogs.push(eventLog);
          eventLog = nextLog;
          check({ state: getMatchState(eventLog, format), eventLog, expectedLog });
        }
      }),
    );
  }

  test("Undo returns to the state before the last tap", () => {
    assertForTaps(({ eventLog, expectedLog }) => expect(eventLog).toBe(expectedLog));
  });

  test("the open score counts the rallies", () => {
    assertForTaps(({ state: { score, rallies } }) => {
      const countRallies = (side) => [...rallies].filter((code) => code === EVENTS.addPoint[side]).length;
      expect(score).toEqual({ home: countRallies("home"), away: countRallies("away") });
    });
  });

  test("every closed set has a winner, and there are no more than the format allows", () => {
    assertForTaps(({ state: { closedSets, format } }) => {
      const { home, away } = countWonSets(closedSets);
      expect(home + away).toBe(closedSets.length);
      expect(closedSets.length).toBeLessThanOrEqual(format.bestOf);
    });
  });

  test("a winner has more sets, and an unfinished match is undecided", () => {
    assertForTaps(({ state: { closedSets, winner, format } }) => {
      const wonSets = countWonSets(closedSets);
      if (winner) expect(wonSets[winner]).toBeGreaterThan(wonSets[getOpponent(winner)]);
      else expect(Math.max(wonSets.home, wonSets.away)).toBeLessThan(format.bestOf / 2);
    });
  });
});

test("picking the server does not make a match live", () => {
  expect([EVENTS.serveFirst.home, EVENTS.addPoint.home].map((eventLog) => getMatchStatus(replayLog(eventLog)))).toEqual(
    ["scheduled", "live"],
  );
});

describe("parseTypedResult", () => {
  const parseRows = (text) =>
    parseTypedResult(
      text
        .split(",")
        .map((row) => row.split("-"))
        .map(([home, away]) => ({ home, away })),
      { bestOf: 3, setTarget: 25 },
    );

  test("accepts spaces, leading zeros and empty rows at the end", () => {
    expect(parseRows(" 25-09,２５-20 ,-")).toEqual({
      error: null,
      warnings: [],
      sets: [
        { home: 25, away: 9 },
        { home: 25, away: 20 },
      ],
    });
  });

  test.each([
    ["-,-", "Enter the score of at least one set."],
    ["25-,25-20", "Set 1 needs two scores from 0 to 99."],
    ["25-20,2.5-20", "Set 2 needs two scores from 0 to 99."],
    ["20-20", "Set 1 is tied. A set needs a winner."],
    ["25-20,20-25", "Sets are level at 1–1. Add the next set."],
    ["25-20,25-20,15-3", "The match was already won before set 3."],
  ])("refuses %s", (text, error) => {
    expect(parseRows(text)).toEqual({ error });
  });

  test("warns about an irregular set and an incomplete match", () => {
    expect(parseRows("25-24").warnings).toEqual([
      expect.stringContaining("2-point lead"),
      expect.stringContaining("isn’t complete"),
    ]);
  });
});
