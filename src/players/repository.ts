import { toFlag, type Row } from "@/database/rowSchemas";
import { deleteRow, insertRows, updateRow } from "@/database/statements";
import { getTimestamp } from "@/lib/dates";
import { normalizeText, sortByName } from "@/lib/text";
import type { Sql } from "@/services";

import type { PartnerRule, PlayerInput, Roster } from "./types";

function toColumns(input: PlayerInput): Omit<Row<"players">, "id" | "groupId" | "createdAt"> {
  return {
    name: normalizeText(input.name),
    skill: input.skill,
    position: input.position,
    isWoman: toFlag(input.isWoman),
    note: normalizeText(input.note) || null,
  };
}

export async function getRoster(sql: Sql, groupId: string): Promise<Roster> {
  const playerRows = await sql.getAll<Row<"players">>("SELECT * FROM players WHERE groupId = ?", [groupId]);
  const ruleRows = await sql.getAll<Row<"pairRules">>(
    `SELECT pairRules.* FROM pairRules JOIN players ON players.id = firstPlayerId
     WHERE groupId = ? ORDER BY firstPlayerId, secondPlayerId`,
    [groupId],
  );
  return {
    players: sortByName(playerRows.map((row) => ({ ...row, isWoman: row.isWoman === 1, note: row.note ?? "" }))),
    pairRules: ruleRows.map((row) => ({ playerIds: [row.firstPlayerId, row.secondPlayerId], type: row.type })),
  };
}

/** Returns the new ids in the order of `inputs`. */
export async function createPlayers(sql: Sql, groupId: string, inputs: readonly PlayerInput[]): Promise<string[]> {
  const createdAt = getTimestamp();
  const rows = inputs.map((input) => ({ id: sql.createId(), groupId, createdAt, ...toColumns(input) }));
  await insertRows(sql, "players", rows);
  return rows.map((row) => row.id);
}

async function replacePairRules(sql: Sql, playerId: string, rules: readonly PartnerRule[]): Promise<void> {
  await sql.runStatement("DELETE FROM pairRules WHERE ? IN (firstPlayerId, secondPlayerId)", [playerId]);
  const rows = rules.map(({ partnerId, type }) =>
    playerId < partnerId
      ? { firstPlayerId: playerId, secondPlayerId: partnerId, type }
      : { firstPlayerId: partnerId, secondPlayerId: playerId, type },
  );
  await insertRows(sql, "pairRules", rows);
}

export type PlayerForm = { groupId: string; playerId?: string; input: PlayerInput; rules: PartnerRule[] };

/** Updates the player with `playerId`, or creates one when it is absent. */
export async function savePlayer(sql: Sql, { groupId, playerId, input, rules }: PlayerForm): Promise<void> {
  if (playerId) await updateRow(sql, "players", playerId, toColumns(input));
  const [savedId] = playerId ? [playerId] : await createPlayers(sql, groupId, [input]);
  await replacePairRules(sql, savedId!, rules);
}

export function deletePlayer(sql: Sql, playerId: string): Promise<void> {
  return deleteRow(sql, "players", playerId);
}
