const { expect, test } = require("./Preview");

const TEAM_NAMES = ["Aces", "Blockers", "Diggers", "Spikers"];

/** The teams of the first open match, the alphabetically earlier one first. */
async function readNextPairing(preview) {
  const label = await preview
    .getControl(/^Actions for/)
    .first()
    .getAttribute("aria-label");
  return label.replace("Actions for ", "").split(" vs ").sort();
}

test("a four-team season, from an empty app to the shared table", async ({ preview }) => {
  await preview.open();
  await preview.tap("Leagues", "New league");
  await preview.fill("League name", "Winter league");
  await preview.page.getByRole("combobox", { name: "Format" }).selectOption("Best of 3");
  await preview.tap("Create league", "Add teams");
  for (const name of TEAM_NAMES) {
    await preview.tap("Add team");
    await preview.fill("Team name", name);
    await preview.tap("Save");
  }
  await preview.tap("Back", "Generate fixtures", "Add 6 matches");

  // The earlier name always wins 2–0. The first match is scored live and the others are typed in.
  const [liveWinner, liveLoser] = await readNextPairing(preview);
  await preview.tap(/ vs .*,/);
  for (const loserPoints of [20, 23]) {
    await preview.addPoints(liveLoser, loserPoints);
    await preview.addPoints(liveWinner, 25);
    await preview.tap("End set");
  }
  await preview.tap("Done");
  for (let openCount = 5; openCount > 0; openCount -= 1) {
    await expect(preview.getControl(/^Actions for/)).toHaveCount(openCount);
    const [winner, loser] = await readNextPairing(preview);
    await preview.tap(/^Actions for/, /^Enter result/);
    for (const setNumber of [1, 2]) {
      await preview.fill(`Set ${setNumber}, ${winner}`, "25");
      await preview.fill(`Set ${setNumber}, ${loser}`, "19");
    }
    await preview.tap("Save result");
  }
  await preview.tap("Standings");

  for (const [index, name] of TEAM_NAMES.entries()) {
    await expect(preview.getControl(new RegExp(`^${index + 1}\\. ${name}, ${9 - 3 * index} points`))).toBeVisible();
  }
  expect((await preview.tapAndDownload("Share table")).name).toMatch(/^evenside-table-.*\.png$/);
});
