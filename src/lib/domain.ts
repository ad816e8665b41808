export const POSITIONS = ["setter", "opposite", "outside", "middle", "libero"] as const;
export type Position = (typeof POSITIONS)[number];

export const PAIR_RULE_TYPES = ["together", "apart"] as const;
export type PairRuleType = (typeof PAIR_RULE_TYPES)[number];

export const RANKING_RULES = ["points", "pointsThenWins", "wins"] as const;
export type RankingRule = (typeof RANKING_RULES)[number];

export const THEME_PREFERENCES = ["light", "dark", "system"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const BEST_OF_VALUES = [5, 3, 1] as const;
export const SET_TARGETS = [25, 21, 15] as const;

export const SKILL_RANGE = { min: 1, max: 5 };
export const TEAM_COUNT_RANGE = { min: 2, max: 4 };
export const PER_TEAM_RANGE = { min: 2, max: 9 };

export const MAX_NAME_LENGTH = 40;
export const MAX_TEAM_NAME_LENGTH = 30;
