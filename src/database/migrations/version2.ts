import type { Migration } from "./types";

/** Leaves a malformed table as it is, so that validation reports it. */
function addColumns(rows: unknown, values: object): unknown {
  return Array.isArray(rows) ? rows.map((row) => ({ ...row, ...values })) : rows;
}

/** Adds pair rules, voluntary reserves and game-night leagues. */
export const version2: Migration = {
  migrateBackup: (tables) => ({
    ...tables,
    pairRules: [],
    drawReserves: addColumns(tables.drawReserves, { isSittingOut: 0 }),
    leagues: addColumns(tables.leagues, { isGameNight: 0 }),
  }),
  script: `
CREATE TABLE pairRules (
  firstPlayerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  secondPlayerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('together', 'apart')),
  PRIMARY KEY (firstPlayerId, secondPlayerId),
  CHECK (firstPlayerId < secondPlayerId)
) STRICT;
CREATE INDEX pairRulesBySecondPlayer ON pairRules (secondPlayerId);

ALTER TABLE drawReserves ADD COLUMN isSittingOut INTEGER NOT NULL DEFAULT 0 CHECK (isSittingOut IN (0, 1));
ALTER TABLE leagues ADD COLUMN isGameNight INTEGER NOT NULL DEFAULT 0 CHECK (isGameNight IN (0, 1));
CREATE INDEX leaguesByRecency ON leagues (isGameNight, createdAt DESC, id);
`,
};
