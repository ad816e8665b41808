const { expect, test } = require("./Preview");

const NAMES = "Ana Ben Carla Dev Elif Finn Gus Hana Ivo Jon Kim Luca Mia Noah Omar Pia Quinn Rafa Sara Tom".split(" ");
const PNG_WIDTH_OFFSET = 16;

async function createGroup(preview) {
  await preview.openPage();
  await preview.tapControls("New group");
  await preview.fillField("Group name", "Tuesday");
  await preview.tapControls("Create group");
}

async function readNames(preview, pattern) {
  const labels = await preview
    .getControl(pattern)
    .evaluateAll((controls) => controls.map((control) => control.ariaLabel));
  return labels.map((label) => label.split(",")[0]);
}

test("from an empty app to a shared image that a reload keeps in the history", async ({ preview, page }) => {
  await createGroup(preview);
  await preview.tapControls("Add player");
  for (const [index, name] of NAMES.slice(0, 12).entries()) {
    await preview.fillField("Name", name);
    await preview.tapControls(`Skill ${(index % 5) + 1}`, "Save and add another");
    await expect(page.getByRole("textbox", { name: "Name" })).toBeEmpty();
  }
  await preview.tapControls("Back", "Draw teams", "All", "Confirm 12 players", "Draw");

  const image = await preview.tapAndDownload("Share image");

  expect(image.name).toMatch(/^evenside-teams-.*\.png$/);
  expect(image.buffer.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(1080);
  await preview.openPage();
  await preview.tapControls(/^Tuesday, 12 players/, "History");
  await expect(preview.getControl(/2 teams · 12 players/)).toBeVisible();
});

test("a game night: paste, draw, late arrival, share, next round, score", async ({ preview }) => {
  await createGroup(preview);
  await preview.tapControls("Draw teams", "Paste list");
  await preview.fillField(
    "Sign-up list",
    `🏐 Tuesday 19h\n${NAMES.map((name, index) => `${index + 1}. ${name} ✅`).join("\n")}`,
  );
  await preview.tapControls("Ana: skill 5", "Check in 20 players", "Confirm 20 players", "More teams", "Draw");

  await preview.tapControls("More actions", /^Add player/, "New player");
  await preview.fillField("Name", "Zoe");
  await preview.tapControls("Add and check in");
  await expect(preview.getControl("Zoe, reserve")).toBeVisible();
  await preview.tapAndDownload("Share image");
  const firstReserves = await readNames(preview, /, reserve$/);

  await preview.tapControls("Redraw");
  await expect(preview.getControl(/^Zoe, \w+, slot/)).toBeVisible();
  expect(new Set([...firstReserves, ...(await readNames(preview, /, reserve$/))]).size).toBe(6);

  await preview.tapControls("More actions", /^Play these teams/, /^The next round/, /^Red vs Blue/);
  await preview.addPoints("Blue", 18);
  await preview.addPoints("Red", 25);
  await preview.tapControls("End set", "Done", "Standings");
  await expect(preview.getControl(/^1\. Red, 3 points/)).toBeVisible();
});

test("a long press and a tap swap two players", async ({ preview }) => {
  await preview.openPage("?sample");
  await preview.tapControls(/^Tuesday/, "History", /2 teams/, "Open");
  await preview
    .getControl(/, Red, slot/)
    .first()
    .waitFor();
  const [redName] = await readNames(preview, /, Red, slot/);

  await preview.longPressControl(/, Red, slot/);
  await preview.tapControls(/, Blue, slot/);

  await expect(preview.getControl(new RegExp(`^${redName}, Blue`))).toBeVisible();
});

test("swiping a row deletes the player after a confirmation", async ({ preview, page }) => {
  await preview.openPage("?sample");
  await preview.tapControls(/^Tuesday/);
  const { x, y, width, height } = await preview.getControl(/^Ben Okafor/).boundingBox();

  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await preview.tapControls("Delete player");

  await expect(preview.getText("17 players · 7 women")).toBeVisible();
});

test("scrolling the history loads the next page", async ({ preview, page }) => {
  await preview.openPage("?sample=long");
  await preview.tapControls("Leagues", /^Metropolitan/, "History");
  await preview
    .getControl(/Final$/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(preview.getControl(/Final$/)).toHaveCount(24, { timeout: 500 });
  }).toPass();
});
