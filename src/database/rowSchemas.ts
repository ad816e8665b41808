import * as z from "zod";

import {
  BEST_OF_VALUES,
  MAX_NAME_LENGTH,
  MAX_TEAM_NAME_LENGTH,
  PAIR_RULE_TYPES,
  PER_TEAM_RANGE,
  POSITIONS,
  RANKING_RULES,
  SET_TARGETS,
  SKILL_RANGE,
  TEAM_COUNT_RANGE,
  THEME_PREFERENCES,
} from "@/lib/domain";
import { countCharacters } from "@/lib/text";
import { TEAM_COLOR_VALUES } from "@/theme/teamPalette";

// Messages on text fields are shown beside form inputs.
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer`)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), "Remove the unreadable characters");
}

function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((name) => name.trim() !== "", "Enter a name");
}

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

function isTeamColorList(text: string): boolean {
  const colors = text.split(",");
  const validColors = new Set(colors.filter((color) => TEAM_COLOR_VALUES.includes(color)));
  return colors.length === TEAM_COUNT_RANGE.max && validColors.size === colors.length;
}

const id = z.string().regex(/^[\w-]{1,64}$/);
const flag = z.literal([0, 1]);
const date = z.iso.date();
const timestamp = z.iso.datetime();
const color = z.enum(TEAM_COLOR_VALUES);
const name = createNameSchema(MAX_NAME_LENGTH);
const teamName = createNameSchema(MAX_TEAM_NAME_LENGTH);
const playerTraits = { skill: createRangeSchema(SKILL_RANGE), position: z.enum(POSITIONS).nullable(), isWoman: flag };
const matchFormat = { bestOf: z.literal(BEST_OF_VALUES), setTarget: z.literal(SET_TARGETS) };
const drawSettings = {
  teamCount: createRangeSchema(TEAM_COUNT_RANGE),
  perTeam: createRangeSchema(PER_TEAM_RANGE),
  balanceSkill: flag,
  balanceWomen: flag,
  balancePosition: flag,
};

/** One schema for each table of user data. A table follows the tables that it references. */
export const ROW_SCHEMAS = {
  settings: z.object({
    theme: z.enum(THEME_PREFERENCES),
    lastBackupAt: timestamp.nullable(),
    reminderDismissedAt: timestamp.nullable(),
  }),
  groups: z.object({ id, name, createdAt: timestamp, updatedAt: timestamp }),
  players: z.object({
    id,
    groupId: id,
    name,
    ...playerTraits,
    note: createTextSchema(200).nullable(),
    createdAt: timestamp,
  }),
  pairRules: z.object({ firstPlayerId: id, secondPlayerId: id, type: z.enum(PAIR_RULE_TYPES) }),
  leagues: z.object({
    id,
    groupId: id.nullable(),
    name,
    season: createTextSchema(20),
    ...matchFormat,
    rankingRule: z.enum(RANKING_RULES),
    isGameNight: flag,
    createdAt: timestamp,
  }),
  attendanceSessions: z.object({ id, ownerType: z.enum(["group", "league"]), ownerId: id, date }),
  attendanceEntries: z.object({ sessionId: id, playerId: id.nullable() }),
  drawSettings: z.object({ groupId: id, ...drawSettings, teamColors: z.string().refine(isTeamColorList) }),
  draws: z.object({
    id,
    groupId: id,
    sessionId: id.nullable(),
    date,
    createdAt: timestamp,
    ...drawSettings,
    seed: z.int(),
  }),
  drawTeams: z.object({
    id,
    drawId: id,
    teamIndex: createRangeSchema({ min: 0, max: TEAM_COUNT_RANGE.max - 1 }),
    name: teamName,
    color,
    avgSkill: z.number().min(0).max(SKILL_RANGE.max),
  }),
  drawTeamPlayers: z.object({
    teamId: id,
    playerId: id.nullable(),
    courtSlot: createRangeSchema({ min: 1, max: 6 }).nullable(),
    ...playerTraits,
  }),
  drawReserves: z.object({ drawId: id, playerId: id.nullable(), ...playerTraits, isSittingOut: flag }),
  leagueTeams: z.object({ id, leagueId: id, teamIndex: z.int().min(0), name: teamName, color }),
  matches: z.object({
    id,
    leagueId: id,
    homeTeamId: id,
    awayTeamId: id,
    date,
    matchIndex: z.int().min(0),
    ...matchFormat,
    status: z.enum(["scheduled", "live", "finished"]),
    winnerTeamId: id.nullable(),
    forfeitingTeamId: id.nullable(),
    finishedAt: timestamp.nullable(),
    eventLog: z.string(),
  }),
  setScores: z.object({
    id,
    matchId: id,
    number: createRangeSchema({ min: 1, max: 5 }),
    home: z.int().min(0),
    away: z.int().min(0),
    closed: flag,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Name extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Name]>;
export type Tables = { [Name in TableName]: Row<Name>[] };

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export function getColumnNames(tableName: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[tableName].shape);
}

export function toFlag(value: boolean): 0 | 1 {
  return value ? 1 : 0;
}

/** Returns the message to show beside a form input, or null when `value` satisfies `schema`. */
export function getFieldError(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}
