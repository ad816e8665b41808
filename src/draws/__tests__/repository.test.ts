import { buildDraw, buildPlayers, insertDraw, insertGroup, insertSession } from "@/__tests__/support/builders";
import { createTestDatabase } from "@/__tests__/support/database";
import { deleteOwnedSessions } from "@/attendance/repository";
import { deletePlayer, savePlayer } from "@/players/repository";

import { getParticipants } from "../createDraw";
import { getDraw, listRecentDraws, saveDraw } from "../repository";

async function createSavedDraw() {
  const testDatabase = await createTestDatabase();
  const seeded = await testDatabase.database.write(async (sql) => {
    const group = await insertGroup(sql, buildPlayers(14));
    await insertSession(sql, group);
    return { ...group, drawId: await insertDraw(sql, group) };
  });
  const readParticipants = async () =>
    getParticipants(await testDatabase.database.read((sql) => getDraw(sql, seeded.drawId)));
  return { ...testDatabase, ...seeded, readParticipants };
}

test("a saved draw reads back with the same participants", async () => {
  const { database, groupId, playerIds, readParticipants } = await createSavedDraw();

  const expected = getParticipants(await database.read((sql) => buildDraw(sql, { groupId, playerIds })));

  expect(new Set(await readParticipants())).toEqual(new Set(expected));
});

test("a saved draw keeps a player's traits and shows the current name", async () => {
  const {
    database,
    groupId,
    playerIds: [playerId],
    readParticipants,
  } = await createSavedDraw();

  const input = { name: "Anna", skill: 5, position: "setter", isWoman: true, note: "" };
  await database.write((sql) => savePlayer(sql, { groupId, playerId, input, rules: [] }));

  expect((await readParticipants()).find(({ id }) => id === playerId)).toMatchObject({
    name: "Anna",
    skill: 3,
    position: null,
    isWoman: false,
  });
});

test("deleted players stay in the draw as Removed player, also when it is saved again", async () => {
  const { database, playerIds, drawId, readParticipants } = await createSavedDraw();

  await database.write(async (sql) => {
    for (const playerId of playerIds.slice(0, 3)) await deletePlayer(sql, playerId);
    await saveDraw(sql, await getDraw(sql, drawId), drawId);
  });

  const participants = await readParticipants();
  expect([participants.length, participants.filter(({ name }) => name === "Removed player").length]).toEqual([14, 3]);
});

test("a deleted player's name is gone from the database file", async () => {
  const { database, sqlite, playerIds } = await createSavedDraw();

  await database.write((sql) => deletePlayer(sql, playerIds[2]));

  const file = Buffer.from(sqlite.export());
  expect(["Carla", "Elif"].map((name) => file.includes(name))).toEqual([false, true]);
});

test("deleting the session keeps the draw and clears its sessionId", async () => {
  const { database, groupId, selectRows } = await createSavedDraw();
  expect(await selectRows("SELECT sessionId FROM draws")).toEqual([{ sessionId: expect.any(String) }]);

  await database.write((sql) => deleteOwnedSessions(sql, { type: "group", id: groupId }));

  expect(await selectRows("SELECT sessionId FROM draws")).toEqual([{ sessionId: null }]);
});

test("recent draws are newest first and exclude later dates", async () => {
  const { database, groupId, playerIds } = await createSavedDraw();
  const [olderId, newerId] = await database.write(async (sql) => [
    await insertDraw(sql, { groupId, playerIds }, "2020-01-07"),
    await insertDraw(sql, { groupId, playerIds }, "2020-01-14"),
  ]);

  const recentDraws = await database.read((sql) => listRecentDraws(sql, groupId, "2020-01-14"));

  expect(recentDraws.map(({ id }) => id)).toEqual([newerId, olderId]);
});
