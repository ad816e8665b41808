const { visitLandscape } = require("./leagues");

async function visitSettings(preview, inspect) {
  await preview.open("?sample");
  await preview.tap("Settings");
  await inspect("settings");
  const backup = await preview.tapAndDownload(/^Export backup/);
  await preview.importFile({ ...backup, buffer: backup.buffer.subarray(0, 500) });
  await inspect("refusal");
  await preview.tap("OK");
  await preview.importFile(backup);
  await inspect("import-preview");
  await preview.injectFault("DELETE", "hang");
  await preview.tap("Replace my data");
  await inspect("progress");
  await preview.clearFault();
  await preview.scrollTo(/^Undo import/);
  await inspect("imported");
  await preview.tap(/^Undo import/);
  await inspect("undo-import");
  await preview.tap("Cancel", "Erase all data");
  await inspect("erase");
}

async function visitFailures(preview, inspect) {
  await preview.open("?sample");
  await preview.injectFault("FROM pairRules", "hang");
  await preview.tap(/^Tuesday/);
  await inspect("loading");
  await preview.clearFault();
  await preview.injectFault("FROM draws WHERE groupId = ? ORDER", "fail");
  await preview.tap("History");
  await inspect("load-error");
  await preview.injectFault("UPDATE", "fail");
  await preview.tap("Players", /^Ana Souza/, "Save");
  await inspect("save-error");
  await preview.tap("Back");
  await preview.injectRenderError();
  await preview.fill("Search", "Ana");
  await inspect("crash");
  await preview.injectStartupFault("sqlite_schema", "fail");
  await preview.open();
  await inspect("database-error");
}

async function visitLongNames(preview, inspect) {
  await preview.open("?sample=long");
  await inspect("groups");
  await preview.tap(/^Wednesday/);
  await inspect("players");
  await preview.tap("Draw teams", "All");
  await inspect("check-in");
  await preview.tap(/^Confirm/);
  await inspect("setup");
  await preview.tap("Draw");
  await inspect("result");
  await inspect("team-image", await preview.tapAndDownload("Share image"));
  await preview.tap("Back", "Back", "Back", "Back", "Leagues", /^Metropolitan/);
  await inspect("matches");
  await preview.tap("Standings");
  await inspect("standings");
  await preview.tap("History", /Final$/);
  await inspect("history");
  await preview.tap("Matches", /Live · set 3/);
  await inspect("scoring");
  await visitLandscape(preview, inspect);
}

module.exports = { visitSettings, visitFailures, visitLongNames };
