import type { PairRuleType, Position } from "@/lib/domain";

export type PlayerTraits = { skill: number; position: Position | null; isWoman: boolean };

/** Form values, before normalization. */
export type PlayerInput = PlayerTraits & { name: string; note: string };

export type Player = PlayerInput & { id: string; createdAt: string };

/** A pair rule as seen from one of its players. */
export type PartnerRule = { partnerId: string; type: PairRuleType };

type StoredPairRule = { playerIds: [string, string]; type: PairRuleType };

export type Roster = { players: Player[]; pairRules: StoredPairRule[] };

export const REMOVED_PLAYER_NAME = "Removed player";
