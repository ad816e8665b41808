import * as fc from "fast-check";
import countBy from "lodash/countBy";
import times from "lodash/times";

import { generateFixtures } from "../fixtures";

const createTeamIds = (teamCount) => times(teamCount, (index) => `t${index}`);
const countMeetings = (fixtures) =>
  Object.values(countBy(fixtures, ({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId].sort().join()));

function getMaxImbalance(teamIds, fixtures) {
  const [homeCounts, awayCounts] = [countBy(fixtures, "homeTeamId"), countBy(fixtures, "awayTeamId")];
  return Math.max(...teamIds.map((id) => Math.abs((homeCounts[id] ?? 0) - (awayCounts[id] ?? 0))));
}

function assertForSeasons(check) {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), fc.constantFrom(1, 2), (teamCount, legCount) => {
      const teamIds = createTeamIds(teamCount);
      const plan = { legCount, spacing: "weekly", startDate: "2027-01-12" };
      check({
        teamIds,
        plan,
        legCount,
        fixtures: generateFixtures(teamIds, [], plan),
        pairCount: (teamCount * (teamCount - 1)) / 2,
      });
    }),
  );
}

test("every pair meets once per leg", () => {
  assertForSeasons(({ fixtures, pairCount, legCount }) =>
    expect(countMeetings(fixtures)).toEqual(Array(pairCount).fill(legCount)),
  );
});

test("no team plays twice on one date", () => {
  assertForSeasons(({ fixtures }) => {
    const bookings = fixtures.flatMap(({ homeTeamId, awayTeamId, date }) => [date + homeTeamId, date + awayTeamId]);
    expect(new Set(bookings).size).toBe(bookings.length);
  });
});

test("a leg takes the fewest weeks possible, with one bye each for an odd team count", () => {
  assertForSeasons(({ fixtures, teamIds, legCount }) => {
    const weeksPerLeg = teamIds.length % 2 === 0 ? teamIds.length - 1 : teamIds.length;
    expect(new Set(fixtures.map(({ date }) => date)).size).toBe(legCount * weeksPerLeg);
  });
});

test("home and away differ by at most 1 in one leg, and not at all in two", () => {
  assertForSeasons(({ fixtures, teamIds, legCount }) =>
    expect(getMaxImbalance(teamIds, fixtures)).toBeLessThanOrEqual(legCount === 1 ? 1 : 0),
  );
});

test("running it again adds only the missing pairings", () => {
  assertForSeasons(({ fixtures, teamIds, plan, pairCount, legCount }) => {
    const keptFixtures = fixtures.filter((_fixture, index) => index % 3 !== 0);
    expect(countMeetings([...keptFixtures, ...generateFixtures(teamIds, keptFixtures, plan)])).toEqual(
      Array(pairCount).fill(legCount),
    );
  });
});

test("home and away stay balanced when a team joins later", () => {
  assertForSeasons(({ fixtures, teamIds, plan }) => {
    const allTeamIds = [...teamIds, "late"];
    expect(
      getMaxImbalance(allTeamIds, [...fixtures, ...generateFixtures(allTeamIds, fixtures, plan)]),
    ).toBeLessThanOrEqual(1);
  });
});

test.each([
  ["weekly", ["2027-01-12", "2027-01-19", "2027-01-26"]],
  ["oneDay", Array(3).fill("2027-01-12")],
])("%s spacing sets the dates", (spacing, expected) => {
  expect(
    generateFixtures(createTeamIds(3), [], { legCount: 1, spacing, startDate: "2027-01-12" }).map(({ date }) => date),
  ).toEqual(expected);
});
