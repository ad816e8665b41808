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
  await preview.scrollToTop();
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
  await preview.tap("Saved");
  await inspect("saved");
  await preview.tap("Redraw", "Save");
  await inspect("save-again");
}

async function visitGameNight(preview, inspect) {
  await preview.open("?sample");
  await preview.tap(/^Tuesday/, /^Ana Souza/, "Together with…", "Luca Conti", "Save", "Draw teams", "Change date");
  await preview.page.getByLabel("Date", { exact: true }).fill("2030-01-08");
  await preview.tap("Done", "Ana Souza", "Ben Okafor", "Dev Patel", "Gus Lima", "Kim Lee", "Luca Conti");
  await preview.scrollToTop();
  await inspect("other-day");
  await preview.tap(/^Confirm/, "Draw");
  await inspect("costly-rule");
  await preview.tap("More actions", /^Play these teams/);
  await inspect("league");
  await preview.tap("Back", "Back", "Back", "Back", "History", /2 teams/, "Delete");
  await inspect("delete-draw");
  await preview.tap("Cancel", "Attendance", /present$/, "Delete");
  await inspect("delete-session");
  await preview.tap("Cancel", "Back", "Leagues");
  await inspect("leagues");
}

module.exports = { visitEmptyGroups, visitGroup, visitDraw, visitGameNight };
