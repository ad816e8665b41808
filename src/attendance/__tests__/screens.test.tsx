import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildPlayers, insertGroup, insertSession } from "@/__tests__/support/builders";
import { flushUpdates, launchApp, setClock, tapControls, trackRenders, typeText } from "@/__tests__/support/renderApp";

const PAST_DATE = "2020-01-07";

/** Six players, of whom Ana and Ben came on `PAST_DATE`. */
async function openGroup() {
  const app = await launchApp(async (sql) => {
    const { groupId, playerIds } = await insertGroup(sql, buildPlayers(6));
    await insertSession(sql, { groupId, playerIds: playerIds.slice(0, 2) }, PAST_DATE);
  });
  await tapControls(/^Tuesday/);
  return app;
}

function getTickedNames() {
  return screen.queryAllByRole("checkbox", { checked: true }).map((row) => row.props.accessibilityLabel);
}

test("ticks survive the app being killed", async () => {
  const app = await openGroup();
  await tapControls("Draw teams", "Carla", "Elif");

  await app.restartApp();
  await tapControls(/^Tuesday/, "Draw teams");

  expect(getTickedNames()).toEqual(["Carla", "Elif"]);
});

test("ticks made before any write finishes are all stored", async () => {
  const app = await openGroup();
  await tapControls("Draw teams");

  act(() => ["Carla", "Dev", "Elif"].forEach((name) => fireEvent.press(screen.getByLabelText(name))));
  await flushUpdates();

  expect([getTickedNames().length, (await app.selectRows("SELECT * FROM attendanceEntries")).length]).toEqual([3, 5]);
});

test("a tick re-renders only its own row", async () => {
  await openGroup();
  await tapControls("Draw teams", "Ana");
  const getRenderedLabels = trackRenders(/^(Ana|Ben|Carla|Dev|Elif|Finn)$/);

  await tapControls("Dev");

  expect(getRenderedLabels()).toEqual(["Dev"]);
});

test("a tick that fails to save is taken back with an error", async () => {
  const app = await openGroup();
  await tapControls("Draw teams", "Ana");

  app.failStatements(/INSERT/);
  await tapControls("Ben");

  expect(screen.getByText("Couldn’t save the check-in. Try again.")).toBeOnTheScreen();
  expect(getTickedNames()).toEqual(["Ana"]);
});

test("Same as last time ticks the previous session's players", async () => {
  await openGroup();

  await tapControls("Draw teams", "Same as last time");

  expect(getTickedNames()).toEqual(["Ana", "Ben"]);
});

test("All can be undone", async () => {
  await openGroup();

  await tapControls("Draw teams", "Dev", "All", "Undo");

  expect(getTickedNames()).toEqual(["Dev"]);
});

test("a name that search does not find can be added and is checked in", async () => {
  await openGroup();
  await tapControls("Draw teams");

  await typeText("Search", "Zoe");
  await tapControls("Add player", "Add and check in");

  expect(getTickedNames()).toEqual(["Zoe"]);
});

test("a pasted list checks in its confirmed names", async () => {
  await openGroup();
  await tapControls("Draw teams", "Paste list");

  await typeText("Sign-up list", "1. carla\n2. Zoe\nWaiting list\n3. Dev");
  await tapControls("Check in 2 players");

  expect(getTickedNames()).toEqual(["Carla", "Zoe"]);
});

test("picking an existing date opens that session", async () => {
  await openGroup();

  await tapControls("Draw teams", "Change date");
  await typeText("Date input", PAST_DATE);
  await tapControls("Done");

  expect(getTickedNames()).toEqual(["Ana", "Ben"]);
});

test("a check-in at 23:55 and a draw at 00:05 are one session", async () => {
  setClock("2027-01-12T23:55");
  const app = await openGroup();
  await tapControls("Draw teams", "All");

  jest.setSystemTime(new Date("2027-01-13T00:05"));
  await tapControls(/^Confirm/, "Draw", "Save");

  const rows = await app.selectRows(
    "SELECT draws.date, sessions.date AS sessionDate FROM draws JOIN attendanceSessions AS sessions ON sessions.id = sessionId",
  );
  expect(rows).toEqual([{ date: "2027-01-12", sessionDate: "2027-01-12" }]);
});

test("Draw teams on a later day opens that day's check-in", async () => {
  setClock("2027-01-12T19:00");
  await openGroup();
  await tapControls("Draw teams", "All", "Back");

  jest.setSystemTime(new Date("2027-01-19T19:00"));
  await tapControls("Draw teams");

  expect(screen.getByText("Tuesday · 19 Jan")).toBeOnTheScreen();
});

test("a check-in left open says that it is for an earlier day when the app returns", async () => {
  setClock("2027-01-12T19:00");
  await openGroup();
  await tapControls("Draw teams");

  jest.setSystemTime(new Date("2027-01-19T19:00"));
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([eventName, listener]) => eventName === "change" && listener("active"),
    ),
  );

  expect(screen.getByText("This check-in is for Tue 12 Jan, not today.")).toBeOnTheScreen();
});

test("a corrected session shows its new count", async () => {
  await openGroup();

  await tapControls("Attendance", /2 present$/, "Correct", "Carla", /^Confirm/);

  expect(screen.getByLabelText(/3 present$/)).toBeOnTheScreen();
});

test("a session can be deleted", async () => {
  await openGroup();

  await tapControls("Attendance", /2 present$/, "Delete", "Delete session");

  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

test("the tab shows each player's attendance rate", async () => {
  await openGroup();

  await tapControls("Draw teams", "Carla", "Back", "Attendance", "By player");

  expect(screen.getAllByText(/%$/).map((text) => text.children[0])).toEqual(["100%", "50%", "50%", "0%", "0%", "0%"]);
});
