import { fireEvent, screen } from "@testing-library/react-native";

import { buildPlayers, insertGroup } from "@/__tests__/support/builders";
import { getLabels, launchApp, tapControls, typeText } from "@/__tests__/support/renderApp";

async function openPlayers(players = buildPlayers(3)) {
  const app = await launchApp((sql) => insertGroup(sql, players));
  await tapControls(/^Tuesday/);
  return app;
}

describe("the player form", () => {
  test("a new player starts at skill 3", async () => {
    await openPlayers();

    await tapControls("Add player");

    expect(screen.getByLabelText("Skill 3")).toBeChecked();
  });

  test("an edit shows in the list", async () => {
    await openPlayers();

    await tapControls(/^Ana/, "Skill 5", "Libero", "Woman", "Save");

    expect(screen.getByLabelText("Ana, skill 5, Libero, woman")).toBeOnTheScreen();
  });

  test.each([
    [" \u200b ", "Enter a name"],
    ["A".repeat(41), "Use 40 characters or fewer"],
  ])("the name %j is refused", async (name, message) => {
    await openPlayers();

    await tapControls("Add player");
    await typeText("Name", name);
    await tapControls("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("a duplicate name warns and can be saved", async () => {
    await openPlayers();

    await tapControls("Add player");
    await typeText("Name", "ANA");
    expect(screen.getByText(/^Ana is already in this group/)).toBeOnTheScreen();
    await tapControls("Save");

    expect(getLabels(/^ana,/i)).toHaveLength(2);
  });

  test("a failed save shows an error and keeps what was typed", async () => {
    const app = await openPlayers();
    await tapControls("Add player");
    await typeText("Name", "Zoe");

    app.failStatements(/INSERT INTO players/);
    await tapControls("Save");

    expect(screen.getByText("Couldn’t save the player. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Zoe");
  });

  test("leaving with typed text asks first", async () => {
    await openPlayers();
    await tapControls("Add player");
    await typeText("Name", "Zoe");

    await tapControls("Back", "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Zoe");
  });

  test("a pair rule shows on both players", async () => {
    await openPlayers();

    await tapControls(/^Carla/, "Apart from…", "Ana", "Save", /^Ana/);

    expect(screen.getByText("Apart from Carla")).toBeOnTheScreen();
  });

  test("deleting a player deletes their pair rules", async () => {
    const app = await openPlayers();
    await tapControls(/^Carla/, "Together with…", "Ana", "Save");

    await tapControls(/^Ana/, "Delete player", "Delete player");

    expect([getLabels(/, skill/).length, await app.selectRows("SELECT * FROM pairRules")]).toEqual([2, []]);
  });
});

test("a screen reader can delete a row without swiping", async () => {
  await openPlayers();

  fireEvent(screen.getByLabelText(/^Ben/), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await tapControls("Delete player");

  expect(getLabels(/, skill/)).toEqual(["Ana, skill 3", "Carla, skill 3"]);
});

test("search ignores case and accents", async () => {
  await openPlayers(buildPlayers(3, (index) => (index === 0 ? { name: "Inês" } : {})));

  await typeText("Search", "INES");

  expect(getLabels(/, skill/)).toEqual(["Inês, skill 3"]);
});

describe("pasting a list", () => {
  async function pasteList(text, players = []) {
    const app = await openPlayers(players);
    app.clipboard.readText.mockResolvedValue(text);
    await tapControls("Paste list", "Paste from clipboard");
    return app;
  }

  test("new players are rated on the same screen", async () => {
    await pasteList("1. Zoe ✅\n2. Rafa\n3. ~Tom~");

    await tapControls("Zoe: skill 5", "Zoe: Setter", "Zoe: woman", "Add 2 players");

    expect(getLabels(/, skill/)).toEqual(["Rafa, skill 3", "Zoe, skill 5, Setter, woman"]);
  });

  test("nothing is written before confirming", async () => {
    const app = await pasteList("Zoe\nRafa");

    await tapControls("Zoe: skill 5", "Back", "Discard");

    expect(await app.selectRows("SELECT * FROM players")).toEqual([]);
  });

  test("a row can be renamed", async () => {
    await pasteList("Zeo");

    await tapControls("Correct Zeo");
    await typeText("Name", "Zoe");
    await tapControls("Use as a new player", "Add 1 player");

    expect(getLabels(/, skill/)).toEqual(["Zoe, skill 3"]);
  });

  test("a nickname can be matched with an existing player", async () => {
    await pasteList("Benny", buildPlayers(2));

    await tapControls("Correct Benny", "Choose from the group", "Ben");

    expect(screen.getByText("0 new · 1 already in the group")).toBeOnTheScreen();
  });
});
