import { POSITIONS, type Position } from "@/lib/domain";

import type { DrawOptions, DrawPlayer } from "./types";

/** How many women, and players of each position, the teams still lack. */
export type Needs = { women: number; positions: Record<Position, number> };

/** One woman, setter and libero per team, and one player of each other position overall. */
export function getInitialNeeds(teamCount: number, options: DrawOptions): Needs {
  const primaryCount = options.position ? teamCount : 0;
  const secondaryCount = options.position ? 1 : 0;
  return {
    women: options.women ? teamCount : 0,
    positions: {
      setter: primaryCount,
      libero: primaryCount,
      opposite: secondaryCount,
      outside: secondaryCount,
      middle: secondaryCount,
    },
  };
}

export function subtractPlayers(needs: Needs, players: readonly DrawPlayer[]): Needs {
  const result = { women: needs.women, positions: { ...needs.positions } };
  for (const { isWoman, position } of players) {
    if (isWoman && result.women > 0) result.women -= 1;
    if (position && result.positions[position] > 0) result.positions[position] -= 1;
  }
  return result;
}

/** Returns how many `needs` stay unmet when `slotCount` players are chosen optimally from `candidates`. */
export function countUnmetNeeds(needs: Needs, candidates: readonly DrawPlayer[], slotCount: number): number {
  const needCount = POSITIONS.reduce((total, position) => total + needs.positions[position], needs.women);
  if (needCount === 0) return 0;

  const countMetPositions = (players: readonly DrawPlayer[]): number => {
    const { positions } = subtractPlayers(needs, players);
    return POSITIONS.reduce((total, position) => total + needs.positions[position] - positions[position], 0);
  };
  const women = candidates.filter((player) => player.isWoman);
  const coverableCount = Math.min(needs.women, women.length) + countMetPositions(candidates);
  // A woman with a needed position meets two needs with one slot.
  const doubleCount = Math.min(needs.women, countMetPositions(women), slotCount);
  return needCount - Math.min(coverableCount, slotCount + doubleCount);
}
