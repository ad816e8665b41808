import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildRallies, buildSets, insertLeague } from "@/__tests__/support/builders";
import {
  completeCapture,
  flushUpdates,
  getLabels,
  launchApp,
  tapControls,
  trackRenders,
  typeText,
} from "@/__tests__/support/renderApp";

const HOME_POINT = /^Point for Spikers/;
const AWAY_POINT = /^Point for Net Gain/;

async function openLeague(eventLog) {
  const app = await launchApp((sql) => insertLeague(sql, { eventLog }));
  await tapControls("Leagues", /^Winter league/);
  return app;
}

async function openScoring(eventLog = "") {
  const app = await openLeague(eventLog);
  await tapControls(/^Spikers vs Net Gain/);
  return app;
}

function getShownScore() {
  return getLabels(/^Point for/)
    .map((label) => label.match(/now (\d+)/)[1])
    .join("–");
}

async function tapRapidly(label, tapCount) {
  const control = screen.getByLabelText(label);
  act(() => Array.from({ length: tapCount }).forEach(() => fireEvent.press(control)));
  await flushUpdates();
}

test("30 rapid taps count 30", async () => {
  const app = await openScoring();

  await tapRapidly(HOME_POINT, 30);

  expect([getShownScore(), await app.selectRows("SELECT home FROM setScores")]).toEqual(["30–0", [{ home: 30 }]]);
});

test("a tap shows before it is stored", async () => {
  const app = await openScoring();
  app.faults.interceptStatement = () => new Promise(() => {});

  await tapControls(HOME_POINT, HOME_POINT);

  expect(getShownScore()).toBe("2–0");
});

test("a point re-renders only the side that changed", async () => {
  await openScoring("hh");
  const getRenderedLabels = trackRenders(/^Point for/);

  await tapControls(HOME_POINT);

  expect(getRenderedLabels()).toEqual(["Point for Spikers, now 3, Serving"]);
});

test("a point causes one React commit", async () => {
  const { onCommit } = await openScoring("hh");
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  onCommit.mockClear();

  await tapControls(HOME_POINT);

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test("killing the app at 24–23 loses nothing, Undo included", async () => {
  const app = await openScoring(buildRallies(23, 23));
  await tapControls(HOME_POINT);

  await app.restartApp();
  await tapControls(/Live · set 1 · 24–23/, "Undo");

  expect(getShownScore()).toBe("23–23");
});

test("a failed write shows an error and the stored score", async () => {
  const app = await openScoring("hh");

  app.failStatements(/INSERT INTO setScores/);
  await tapRapidly(AWAY_POINT, 3);

  expect(screen.getByText(/^Couldn’t save the last tap/)).toBeOnTheScreen();
  expect(getShownScore()).toBe("2–0");
});

test("reopening a match shows the points scored since the list was loaded", async () => {
  await openScoring();

  await tapControls(HOME_POINT, "Back", /Live · set 1$/);

  expect(getShownScore()).toBe("1–0");
});

test("a double tap on End set makes no extra set", async () => {
  const app = await openScoring(buildRallies(25, 20));

  await tapRapidly("End set", 2);

  expect(await app.selectRows("SELECT closed FROM setScores")).toEqual([{ closed: 1 }, { closed: 0 }]);
});

test("a tied set is refused", async () => {
  await openScoring("ha");

  await tapControls("End set", "OK");

  expect(getShownScore()).toBe("1–1");
});

test("a short set can be confirmed", async () => {
  await openScoring("hh");

  await tapControls("End set", "End set anyway");

  expect(screen.getByText("Set 2")).toBeOnTheScreen();
});

test("Finish match with level sets points to End set", async () => {
  await openScoring("hh");

  await tapControls("Finish match");

  expect(screen.getByText(/Use End set/)).toBeOnTheScreen();
});

test("Undo steps back through the finish", async () => {
  await openScoring(`${buildSets([25, 20])}aa`);
  await tapControls("Finish match", "Finish now");
  expect(screen.getByText("Spikers won")).toBeOnTheScreen();

  await tapControls("Undo");

  expect(getShownScore()).toBe("0–2");
});

test("Switch sides mirrors names and points together", async () => {
  await openScoring("hh");

  await tapControls("Switch sides");

  expect(getLabels(/^Point for/)).toEqual(["Point for Net Gain, now 0", "Point for Spikers, now 2, Serving"]);
});

test("a point is announced", async () => {
  await openScoring();

  await tapControls(AWAY_POINT);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Points: Spikers 0, Net Gain 1");
});

test("the screen stays awake only while scoring", async () => {
  const { display } = await openScoring();

  await tapControls("Back");

  expect(display.setScoreboardMode.mock.calls).toEqual([[true], [false]]);
});

test("a forfeit from 2–2 scores 3 points to 0", async () => {
  await openScoring(buildSets([25, 0], [0, 25], [25, 0], [0, 25]));

  await tapControls("More actions", "Forfeit", "Spikers forfeits", "Done", "Standings");

  expect(getLabels(/^\d\. /)).toEqual([
    expect.stringMatching(/^1\. Net Gain, 3 points/),
    expect.stringMatching(/^2\. Spikers, 0 points/),
  ]);
});

test("correcting a finished match updates the table", async () => {
  await openLeague("(25-20,25-20,25-20)");
  await tapControls("Standings", "History", /^Spikers 3–0/, "Correct");

  for (const setNumber of [1, 2, 3]) await typeText(`Set ${setNumber}, Net Gain`, "27");
  await tapControls("Save result", "Standings");

  expect(screen.getByLabelText(/^1\. Net Gain, 3 points/)).toBeOnTheScreen();
});

test("a result is shared as an image", async () => {
  const app = await openLeague("(25-20,25-20,25-20)");

  await tapControls("History", /^Spikers 3–0/, "Share");
  await completeCapture();

  expect(app.files.shareFile.mock.lastCall[0].content).toContain("3–0");
});

test("a match can be deleted while scoring", async () => {
  await openScoring("h");

  await tapControls("More actions", "Delete match", "Delete match");

  expect(screen.getByText("No matches yet")).toBeOnTheScreen();
});
