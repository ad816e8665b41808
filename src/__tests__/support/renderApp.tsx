import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { TextInput } from "react-native";

import { App } from "@/App";

import { createTestDatabase } from "./database";
import { createFakeCrashReporter } from "../../../dev/stand-ins/fakeCrashReporter";

function TextDatePicker({ date, onChange }) {
  return <TextInput aria-label="Date input" defaultValue={date} onChangeText={onChange} />;
}

/** The capture stand-in returns the image's text, so that tests can read what it shows. */
async function captureText() {
  const content = screen.getByTestId("capture-content", { includeHiddenElements: true });
  const textNodes = content.findAll((node) => node.type === "Text");
  return textNodes.flatMap((node) => node.children.filter((child) => typeof child === "string")).join("\n");
}

function createServices() {
  return {
    crashReporter: createFakeCrashReporter(),
    files: {
      shareFile: jest.fn(async () => {}),
      saveToPhotos: jest.fn(async () => "saved"),
      pickFile: jest.fn(async () => null),
      clearCache: jest.fn(async () => {}),
    },
    display: {
      hideSplash: jest.fn(),
      applyTheme: jest.fn(),
      setScoreboardMode: jest.fn(),
      captureView: jest.fn(captureText),
    },
    datePicker: { presentation: "inline", Component: TextDatePicker },
    clipboard: { readText: jest.fn(async () => ""), writeText: jest.fn(async () => {}) },
    playHaptic: jest.fn(),
  };
}

/** Lets queued SQL, query notifications and the renders that they cause finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) await act(() => new Promise((resolve) => setTimeout(resolve, 1)));
}

/** Renders the whole app on real SQLite. `seed(sql)` writes the data that exists at launch. */
export async function launchApp(seed = async (_sql) => {}) {
  const testDatabase = await createTestDatabase();
  const seeded = await testDatabase.database.write(seed);
  const services = createServices();
  const onCommit = jest.fn();

  async function renderApp() {
    render(
      <Profiler id="app" onRender={onCommit}>
        <App services={{ ...services, database: testDatabase.reopenDatabase() }} />
      </Profiler>,
    );
    await screen.findByText("Evenside");
    await flushUpdates();
  }

  /** Discards all memory, as when the system kills the app. */
  async function restartApp() {
    screen.unmount();
    await flushUpdates();
    await renderApp();
  }

  await renderApp();
  return { ...testDatabase, ...services, seeded, onCommit, restartApp };
}

export async function findControl(label) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

/** Taps each control in turn, by its accessibility label. */
export async function tapControls(...labels) {
  for (const label of labels) {
    fireEvent.press(await findControl(label));
    await flushUpdates();
  }
}

export async function longPressControl(label) {
  fireEvent(await findControl(label), "longPress");
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(await findControl(label), text);
  await flushUpdates();
}

/** The test renderer has no layout, so this supplies the event that starts a pending capture. */
export async function completeCapture() {
  const options = { includeHiddenElements: true };
  const content = await screen.findByTestId("capture-content", options);
  act(() => content.props.onLayout({ nativeEvent: { layout: { width: 400, height: 700 } } }));
  await waitFor(() => expect(screen.queryByTestId("capture-content", options)).toBeNull());
  await flushUpdates();
}

export function getLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map((element) => element.props.accessibilityLabel ?? element.props["aria-label"]);
}

/** The names on the team `teamName`, or among the reserves for "reserve", on the draw result. */
export function getTeamNames(teamName) {
  return getLabels(new RegExp(`^[^,]+, ${teamName}\\b`))
    .map((label) => label.split(",")[0])
    .sort();
}

/** Returns a function that lists the labels matching `pattern` whose element has rendered since this call. */
export function trackRenders(pattern) {
  const initialProps = new Set(screen.getAllByLabelText(pattern).map((element) => element.props));
  return () =>
    screen
      .getAllByLabelText(pattern)
      .filter((element) => !initialProps.has(element.props))
      .map((element) => element.props.accessibilityLabel);
}

/** Fakes only the clock; timers stay real. */
export function setClock(localDateTime) {
  const timerApis = [
    "setTimeout",
    "clearTimeout",
    "setInterval",
    "clearInterval",
    "setImmediate",
    "clearImmediate",
    "requestAnimationFrame",
    "cancelAnimationFrame",
  ];
  jest.useFakeTimers({
    now: new Date(localDateTime),
    doNotFake: [...timerApis, "nextTick", "queueMicrotask", "performance", "hrtime"],
  });
}

export async function drawEveryone() {
  await tapControls(/^Tuesday/, "Draw teams", "All", /^Confirm/, "Draw");
}
