import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export type Random = {
  /** Returns an integer from 0 to `count - 1`. */
  getIndex(count: number): number;
  shuffle<Item>(items: readonly Item[]): Item[];
};

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs for nearby seeds are correlated; a jump decorrelates them.
  generator.jump();

  const getIndex = (count: number): number => uniformInt(generator, 0, count - 1);

  function shuffle<Item>(items: readonly Item[]): Item[] {
    const result = [...items];
    for (let index = result.length - 1; index > 0; index -= 1) {
      const otherIndex = getIndex(index + 1);
      [result[index], result[otherIndex]] = [result[otherIndex]!, result[index]!];
    }
    return result;
  }

  return { getIndex, shuffle };
}
