import { screen } from "@testing-library/react-native";

import { buildPlayers, insertGroup, insertLeague } from "@/__tests__/support/builders";
import { launchApp, tapControls, typeText } from "@/__tests__/support/renderApp";

async function openLeague(eventLog = null) {
  const app = await launchApp(async (sql) => {
    await insertGroup(sql, buildPlayers(4));
    return insertLeague(sql, { eventLog });
  });
  await tapControls("Leagues", /^Winter league/);
  return app;
}

test("a team name that differs only in case is refused", async () => {
  await openLeague();

  await tapControls("More actions", /^Teams/, "Add team");
  await typeText("Team name", "spikers");
  await tapControls("Save");

  expect(screen.getByText("Spikers is already in this league")).toBeOnTheScreen();
});

test("a team can be renamed and recolored", async () => {
  await openLeague();

  await tapControls("More actions", /^Teams/, /^Spikers/);
  await typeText("Team name", "Aces");
  await tapControls("Color Teal", "Save");

  expect(screen.getByLabelText("Aces, Teal · 0 matches")).toBeOnTheScreen();
});

test("deleting a team with matches explains why it is refused", async () => {
  await openLeague("");

  await tapControls("More actions", /^Teams/, /^Spikers/, "Delete");

  expect(screen.getByText("Spikers can’t be deleted")).toBeOnTheScreen();
});

test("picking the home team as the away team exchanges the two", async () => {
  await openLeague();

  await tapControls("New match", "Spikers", "Schedule");

  expect(screen.getByLabelText(/^Net Gain vs Spikers/)).toBeOnTheScreen();
});

test("a match can be moved to another date", async () => {
  await openLeague("");

  await tapControls(/^Actions for/, "Edit match", /^Date/);
  await typeText("Date input", "2020-01-07");
  await tapControls("Done", "Save");

  expect(screen.getByLabelText("Spikers vs Net Gain, Tue 7 Jan 2020")).toBeOnTheScreen();
});

test("generating fixtures again offers only the missing match", async () => {
  await openLeague("");

  await tapControls("More actions", "Generate fixtures", "Home and away", "Add 1 match");

  expect(screen.getByLabelText(/^Net Gain vs Spikers/)).toBeOnTheScreen();
});

test("the ranking rule can be changed", async () => {
  const app = await openLeague();

  await tapControls("More actions", /^Edit league/, /^Most wins/, "Save");

  expect(await app.selectRows("SELECT rankingRule FROM leagues")).toEqual([{ rankingRule: "wins" }]);
});

test("linking a group lets its players be checked in", async () => {
  await openLeague();

  await tapControls("Attendance", "Link a group", /^Tuesday/, "Check in players", "All", "Confirm 4 players");

  expect(screen.getByLabelText(/4 present$/)).toBeOnTheScreen();
});

test("deleting confirms with counts and returns to the list", async () => {
  await openLeague("");

  await tapControls("More actions", "Delete league");
  expect(screen.getByText(/2 teams, 1 match and 0 sessions/)).toBeOnTheScreen();
  await tapControls("Delete league");

  expect(screen.getByText("Start a league")).toBeOnTheScreen();
});
