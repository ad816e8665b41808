import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildPlayers, insertDraw, insertGroup, insertSession } from "@/__tests__/support/builders";
import { flushUpdates, launchApp, tapControls, typeText } from "@/__tests__/support/renderApp";

afterEach(() => jest.restoreAllMocks());

test("a double tap on Create group makes one group", async () => {
  const app = await launchApp();
  await tapControls("New group");
  await typeText("Group name", "Tuesday");

  fireEvent.press(screen.getByLabelText("Create group"));
  await tapControls("Create group");

  expect(await app.selectRows("SELECT name FROM groups")).toEqual([{ name: "Tuesday" }]);
});

test("a double tap on Back leaves one screen", async () => {
  await launchApp((sql) => insertGroup(sql, buildPlayers(2)));
  await tapControls(/^Tuesday/, "Draw teams");
  const backButton = screen.getByLabelText("Back");

  act(() => [1, 2].forEach(() => fireEvent.press(backButton)));
  await flushUpdates();

  expect(screen.getByLabelText("Draw teams")).toBeOnTheScreen();
});

test("Android's back button on a sheet asks before discarding typed text", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await launchApp();
  await tapControls("New group");
  await typeText("Group name", "Tues");

  const [, handleBack] = addListener.mock.lastCall;
  await act(async () => handleBack());

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("renaming updates the header", async () => {
  await launchApp((sql) => insertGroup(sql, []));

  await tapControls(/^Tuesday/, "More actions", "Rename group");
  await typeText("Group name", "  Friday   night ");
  await tapControls("Save");

  expect(screen.getByRole("heading", { name: "Friday night" })).toBeOnTheScreen();
});

test("deleting confirms with counts and returns to the list", async () => {
  await launchApp(async (sql) => {
    const group = await insertGroup(sql, buildPlayers(4));
    await insertSession(sql, group);
    await insertDraw(sql, group);
  });

  await tapControls(/^Tuesday/, "More actions", "Delete group");
  expect(screen.getByText(/4 players, 1 draw and 1 session/)).toBeOnTheScreen();
  await tapControls("Delete group");

  expect(screen.getByText("Create your first group")).toBeOnTheScreen();
});

test("a tab that fails to load recovers on Retry", async () => {
  const app = await launchApp((sql) => insertGroup(sql, buildPlayers(2)));
  app.failStatements(/FROM players/);
  await tapControls(/^Tuesday/);
  expect(screen.getByText("Couldn’t load the players")).toBeOnTheScreen();

  app.failStatements(null);
  await tapControls("Retry");

  expect(screen.getByText("Ana")).toBeOnTheScreen();
});
