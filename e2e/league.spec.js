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
  await preview.openPage();
  await preview.tapControls("Leagues", "New league");
  await preview.fillField("League name", "Winter league");
  await preview.page.getByRole("combobox", { name: "Format" }).selectOption("Best of 3");
  await preview.tapControls("Create league", "Add teams");
  for (const name of TEAM_NAMES) {
    await preview.tapControls("Add team");
    await preview.fillField("Team name", name);
    await preview.tapControls("Save");
  }
  await preview.tapControls("Back", "Generate fixtures", "Add 6 matches");

  // The earlier name always wins 2–0. The first match is scored live and the others are typed in.
  const [liveWinner, liveLoser] = await readNextPairing(preview);
  await preview.tapControls(/ vs .*,/);
  for (const loserPoints of [20, 23]) {
    await preview.addPoints(liveLoser, loserPoints);
    await preview.addPoints(liveWinner, 25);
    await preview.tapControls("End set");
  }
  await preview.tapControls("Done");
  for (let openCount = 5; openCount > 0; openCount -= 1) {
    await expect(preview.getControl(/^Actions for/)).toHaveCount(openCount);
    const [winner, loser] = await readNextPairing(preview);
    await preview.tapControls(/^Actions for/, /^Enter result/);
    for (const setNumber of [1, 2]) {
      await preview.fillField(`Set ${setNumber}, ${winner}`, "25");
      await preview.fillField(`Set ${setNumber}, ${loser}`, "19");
    }
    await preview.tapControls("Save result");
  }
  await preview.tapControls("Standings");

  for (const [index, name] of TEAM_NAMES.entries()) {
    await expect(preview.getControl(new RegExp(`^${index + 1}\\. ${name}, ${9 - 3 * index} points`))).toBeVisible();
  }
  expect((await preview.tapAndDownload("Share table")).name).toMatch(/^evenside-table-.*\.png$/);
});
