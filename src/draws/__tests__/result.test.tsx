import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildPlayers, insertDraw, insertGroup, insertSession, NAMES } from "@/__tests__/support/builders";
import {
  completeCapture,
  drawEveryone,
  flushUpdates,
  getTeamNames,
  launchApp,
  longPressControl,
  tapControls,
} from "@/__tests__/support/renderApp";

const getMember = (teamName) => getTeamNames(teamName)[0];
const matchPlayer = (name) => new RegExp(`^${name}, `);

async function openResult(players = buildPlayers(14)) {
  const app = await launchApp((sql) => insertGroup(sql, players));
  await drawEveryone();
  return app;
}

async function swapPlayers(firstName, secondName) {
  await longPressControl(matchPlayer(firstName));
  await tapControls(matchPlayer(secondName));
}

async function countRows(app, tableName) {
  return (await app.selectRows(`SELECT * FROM ${tableName}`)).length;
}

test("a returning organizer reaches the share sheet in 6 taps", async () => {
  const app = await launchApp(async (sql) =>
    insertSession(sql, await insertGroup(sql, buildPlayers(12)), "2020-01-07"),
  );

  await tapControls(/^Tuesday/, "Draw teams", "Same as last time", /^Confirm/, "Draw", "Share image");
  await completeCapture();

  expect(app.files.shareFile).toHaveBeenCalledTimes(1);
});

describe("swapping", () => {
  test("a reserve can be swapped onto a team", async () => {
    await openResult();
    const [teamMember, reserve] = [getMember("Red"), getMember("reserve")];

    await swapPlayers(teamMember, reserve);

    expect([getTeamNames("Red").includes(reserve), getTeamNames("reserve").includes(teamMember)]).toEqual([true, true]);
  });

  test("the figures follow a swap", async () => {
    await openResult(buildPlayers(4, (index) => ({ skill: index < 2 ? 5 : 1 })));
    const strongRed = getTeamNames("Red").find((name) => ["Ana", "Ben"].includes(name));
    const weakBlue = getTeamNames("Blue").find((name) => ["Carla", "Dev"].includes(name));

    await swapPlayers(strongRed, weakBlue);

    expect(screen.getByText("Skill gap 8")).toBeOnTheScreen();
  });

  test.each(["Back", "Redraw"])("%s asks before discarding an unsaved swap", async (label) => {
    await openResult();
    await swapPlayers(getMember("Red"), getMember("Blue"));

    await tapControls(label);

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("a swap after saving updates the record", async () => {
    await openResult();
    await tapControls("Save");
    await swapPlayers(getMember("Red"), getMember("Blue"));
    const expectedNames = getTeamNames("Red");

    await tapControls("Back", "Back", "Back", "History", /2 teams/, "Open");

    expect(getTeamNames("Red")).toEqual(expectedNames);
  });
});

describe("saving", () => {
  test("Save and Share at the same moment make one record", async () => {
    const app = await openResult();

    act(() => ["Save", "Save", "Share image"].forEach((label) => fireEvent.press(screen.getByLabelText(label))));
    await completeCapture();
    await tapControls("Saved");

    expect(await countRows(app, "draws")).toBe(1);
  });

  test.each([
    [/^The next round/, 2],
    [/^Replace the saved draw/, 1],
  ])("after a redraw, %s leaves %i records", async (choice, expected) => {
    const app = await openResult();

    await tapControls("Save", "Redraw", "Save", choice);

    expect(screen.getByLabelText("Saved")).toBeOnTheScreen();
    expect(await countRows(app, "draws")).toBe(expected);
  });

  test("a failed save keeps the teams unsaved and on screen", async () => {
    const app = await openResult();

    app.failStatements(/INSERT INTO drawReserves/);
    await tapControls("Save");

    expect(screen.getByText("Couldn’t save the teams. Try again.")).toBeOnTheScreen();
    expect([screen.queryByLabelText("Saved"), getTeamNames("Red").length]).toEqual([null, 6]);
  });

  test("the next round names who sat out and lets them play", async () => {
    await openResult();
    const firstReserves = getTeamNames("reserve");

    await tapControls("Save", "Redraw");

    expect(screen.getByText(`Sat out last time: ${firstReserves.join(", ")}`)).toBeOnTheScreen();
    expect(getTeamNames("reserve").filter((name) => firstReserves.includes(name))).toEqual([]);
  });

  test("a draw can be deleted from the history", async () => {
    await launchApp(async (sql) => insertDraw(sql, await insertGroup(sql, buildPlayers(4))));

    await tapControls(/^Tuesday/, "History", /2 teams/, "Delete", "Delete draw");

    expect(screen.getByText("No draws yet")).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  test("the image holds only the title, teams, slots and names", async () => {
    const app = await openResult(
      buildPlayers(14, (index) => ({ skill: (index % 5) + 1, isWoman: index < 5, note: "Bad knee" })),
    );

    await tapControls("Share image");
    await completeCapture();

    const words = app.files.shareFile.mock.lastCall[0].content.match(/[a-z]+|\d\.\d/gi);
    const month = new Date().toLocaleString("en", { month: "long" });
    expect(new Set(words)).toEqual(
      new Set(["Tuesday", month, "Evenside", "Red", "Blue", "Reserves", ...NAMES.slice(0, 14)]),
    );
  });

  test("sharing works after photo permission is refused", async () => {
    const app = await openResult();
    app.files.saveToPhotos.mockResolvedValue("denied");

    await tapControls("More actions", "Save to photos");
    await completeCapture();
    await tapControls("OK", "Share image");
    await completeCapture();

    expect(app.files.shareFile).toHaveBeenCalledTimes(1);
  });

  test("a failed capture shows an error", async () => {
    const app = await openResult();
    app.display.captureView.mockRejectedValue(new Error("Capture failed"));

    await tapControls("Share image");
    await completeCapture();

    expect(screen.getByText("Couldn’t share the image. Try again.")).toBeOnTheScreen();
  });

  test("Copy as text puts the lineup on the clipboard", async () => {
    const app = await openResult();

    await tapControls("More actions", /^Copy as text/);

    expect(app.clipboard.writeText).toHaveBeenCalledWith(
      expect.stringContaining(`Red: ${getTeamNames("Red").join(", ")}`),
    );
  });
});

describe("arrivals and leavers", () => {
  async function drawWithoutFinn() {
    const app = await launchApp((sql) => insertGroup(sql, buildPlayers(6)));
    await tapControls(/^Tuesday/, "Draw teams", "All", "Finn", /^Confirm/, "Draw");
    return app;
  }

  test("a late arrival joins the short team and nobody else moves", async () => {
    await drawWithoutFinn();
    const expectedTeams = ["Red", "Blue"]
      .map(getTeamNames)
      .map((names) => (names.length === 2 ? [...names, "Finn"].sort() : names));

    await tapControls("More actions", /^Add player/, "Finn");

    expect(["Red", "Blue"].map(getTeamNames)).toEqual(expectedTeams);
  });

  test("a late arrival is checked in", async () => {
    const app = await drawWithoutFinn();

    await tapControls("More actions", /^Add player/, "Finn");

    expect(await countRows(app, "attendanceEntries")).toBe(6);
  });

  test("a replaced leaver stays in the attendance and is not stored as a reserve", async () => {
    const app = await openResult(buildPlayers(13));
    await tapControls("Save");

    await tapControls(matchPlayer(getMember("Red")), /^Left early/, /Keeps the teams fairest$/);
    await flushUpdates();

    expect(
      await Promise.all(["attendanceEntries", "drawTeamPlayers", "drawReserves"].map((name) => countRows(app, name))),
    ).toEqual([13, 12, 0]);
  });
});

test("Play these teams opens a linked league of single sets", async () => {
  const app = await openResult();

  await tapControls("More actions", /^Play these teams/);

  expect(screen.getByLabelText(/^Red vs Blue/)).toBeOnTheScreen();
  expect(await app.selectRows("SELECT groupId, bestOf FROM leagues")).toEqual([
    { groupId: app.seeded.groupId, bestOf: 1 },
  ]);
});
