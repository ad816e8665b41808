import groupBy from "lodash/groupBy";
import range from "lodash/range";

import { addDays, type CalendarDate } from "@/lib/dates";
import type { Fixture } from "@/matches/types";

export type FixturePlan = { legCount: 1 | 2; spacing: "weekly" | "oneDay"; startDate: CalendarDate };

type Pairing = Omit<Fixture, "date">;

const DAYS_PER_WEEK = 7;

/**
 * One leg by the circle method, round after round; with an odd team count, one team has a bye in each round.
 * The home side depends only on the two indexes, so it stays balanced when teams are appended later.
 */
function createLeg(teamIds: readonly string[]): Pairing[] {
  const roundCount = teamIds.length % 2 === 0 ? teamIds.length - 1 : teamIds.length;
  return range(1, roundCount + 1).flatMap((round) =>
    range(roundCount).flatMap((first) => {
      const opposite = (round - first + roundCount) % roundCount;
      const second = opposite === first ? roundCount : opposite;
      if (second < first || second >= teamIds.length) return [];
      const [home, away] = (first + second) % 2 === 1 ? [first, second] : [second, first];
      return [{ homeTeamId: teamIds[home]!, awayTeamId: teamIds[away]! }];
    }),
  );
}

function getPairKey({ homeTeamId, awayTeamId }: Pairing): string {
  return [homeTeamId, awayTeamId].sort().join();
}

function findMissingPairings(
  teamIds: readonly string[],
  existingFixtures: readonly Fixture[],
  legCount: number,
): Pairing[] {
  const leg = createLeg(teamIds);
  const fixturesByPair = groupBy(existingFixtures, getPairKey);
  const getMeetings = (pairing: Pairing): Pairing[] => fixturesByPair[getPairKey(pairing)] ?? [];
  const firstLeg = leg.filter((pairing) => getMeetings(pairing).length === 0);
  const returnLeg = leg
    .filter((pairing) => legCount === 2 && getMeetings(pairing).length < 2)
    .map((pairing) => getMeetings(pairing)[0] ?? pairing)
    .map(({ homeTeamId, awayTeamId }) => ({ homeTeamId: awayTeamId, awayTeamId: homeTeamId }));
  return [...firstLeg, ...returnLeg];
}

/** Gives each pairing the first week in which neither team has a match on that date. */
function scheduleWeekly(pairings: Pairing[], existingFixtures: readonly Fixture[], startDate: CalendarDate): Fixture[] {
  const weekDates: CalendarDate[] = [];
  const getDate = (weekIndex: number): CalendarDate =>
    (weekDates[weekIndex] ??= addDays(startDate, weekIndex * DAYS_PER_WEEK));
  const getBookings = ({ homeTeamId, awayTeamId }: Pairing, date: CalendarDate): string[] => [
    date + homeTeamId,
    date + awayTeamId,
  ];
  const bookings = new Set(existingFixtures.flatMap((fixture) => getBookings(fixture, fixture.date)));

  return pairings.map((pairing) => {
    let weekIndex = 0;
    while (getBookings(pairing, getDate(weekIndex)).some((booking) => bookings.has(booking))) weekIndex += 1;
    for (const booking of getBookings(pairing, getDate(weekIndex))) bookings.add(booking);
    return { ...pairing, date: getDate(weekIndex) };
  });
}

/** Returns the matches that a round robin of `teamIds` still lacks, in playing order. */
export function generateFixtures(
  teamIds: readonly string[],
  existingFixtures: readonly Fixture[],
  plan: FixturePlan,
): Fixture[] {
  const pairings = findMissingPairings(teamIds, existingFixtures, plan.legCount);
  if (plan.spacing === "weekly") return scheduleWeekly(pairings, existingFixtures, plan.startDate);
  return pairings.map((pairing) => ({ ...pairing, date: plan.startDate }));
}
