import { screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { buildPlayers, insertGroup } from "@/__tests__/support/builders";
import { readTables } from "@/__tests__/support/database";
import { getLabels, launchApp, setClock, tapControls } from "@/__tests__/support/renderApp";
import { darkColors } from "@/theme/colors";

const VERSION_1_TEXT = readFileSync(`${__dirname}/fixtures/version1.json`, "utf8");

async function openSettings(pickedText = VERSION_1_TEXT) {
  const app = await launchApp((sql) => insertGroup(sql, buildPlayers(3)));
  app.files.pickFile.mockResolvedValue(
    pickedText && { byteCount: pickedText.length, readText: async () => pickedText },
  );
  await tapControls("Settings");
  return app;
}

async function importFile() {
  await tapControls(/^Import backup/, "Replace my data");
  await screen.findByLabelText(/^Undo import/);
}

test("the exported file is named after the local date", async () => {
  setClock("2027-01-12T23:30");
  const app = await openSettings();

  await tapControls(/^Export backup/);
  await screen.findByText("Last export 12 Jan");

  expect(app.files.shareFile.mock.lastCall[0].name).toBe("evenside-backup-2027-01-12.json");
});

test("a failed export is not recorded as one", async () => {
  const app = await openSettings();
  app.files.shareFile.mockRejectedValue(new Error("Disk full"));

  await tapControls(/^Export backup/);
  await screen.findByText("Couldn’t export the backup. Try again.");

  expect(screen.getByText("No export yet")).toBeOnTheScreen();
});

test("the preview shows the file's counts beside the phone's", async () => {
  await openSettings();

  await tapControls(/^Import backup/);
  await screen.findByText("Import this backup?");

  expect(getLabels(/^Players, /)).toEqual(["Players, This phone: 3", "Players, Backup: 8"]);
});

test("after an import, screens show the new data and theme", async () => {
  await openSettings();

  await importFile();
  await tapControls("Groups");

  expect(screen.getByText("Terça à noite")).toHaveStyle({ color: darkColors.text });
  expect(screen.queryByText("Tuesday")).toBeNull();
});

test("Undo import works after a restart", async () => {
  const app = await openSettings();
  await importFile();

  await app.restartApp();
  await tapControls("Settings", /^Undo import/, "Swap the data", "Groups");

  expect(await screen.findByLabelText(/^Tuesday, 3 players/)).toBeOnTheScreen();
});

test("a second import says that it replaces the snapshot", async () => {
  await openSettings();
  await importFile();

  await tapControls(/^Import backup/);

  expect(await screen.findByText(/for the last undo is replaced/)).toBeOnTheScreen();
});

test("a refused file names the cause and changes nothing", async () => {
  const app = await openSettings('{"format":"evenside-backup","schemaVersion":99}');
  const expectedTables = await readTables(app.database);

  await tapControls(/^Import backup/);

  expect(await screen.findByText("Backup made by a newer version")).toBeOnTheScreen();
  expect(await readTables(app.database)).toEqual(expectedTables);
});

test("a cancelled picker does nothing", async () => {
  await openSettings(null);
  const expectedLabels = getLabels(/./);

  await tapControls(/^Import backup/);

  expect(getLabels(/./)).toEqual(expectedLabels);
});

test("erasing clears the cached files", async () => {
  const app = await openSettings();

  await tapControls("Erase all data", "Erase everything");
  await screen.findByText("All data erased");

  expect(app.files.clearCache).toHaveBeenCalledTimes(1);
});

test("the reminder appears after 30 days and stays dismissed", async () => {
  setClock("2027-01-01T12:00");
  const app = await launchApp((sql) => insertGroup(sql, []));
  jest.setSystemTime(new Date("2027-01-31T12:00"));
  await app.restartApp();

  await tapControls("Dismiss reminder");
  await app.restartApp();

  expect(screen.queryByText("Export a backup")).toBeNull();
});
