// Each scenario visits screens, sheets, dialogs and states, and calls `inspect(name, image?)` at each.
// The screenshots and the accessibility checks share them.

const SIGN_UP_LIST = "🏐 *Tuesday* 19h\n1. Ana ✅\n2. Ben\n3. Zoë Martin\n4. ines\n5. ~Gus~\n\nWaiting list\n6. Rafa";
const COURT_PLAYER = /, Red, slot/;

async function visitEmptyGroups(preview, inspect) {
  await preview.open();
  await inspect("groups");
  await preview.tap("New group", "Create group");
  await inspect("group-sheet-error");
  await preview.fill("Group name", "Tuesday");
  await preview.tap("Close");
  await inspect("discard-dialog");
  await preview.tap("Keep editing", "Create group");
  await inspect("players");
  await preview.tap("Attendance");
  await inspect("attendance");
  await preview.tap("History");
  await inspect("history");
  await preview.tap("Draw teams");
  await inspect("check-in");
  await preview.tap("Paste list");
  await inspect("paste-list");
  await preview.tap("Back", "Back", "Players", "Add player");
  await inspect("player-form");
}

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

async function visitGroup(preview, inspect) {
  await preview.open("?sample");
  await inspect("groups");
  await preview.tap(/^Tuesday/);
  await inspect("players");
  await preview.fill("Search", "zzz");
  await inspect("no-search-results");
  await preview.tap("Clear search", /^Ana Souza/);
  await preview.fill("Name", "ben walsh");
  await inspect("player-form");
  await preview.tap("Together with…");
  await inspect("partner-picker");
  await preview.tap("Dev Patel");
  await preview.scrollTo("Apart from…");
  await inspect("pair-rules");
  await preview.tap("Delete player");
  await inspect("delete-player");
  await preview.tap("Cancel", "Back", "Discard", "Attendance", /present$/);
  await inspect("attendance");
  await preview.tap("By player");
  await inspect("attendance-rates");
  await preview.tap("History", /2 teams/);
  await inspect("history");
  await preview.tap("More actions");
  await inspect("menu");
  await preview.tap("Delete group");
  await inspect("delete-group");
}

async function visitDraw(preview, inspect) {
  await preview.open("?sample");
  await preview.tap(/^Tuesday/, "Draw teams", "Skip check-in");
  await inspect("setup-by-hand");
  await preview.tap("Back", "Paste list");
  await preview.fill("Sign-up list", SIGN_UP_LIST);
  await inspect("paste-list");
  await preview.tap("Correct Zoë Martin");
  await inspect("correct-row");
  await preview.tap("Close", "Back", "Discard", "Change date");
  await inspect("date-picker");
  await preview.tap("Done", "Add player");
  await inspect("new-player");
  await preview.tap("Close", "All", "Gus Lima", "Dev Patel", "Tomás Vidal", "Ben Walsh");
  await preview.scrollTo("Paste list");
  await inspect("check-in");
  await preview.tap(/^Confirm/);
  await inspect("setup");
  await preview.tap(/^Players, /, "Elif Kaya sits out");
  await inspect("setup-players");
  await preview.tap("Elif Kaya sits out", "Done", "Draw");
  await inspect("result");
  await preview.longPress(COURT_PLAYER);
  await inspect("swap");
  await preview.tap("Cancel", COURT_PLAYER);
  await inspect("player-menu");
  await preview.tap(/^Left early/);
  await inspect("left-early");
  await preview.tap("Close", "More actions");
  await inspect("menu");
  await preview.tap(/^Add player/);
  await inspect("late-arrival");
  await inspect("team-image", await preview.tapAndDownload("Close", "Share image"));
  await preview.tap("Redraw", "Save");
  await inspect("save-again");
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

const SCENARIOS = {
  "empty-groups": visitEmptyGroups,
  "empty-leagues": visitEmptyLeagues,
  group: visitGroup,
  draw: visitDraw,
  league: visitLeague,
  scoring: visitScoring,
  settings: visitSettings,
  failures: visitFailures,
  "long-names": visitLongNames,
};

/** Longer than the longest entering animation and the loading spinner's delay. */
const SETTLE_DELAY_MS = 650;

module.exports = { SCENARIOS, SETTLE_DELAY_MS };
