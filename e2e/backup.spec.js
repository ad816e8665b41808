const { expect, test } = require("./Preview");

test("a double tap on Erase all data cannot reach the confirming button", async ({ preview, page }) => {
  await page.clock.install();
  await preview.openPage("?sample");
  await preview.tapControls("Settings");
  await preview.getControl("Erase all data").waitFor();
  const isConfirmationReachable = () =>
    preview.getControl("Erase everything").evaluate((button) => {
      const box = button.getBoundingClientRect();
      return button.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
    });

  await page.clock.pauseAt(Date.now() + 60_000);
  await preview.tapControls("Erase all data");
  await page.clock.runFor(200);
  expect(await isConfirmationReachable()).toBe(false);

  await page.clock.resume();
  await expect.poll(isConfirmationReachable).toBe(true);
});

test("an exported file restores everything after erasing and reloading", async ({ preview }) => {
  const readTables = ({ buffer }) => ({ ...JSON.parse(buffer).tables, settings: null });
  await preview.openPage("?sample");
  const backup = await preview.tapAndDownload("Settings", /^Export backup/);
  await preview.tapControls("Erase all data", "Erase everything");
  await expect(preview.getText("All data erased")).toBeVisible();
  await preview.openPage();
  await expect(preview.getText("Create your first group")).toBeVisible();

  await preview.tapControls("Settings");
  await preview.importFile({ name: "DOC-20270112-WA0001", buffer: backup.buffer });
  await preview.tapControls("Replace my data", "Groups");

  await expect(preview.getControl(/^Tuesday, 18 players/)).toBeVisible();
  expect(readTables(await preview.tapAndDownload("Settings", /^Export backup/))).toEqual(readTables(backup));
});
