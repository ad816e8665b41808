const { expect, test } = require("./Preview");

test("an exported file restores everything after erasing and reloading", async ({ preview }) => {
  const readTables = ({ buffer }) => ({ ...JSON.parse(buffer).tables, settings: null });
  await preview.open("?sample");
  const backup = await preview.tapAndDownload("Settings", /^Export backup/);
  await preview.tap("Erase all data", "Erase everything");
  await expect(preview.getText("All data erased")).toBeVisible();
  await preview.open();
  await expect(preview.getText("Create your first group")).toBeVisible();

  await preview.tap("Settings");
  await preview.importFile({ name: "DOC-20270112-WA0001", buffer: backup.buffer });
  await preview.tap("Replace my data", "Groups");

  await expect(preview.getControl(/^Tuesday, 18 players/)).toBeVisible();
  expect(readTables(await preview.tapAndDownload("Settings", /^Export backup/))).toEqual(readTables(backup));
});
