import { fireEvent, screen } from "@testing-library/react-native";

import { buildPlayers, insertGroup, NAMES } from "@/__tests__/support/builders";
import { getTeamNames, launchApp, tapControls } from "@/__tests__/support/renderApp";

async function openSetup(...checkInTaps) {
  const app = await launchApp((sql) => insertGroup(sql, buildPlayers(14)));
  await tapControls(/^Tuesday/, "Draw teams", ...checkInTaps);
  return app;
}

test("after a skipped check-in, says how many players are missing", async () => {
  await openSetup("Skip check-in", /^Tick the players/, "Ana", "Ben", "Done");

  expect(screen.getByText("Need 2 more players")).toBeOnTheScreen();
  expect(screen.getByLabelText("Draw")).toBeDisabled();
});

test("unticking a player does not change attendance", async () => {
  const app = await openSetup("All", /^Confirm/, /^Players, /, "Ana", "Done");

  expect(screen.getByText("13 players: 2 teams of 6 and 1 reserve")).toBeOnTheScreen();
  expect(await app.selectRows("SELECT * FROM attendanceEntries")).toHaveLength(14);
});

test("a player marked as sitting out is a reserve, also after a redraw", async () => {
  await openSetup("All", /^Confirm/, "More teams", /^Players, /, "Ana sits out", "Done", "Draw", "Redraw");

  expect(getTeamNames("reserve")).toEqual(["Ana"]);
});

test("remembers the group's last settings", async () => {
  const app = await openSetup("All", /^Confirm/, "More teams", "Color Pink", "Women", "Players per team, 6");
  fireEvent(screen.UNSAFE_getByType("RNCPicker"), "change", { nativeEvent: { newValue: 4, newIndex: 2 } });
  await tapControls("Done", "Draw");

  await app.restartApp();
  await tapControls(/^Tuesday/, "Draw teams", /^Confirm/);

  expect(screen.getByText("14 players: 3 teams of 4 and 2 reserves")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pink")).toBeChecked();
  expect(screen.getByLabelText("Women")).not.toBeChecked();
});

test("offers a player who was checked in after going back", async () => {
  await openSetup(...NAMES.slice(0, 4), /^Confirm/, "Back", "Elif", /^Confirm/);

  expect(screen.getByText("5 players: 2 teams of 2–3")).toBeOnTheScreen();
});
