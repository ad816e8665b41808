import { addDays, toCalendarDate } from "../dates";

test("a late evening belongs to the local date, not the UTC one", () => {
  expect(toCalendarDate(new Date("2027-01-12T23:55"))).toBe("2027-01-12");
});

test.each([
  ["2027-03-10", "2027-03-17"],
  ["2027-11-03", "2027-11-10"],
])("a week after %s is %s, across a clock change", (date, expected) => {
  expect(addDays(date, 7)).toBe(expected);
});
