async function visitEmptyLeagues(preview, inspect) {
  await preview.open();
  await preview.tap("Leagues");
  await inspect("leagues");
  await preview.tap("New league");
  await inspect("league-form");
  await preview.fill("League name", "Winter league");
  await preview.tap("Create league");
  await inspect("matches");
  for (const tab of ["Standings", "Attendance", "History"]) {
    await preview.tap(tab);
    await inspect(tab.toLowerCase());
  }
  await preview.tap("Add teams");
  await inspect("teams");
  await preview.tap("Add team");
  await inspect("team-sheet");
}

async function visitLeague(preview, inspect) {
  await preview.open("?sample");
  await preview.tap("Leagues");
  await inspect("leagues");
  await preview.tap(/^Winter league/);
  await inspect("matches");
  await preview.tap(/^Actions for/);
  await inspect("match-menu");
  await preview.tap(/^Enter result/, "Save result");
  await inspect("result-sheet");
  await preview.tap("Close", "New match");
  await inspect("match-sheet");
  await preview.tap("Close", "Standings");
  await inspect("standings");
  await preview.tap(/^2\. /);
  await inspect("standings-expanded");
  await inspect("table-image", await preview.tapAndDownload("Share table"));
  await preview.tap("History", /Final$/);
  await inspect("history");
  await inspect("result-image", await preview.tapAndDownload("Share"));
  await preview.tap("More actions");
  await inspect("menu");
  await preview.tap("Generate fixtures");
  await inspect("fixtures");
  await preview.tap("Close", "More actions", /^Teams/);
  await inspect("teams");
  await preview.tap(/^Spikers/);
  await inspect("edit-team");
  await preview.tap("Delete");
  await inspect("team-has-matches");
  await preview.tap("OK", "Close", "Back", "More actions", /^Edit league/, "None");
  await inspect("edit-league");
  await preview.tap("Save", "Attendance", "Link a group");
  await inspect("link-group");
  await preview.tap("Close", "More actions", "Delete league");
  await inspect("delete-league");
}

async function visitLandscape(preview, inspect) {
  const { width, height } = preview.page.viewportSize();
  await preview.page.setViewportSize({ width: height, height: width });
  await inspect("landscape");
  await preview.page.setViewportSize({ width, height });
}

async function visitScoring(preview, inspect) {
  await preview.open("?sample");
  await preview.tap(/Live · set 3/);
  await inspect("live");
  await visitLandscape(preview, inspect);
  await preview.tap("End set");
  await inspect("set-warning");
  await preview.tap("Keep playing", "Finish match");
  await inspect("level-sets");
  await preview.tap("OK", /^Point for/);
  await inspect("set-won");
  await preview.tap("End set", /serves first$/);
  await inspect("new-set");
  await preview.tap("More actions", "Forfeit");
  await inspect("forfeit");
  await preview.tap(/forfeits$/);
  await inspect("final");
}

module.exports = { visitEmptyLeagues, visitLeague, visitLandscape, visitScoring };
