import { render, screen } from "@testing-library/react-native";

import { ErrorBoundary } from "@/crash-reports";
import { updateSettings } from "@/settings/repository";
import { darkColors } from "@/theme/colors";

import { buildPlayers, insertGroup } from "./support/builders";
import { launchApp, tapControls } from "./support/renderApp";
import { createFakeCrashReporter } from "../../dev/stand-ins/fakeCrashReporter";

afterEach(() => jest.restoreAllMocks());

test("the stored theme is applied before the splash hides", async () => {
  const { display } = await launchApp((sql) => updateSettings(sql, { theme: "dark" }));

  const callIndex = display.applyTheme.mock.calls.findIndex(
    ([, backgroundColor]) => backgroundColor === darkColors.background,
  );
  expect(display.applyTheme.mock.invocationCallOrder[callIndex]).toBeLessThan(
    display.hideSplash.mock.invocationCallOrder[0],
  );
});

test("a database that fails to open shows an error, and Retry opens it with its data", async () => {
  const app = await launchApp((sql) => insertGroup(sql, buildPlayers(2)));
  app.failStatements(/./);
  await app.restartApp();
  expect(screen.getByText("Couldn’t open your data")).toBeOnTheScreen();

  app.failStatements(null);
  await tapControls("Retry");

  expect(await screen.findByLabelText(/^Tuesday, 2 players/)).toBeOnTheScreen();
});

test("a database from a newer version asks for an update", async () => {
  await launchApp((sql) => sql.runStatement("UPDATE settings SET schemaVersion = 99"));

  expect(screen.getByText("Update Evenside")).toBeOnTheScreen();
});

describe("a render error", () => {
  const error = new Error("Render failed");

  function renderFailingScreen() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const renderContent = jest.fn(() => {
      throw error;
    });
    const Content = () => renderContent();
    const crashReporter = createFakeCrashReporter();
    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <Content />
      </ErrorBoundary>,
    );
    return { crashReporter, renderContent };
  }

  test("is reported", () => {
    expect(renderFailingScreen().crashReporter.errors).toEqual([error]);
  });

  test("offers a way back", async () => {
    renderFailingScreen().renderContent.mockReturnValue(null);

    await tapControls("Back to start");

    expect(screen.queryByText("Something went wrong")).toBeNull();
  });
});
