import times from "lodash/times";

import { createRandom } from "@/draws/engine/random";
import { POSITIONS, type Position } from "@/lib/domain";
import type { PlayerInput } from "@/players/types";
import type { Sql } from "@/services";

import { generateGroup, generateLeague } from "./generateHistory";

// All names are invented.
const ROSTER: [name: string, skill: number, position: Position | null, isWoman: boolean][] = [
  ["Ana Souza", 4, "setter", true],
  ["Ben Okafor", 5, "outside", false],
  ["Carla Ruiz", 3, "libero", true],
  ["Dev Patel", 2, null, false],
  ["Elif Kaya", 4, "middle", true],
  ["Finn Moore", 3, "opposite", false],
  ["Gus Lima", 1, null, false],
  ["Hana Sato", 3, "outside", true],
  ["Ivo Novak", 4, "opposite", false],
  ["Jon Berg", 3, "middle", false],
  ["Kim Lee", 2, "outside", true],
  ["Luca Conti", 4, "setter", false],
  ["Mia Fischer", 3, null, true],
  ["Noah Klein", 2, null, false],
  ["Omar Haddad", 5, "outside", false],
  ["Inês Araújo", 2, "libero", true],
  ["Ben Walsh", 3, "middle", false],
  ["Tomás Vidal", 3, "setter", false],
];

const PLAYERS: PlayerInput[] = ROSTER.map(([name, skill, position, isWoman]) => ({
  name,
  skill,
  position,
  isWoman,
  note: "",
}));

const LONG_NAME_PLAYERS: PlayerInput[] = times(40, (index) => ({
  name:
    index % 2 === 0
      ? `Maria Magdalena Wolfeschlegel ${index + 10} Almeida`
      : `Wilhelmina-Konstantina-Bartholomeusson${index + 10}`,
  skill: (index % 5) + 1,
  position: POSITIONS[index % 7] ?? null,
  isWoman: index % 3 === 0,
  note: "",
}));

async function loadTypicalClub(sql: Sql): Promise<void> {
  const random = createRandom(2027);
  const weekly = { intervalDays: 7, teamCount: 2 };
  const groupId = await generateGroup(
    sql,
    { ...weekly, name: "Tuesday", players: PLAYERS, sessionCount: 14, minTurnout: 12, perTeam: 6 },
    random,
  );
  await generateGroup(
    sql,
    { ...weekly, name: "Beach crew", players: PLAYERS.slice(3, 12), sessionCount: 3, minTurnout: 6, perTeam: 4 },
    random,
  );
  await generateGroup(
    sql,
    { ...weekly, name: "Office", players: PLAYERS.slice(4), sessionCount: 0, minTurnout: 0, perTeam: 6 },
    random,
  );
  const teamNames = ["Spikers", "Net Gain", "Block Party", "Dig It", "Free Ball"];
  await generateLeague(
    sql,
    { name: "Winter league", season: "Indoor", groupId, teamNames, finishedCount: 10, hasLiveMatch: true },
    random,
  );
}

/** Every name at its maximum length, in the largest draw. */
async function loadLongNameClub(sql: Sql): Promise<void> {
  const random = createRandom(2027);
  const name = "Wednesday Evening Mixed Volleyball Group";
  const groupId = await generateGroup(
    sql,
    { name, players: LONG_NAME_PLAYERS, sessionCount: 12, intervalDays: 7, minTurnout: 37, teamCount: 4, perTeam: 9 },
    random,
  );
  await sql.runStatement("UPDATE groups SET createdAt = (SELECT min(createdAt) FROM players)");
  const teamNames = times(6, (index) => `Wolfenbüttel Wanderers Mixed ${index + 1}`);
  await generateLeague(
    sql,
    {
      name: "Metropolitan Mixed Recreational Division",
      season: "Autumn and winter II",
      groupId,
      teamNames,
      finishedCount: 24,
      hasLiveMatch: true,
    },
    random,
  );
}

/** Does nothing when the database already has a group or a league. */
export async function loadSampleClub(sql: Sql, variant: "typical" | "long"): Promise<void> {
  if (await sql.getFirst("SELECT 1 FROM groups UNION ALL SELECT 1 FROM leagues")) return;
  await (variant === "long" ? loadLongNameClub(sql) : loadTypicalClub(sql));
}
