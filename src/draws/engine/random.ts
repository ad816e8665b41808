import { mersenne } from "pure-rand/generator/mersenne";

export type Random = {
  /** Returns an integer from 0 to `count - 1`. */
  getIndex(count: number): number;
  shuffleItems<Item>(items: readonly Item[]): Item[];
};

export function createRandom(seed: number): Random {
  // The faster xoroshiro128+ is unsuitable: from a 32-bit seed its lowest bit is biased, and with it the team order.
  const generator = mersenne(seed);

  // The modulo bias is below count / 2^32.
  const getIndex = (count: number): number => (generator.next() >>> 0) % count;

  function shuffleItems<Item>(items: readonly Item[]): Item[] {
    const result = [...items];
    for (let index = result.length - 1; index > 0; index -= 1) {
      const otherIndex = getIndex(index + 1);
      [result[index], result[otherIndex]] = [result[otherIndex]!, result[index]!];
    }
    return result;
  }

  return { getIndex, shuffleItems };
}
