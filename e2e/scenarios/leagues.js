async function visitEmptyLeagues(preview, inspectState) {
  await preview.openPage();
  await preview.tapControls("Leagues");
  await inspectState("leagues");
  await preview.tapControls("New league");
  await inspectState("league-form");
  await preview.fillField("League name", "Winter league");
  await preview.tapControls("Create league");
  await inspectState("matches");
  for (const tab of ["Standings", "Attendance", "History"]) {
    await preview.tapControls(tab);
    await inspectState(tab.toLowerCase());
  }
  await preview.tapControls("Add teams");
  await inspectState("teams");
  await preview.tapControls("Add team");
  await inspectState("team-sheet");
}

async function visitLeague(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.tapControls("Leagues");
  await inspectState("leagues");
  await preview.tapControls(/^Winter league/);
  await inspectState("matches");
  await preview.tapControls(/^Actions for/);
  await inspectState("match-menu");
  await preview.tapControls(/^Enter result/, "Save result");
  await inspectState("result-sheet");
  await preview.tapControls("Close", "New match");
  await inspectState("match-sheet");
  await preview.tapControls("Close", "Standings");
  await inspectState("standings");
  await preview.tapControls(/^2\. /);
  await inspectState("standings-expanded");
  await inspectState("table-image", await preview.tapAndDownload("Share table"));
  await preview.tapControls("History", /Final$/);
  await inspectState("history");
  await inspectState("result-image", await preview.tapAndDownload("Share"));
  await preview.tapControls("More actions");
  await inspectState("menu");
  await preview.tapControls("Generate fixtures");
  await inspectState("fixtures");
  await preview.tapControls("Close", "More actions", /^Teams/);
  await inspectState("teams");
  await preview.tapControls(/^Spikers/);
  await inspectState("edit-team");
  await preview.tapControls("Delete");
  await inspectState("team-has-matches");
  await preview.tapControls("OK", "Close", "Back", "More actions", /^Edit league/, "None");
  await inspectState("edit-league");
  await preview.tapControls("Save", "Attendance", "Link a group");
  await inspectState("link-group");
  await preview.tapControls("Close", "More actions", "Delete league");
  await inspectState("delete-league");
}

async function visitLandscape(preview, inspectState) {
  const { width, height } = preview.page.viewportSize();
  await preview.page.setViewportSize({ width: height, height: width });
  await inspectState("landscape");
  await preview.page.setViewportSize({ width, height });
}

async function visitScoring(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.tapControls(/Live · set 3/);
  await inspectState("live");
  await visitLandscape(preview, inspectState);
  await preview.tapControls("End set");
  await inspectState("set-warning");
  await preview.tapControls("Keep playing", "Finish match");
  await inspectState("level-sets");
  await preview.tapControls("OK", /^Point for/);
  await inspectState("set-won");
  await preview.tapControls("End set", /serves first$/);
  await inspectState("new-set");
  await preview.tapControls("More actions", "Forfeit");
  await inspectState("forfeit");
  await preview.tapControls(/forfeits$/);
  await inspectState("final");
}

module.exports = { visitEmptyLeagues, visitLeague, visitLandscape, visitScoring };
