const { visitLandscape } = require("./leagues");

async function visitSettings(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.tapControls("Settings");
  await inspectState("settings");
  const backup = await preview.tapAndDownload(/^Export backup/);
  await preview.importFile({ ...backup, buffer: backup.buffer.subarray(0, 500) });
  await inspectState("refusal");
  await preview.tapControls("OK");
  await preview.importFile(backup);
  await inspectState("import-preview");
  await preview.injectFault("DELETE", "hang");
  await preview.tapControls("Replace my data");
  await inspectState("progress");
  await preview.clearFault();
  await preview.scrollToControl(/^Undo import/);
  await inspectState("imported");
  await preview.tapControls(/^Undo import/);
  await inspectState("undo-import");
  await preview.tapControls("Cancel", "Erase all data");
  await inspectState("erase");
}

async function visitFailures(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.injectFault("FROM pairRules", "hang");
  await preview.tapControls(/^Tuesday/);
  await inspectState("loading");
  await preview.clearFault();
  await preview.injectFault("FROM draws WHERE groupId = ? ORDER", "fail");
  await preview.tapControls("History");
  await inspectState("load-error");
  await preview.injectFault("UPDATE", "fail");
  await preview.tapControls("Players", /^Ana Souza/, "Save");
  await inspectState("save-error");
  await preview.tapControls("Back");
  await preview.injectRenderError();
  await preview.fillField("Search", "Ana");
  await inspectState("crash");
  await preview.injectStartupFault("sqlite_schema", "fail");
  await preview.openPage();
  await inspectState("database-error");
}

async function visitLongNames(preview, inspectState) {
  await preview.openPage("?sample=long");
  await inspectState("groups");
  await preview.tapControls(/^Wednesday/);
  await inspectState("players");
  await preview.tapControls("Draw teams", "All");
  await inspectState("check-in");
  await preview.tapControls(/^Confirm/);
  await inspectState("setup");
  await preview.tapControls("Draw");
  await inspectState("result");
  await inspectState("team-image", await preview.tapAndDownload("Share image"));
  await preview.tapControls("Back", "Back", "Back", "Back", "Leagues", /^Metropolitan/);
  await inspectState("matches");
  await preview.tapControls("Standings");
  await inspectState("standings");
  await preview.tapControls("History", /Final$/);
  await inspectState("history");
  await preview.tapControls("Matches", /Live · set 3/);
  await inspectState("scoring");
  await visitLandscape(preview, inspectState);
}

module.exports = { visitSettings, visitFailures, visitLongNames };
