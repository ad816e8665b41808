import { buildDraw, buildPlayers, insertGroup, insertLeague } from "@/__tests__/support/builders";
import { createTestDatabase } from "@/__tests__/support/database";
import { createMatches, getMatch, updateMatch } from "@/matches/repository";

import { DEFAULT_LEAGUE_INPUT } from "../leagueInput";
import { createGameNight, deleteLeague, deleteTeam, listLeagues, updateLeague } from "../repository";

async function createLeagueWithMatch(eventLog) {
  const testDatabase = await createTestDatabase();
  return { ...testDatabase, ...(await testDatabase.database.write((sql) => insertLeague(sql, { eventLog }))) };
}

test.each([
  ["a scheduled match takes", "", 3],
  ["a started match does not take", "h", 5],
])("%s the league's new format", async (_title, eventLog, expected) => {
  const { database, leagueId, matchId } = await createLeagueWithMatch(eventLog);

  await database.write((sql) =>
    updateLeague(sql, leagueId, { ...DEFAULT_LEAGUE_INPUT, name: "Winter league", bestOf: 3 }),
  );

  expect((await database.read((sql) => getMatch(sql, matchId))).bestOf).toBe(expected);
});

test("a team with matches cannot be deleted", async () => {
  const { database, homeTeamId } = await createLeagueWithMatch("");

  await expect(database.write((sql) => deleteTeam(sql, homeTeamId))).rejects.toThrow("FOREIGN KEY");
});

test("a team cannot play itself", async () => {
  const { database, leagueId, homeTeamId } = await createLeagueWithMatch("");

  await expect(
    database.write((sql) => createMatches(sql, leagueId, [{ homeTeamId, awayTeamId: homeTeamId, date: "2027-01-12" }])),
  ).rejects.toThrow("CHECK");
});

test("exchanging the teams of a finished match changes its winner", async () => {
  const { database, matchId, homeTeamId, awayTeamId, selectRows } = await createLeagueWithMatch("(25-20,25-20,25-20)");

  await database.write((sql) => updateMatch(sql, matchId, { homeTeamId: awayTeamId, awayTeamId: homeTeamId }));

  expect(await selectRows("SELECT winnerTeamId FROM matches")).toEqual([{ winnerTeamId: awayTeamId }]);
});

test("deleting a league deletes its teams, matches and sets", async () => {
  const { database, leagueId, selectRows } = await createLeagueWithMatch("(25-20)");

  await database.write((sql) => deleteLeague(sql, leagueId));

  expect(
    await selectRows("SELECT id FROM leagueTeams UNION SELECT id FROM matches UNION SELECT id FROM setScores"),
  ).toEqual([]);
});

describe("a game night", () => {
  async function listLeaguesAfterGameNight(groupName) {
    const { database } = await createLeagueWithMatch("");
    await database.write(async (sql) =>
      createGameNight(sql, await buildDraw(sql, await insertGroup(sql, buildPlayers(8)), "2020-01-14"), groupName),
    );
    return database.read((sql) => listLeagues(sql, { limit: 20, offset: 0 }));
  }

  test("is listed below an older season league", async () => {
    expect((await listLeaguesAfterGameNight("Tuesday")).map(({ name }) => name)).toEqual([
      "Winter league",
      "Tuesday · 14 Jan 2020",
    ]);
  });

  test("shortens the group's name to fit 40 characters", async () => {
    expect((await listLeaguesAfterGameNight("W".repeat(40)))[1].name).toBe(`${"W".repeat(25)}… · 14 Jan 2020`);
  });
});
