import { screen } from "@testing-library/react-native";

import { TEAM_COLOR_VALUES } from "@/theme";
import { darkColors } from "@/theme/colors";

import { buildPlayers, buildRallies, insertDraw, insertGroup, insertLeague, NAMES } from "./support/builders";
import { readTables } from "./support/database";
import {
  completeCapture,
  drawEveryone,
  getLabels,
  getTeamNames,
  launchApp,
  tapControls,
  typeText,
} from "./support/renderApp";

test("1. Start: a fresh install shows the empty Groups list with a create button", async () => {
  await launchApp();

  expect(screen.getByText("Create your first group")).toBeVisible();
  expect(getLabels(/./)).toEqual(["New group", "Groups", "Leagues", "Settings"]);
});

test("2. Create a group: its card shows the 12 players added", async () => {
  await launchApp();

  await tapControls("New group");
  await typeText("Group name", "Tuesday");
  await tapControls("Create group", "Add player");
  for (const name of NAMES.slice(0, 12)) {
    await typeText("Name", name);
    await tapControls("Save and add another");
  }
  await tapControls("Back", "Back");

  expect(screen.getByLabelText("Tuesday, 12 players · No draws yet")).toBeOnTheScreen();
});

test("3. Balanced draw: each team has 2 women and the skill totals differ by at most 2", async () => {
  const players = buildPlayers(12, (index) => ({ skill: (index % 5) + 1, isWoman: index < 4 }));
  await launchApp((sql) => insertGroup(sql, players));

  await drawEveryone();

  const teams = ["Red", "Blue"].map((teamName) => players.filter(({ name }) => getTeamNames(teamName).includes(name)));
  const [redTotal, blueTotal] = teams.map((team) => team.reduce((total, { skill }) => total + skill, 0));
  expect(teams.map((team) => team.length)).toEqual([6, 6]);
  expect(teams.map((team) => team.filter(({ isWoman }) => isWoman).length)).toEqual([2, 2]);
  expect(Math.abs(redTotal - blueTotal)).toBeLessThanOrEqual(2);
});

test("4. Reserves: 15 players in 2 teams of 6 leave 3 reserves", async () => {
  await launchApp((sql) => insertGroup(sql, buildPlayers(15)));

  await drawEveryone();

  expect(["Red", "Blue", "reserve"].map((teamName) => getTeamNames(teamName).length)).toEqual([6, 6, 3]);
});

test("5. Position spread: each team has one setter, at slot 1", async () => {
  await launchApp((sql) =>
    insertGroup(
      sql,
      buildPlayers(12, (index) => ({ position: index < 2 ? "setter" : null })),
    ),
  );

  await drawEveryone();

  expect(getLabels(/Setter$/)).toEqual([
    expect.stringContaining("Red, slot 1"),
    expect.stringContaining("Blue, slot 1"),
  ]);
});

test("6. Team count limit: the control stops at 4", async () => {
  await launchApp((sql) => insertGroup(sql, buildPlayers(12)));

  await tapControls(/^Tuesday/, "Draw teams", "All", /^Confirm/, "More teams", "More teams", "More teams");

  expect(screen.getByText("12 players: 4 teams of 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("More teams")).toBeDisabled();
});

test("7. Share image: the share sheet opens with a PNG of the team colors and names", async () => {
  const app = await launchApp(async (sql) => insertDraw(sql, await insertGroup(sql, buildPlayers(12))));

  await tapControls(/^Tuesday/, "History", /2 teams/, "Open", "Share image");
  const canvas = screen.getByTestId("capture-content", { includeHiddenElements: true });
  const styles = JSON.stringify(canvas.findAll((node) => node.type === "View").map((node) => node.props.style));
  await completeCapture();

  const [file] = app.files.shareFile.mock.lastCall;
  expect(file).toMatchObject({ name: expect.stringMatching(/\.png$/), mimeType: "image/png" });
  expect(file.content.split("\n")).toEqual(expect.arrayContaining(["Red", "Blue", ...NAMES.slice(0, 12)]));
  expect(TEAM_COLOR_VALUES.filter((hex) => styles.includes(hex))).toEqual(TEAM_COLOR_VALUES.slice(0, 2));
});

test("8. Finish a match: the winner gets 3 points and the history lists the sets", async () => {
  await launchApp(insertLeague);
  const sets = [
    [25, 20],
    [23, 25],
    [25, 18],
    [25, 22],
  ];

  await tapControls("Leagues", /^Winter league/, "New match", "Start scoring");
  for (const [home, away] of sets) {
    await tapControls(...Array(home).fill(/^Point for Spikers/), ...Array(away).fill(/^Point for Net Gain/), "End set");
  }
  expect(screen.getByText("Spikers won")).toBeOnTheScreen();

  await tapControls("Done", "Standings");
  expect(screen.getByLabelText(/^1\. Spikers, 3 points/)).toBeOnTheScreen();

  await tapControls("History", /^Spikers 3–1 Net Gain/);
  const shownPoints = screen.getAllByText(/^\d\d$/).map((text) => Number(text.children[0]));
  expect(shownPoints).toEqual([...sets.map(([home]) => home), ...sets.map(([, away]) => away)]);
});

test("9. Deuce: ending a set at 25–24 warns that a 2-point lead is needed", async () => {
  await launchApp((sql) => insertLeague(sql, { eventLog: buildRallies(24, 24) }));

  await tapControls(/Live · set 1/, /^Point for Spikers/, "End set");

  expect(screen.getByText(/At 25–24, a 2-point lead is needed/)).toBeOnTheScreen();
});

test("10. Attendance: only the 8 checked in are offered, and the session shows 8 present", async () => {
  await launchApp((sql) => insertGroup(sql, buildPlayers(10)));

  await tapControls(/^Tuesday/, "Draw teams", ...NAMES.slice(0, 8), "Confirm 8 players", /^Players, /);
  expect(screen.getAllByRole("checkbox", { name: /^\w+$/ }).map((row) => row.props.accessibilityLabel)).toEqual(
    NAMES.slice(0, 8),
  );

  await tapControls("Done", "Draw", "Back", "Back", "Back", "Attendance");
  expect(screen.getByLabelText(/, 8 present$/)).toBeOnTheScreen();
});

test("11. Backup restore: export, erase and import give back the same data", async () => {
  const app = await launchApp(async (sql) => {
    await insertDraw(sql, await insertGroup(sql, buildPlayers(14)));
    await insertLeague(sql, { eventLog: "(25-20,25-20,25-20)" });
  });

  await tapControls("Settings", /^Export backup/);
  await screen.findByText(/^Last export/);
  const expectedTables = await readTables(app.database);
  const [{ content }] = app.files.shareFile.mock.lastCall;

  await tapControls("Erase all data", "Erase everything");
  await screen.findByText("All data erased");
  expect(await app.selectRows("SELECT * FROM players")).toEqual([]);

  app.files.pickFile.mockResolvedValue({ byteCount: content.length, readText: async () => content });
  await tapControls(/^Import backup/, "Replace my data");
  await screen.findByText("Backup imported");
  expect(await readTables(app.database)).toEqual(expectedTables);
  await tapControls("Groups");
  expect(screen.getByLabelText(/^Tuesday, 14 players · Last draw/)).toBeOnTheScreen();
});

test("12. Theme: dark applies at once and persists after a restart", async () => {
  const app = await launchApp();

  await tapControls("Settings", "Dark", "Groups");
  expect(screen.getByText("Create your first group")).toHaveStyle({ color: darkColors.text });

  await app.restartApp();
  expect(screen.getByText("Create your first group")).toHaveStyle({ color: darkColors.text });
});
