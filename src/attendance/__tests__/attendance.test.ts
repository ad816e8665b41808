import { buildPlayers, insertGroup, insertLeague, insertSession } from "@/__tests__/support/builders";
import { createTestDatabase } from "@/__tests__/support/database";
import { deleteGroup } from "@/groups/repository";
import { deletePlayer } from "@/players/repository";

import { computeAttendanceRates } from "../attendanceRates";
import { changePresence, listAttendeeNames, listSessions } from "../repository";

const DATE = "2027-01-12";
const FIRST_PAGE = { limit: 20, offset: 0 };

async function createSession() {
  const { database } = await createTestDatabase();
  const group = await database.write((sql) => insertGroup(sql, buildPlayers(3)));
  await database.write((sql) => insertSession(sql, group, DATE));
  const owner = { type: "group", id: group.groupId };
  return {
    database,
    ...group,
    owner,
    readSessions: (sessionOwner = owner) => database.read((sql) => listSessions(sql, sessionOwner, FIRST_PAGE)),
  };
}

test("checking in again on the same date reuses the session", async () => {
  const { database, groupId, playerIds, readSessions } = await createSession();

  await database.write((sql) => insertSession(sql, { groupId, playerIds }, DATE));

  expect(await readSessions()).toMatchObject([{ date: DATE, presentCount: 3 }]);
});

test("unticking everyone deletes the session", async () => {
  const { database, owner, playerIds, readSessions } = await createSession();

  await database.write((sql) => changePresence(sql, { owner, date: DATE }, { removedIds: playerIds }));

  expect(await readSessions()).toEqual([]);
});

test("a deleted attendee reads Removed player", async () => {
  const { database, playerIds, readSessions } = await createSession();

  await database.write((sql) => deletePlayer(sql, playerIds[0]));

  const [session] = await readSessions();
  expect(await database.read((sql) => listAttendeeNames(sql, session.id))).toEqual(["Ben", "Carla", "Removed player"]);
});

test("deleting a group deletes its sessions and keeps a linked league's counts", async () => {
  const { database, groupId, playerIds, readSessions } = await createSession();
  const leagueOwner = { type: "league", id: (await database.write((sql) => insertLeague(sql, { groupId }))).leagueId };
  await database.write((sql) => changePresence(sql, { owner: leagueOwner, date: DATE }, { addedIds: playerIds }));

  await database.write((sql) => deleteGroup(sql, groupId));

  expect([await readSessions(), await readSessions(leagueOwner)]).toMatchObject([[], [{ presentCount: 3 }]]);
});

test("sessions before a player joined do not lower the attendance rate", () => {
  const player = { id: "ana", name: "Ana", createdAt: new Date("2027-01-12T20:00").toISOString() };
  const sessions = [
    { date: "2027-01-05", presentIds: [] },
    { date: "2027-01-12", presentIds: ["ana"] },
    { date: "2027-01-19", presentIds: [] },
  ];

  expect(computeAttendanceRates([player], sessions)).toMatchObject([{ attendedCount: 1, sessionCount: 2, rate: 0.5 }]);
});
