import * as fc from "fast-check";

import { POSITIONS } from "@/lib/domain";

import { assignCourtSlots } from "..";

function getSlots(positions) {
  return assignCourtSlots(positions.map((position, index) => ({ id: `p${index}`, position }))).map(
    ({ courtSlot }) => courtSlot,
  );
}

test("a standard team takes its rotation slots", () => {
  expect(getSlots(["setter", "opposite", "outside", "outside", "middle", "libero"])).toEqual([1, 4, 2, 5, 3, 6]);
});

test("a second middle takes slot 6 when there is no libero", () => {
  expect(getSlots([null, "middle", "middle"]).slice(1)).toEqual([3, 6]);
});

test("the libero takes slot 6 ahead of a second middle", () => {
  expect(getSlots(["middle", "middle", "libero"])[2]).toBe(6);
});

test("a spare libero goes to the back row", () => {
  expect(getSlots([null, null, null, null, "libero", "libero"]).slice(4)).toEqual([6, 5]);
});

test("the last players without a standard slot are the substitutes", () => {
  expect(getSlots([null, null, null, null, null, null, null, "setter"]).slice(5)).toEqual([null, null, 1]);
});

test("up to six players get distinct slots", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, ...POSITIONS), { maxLength: 9 }), (positions) => {
      const slots = getSlots(positions).filter((slot) => slot !== null);
      expect([slots.length, new Set(slots).size]).toEqual(Array(2).fill(Math.min(6, positions.length)));
    }),
  );
});
