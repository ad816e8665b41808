const SIGN_UP_LIST = "🏐 *Tuesday* 19h\n1. Ana ✅\n2. Ben\n3. Zoë Martin\n4. ines\n5. ~Gus~\n\nWaiting list\n6. Rafa";
const COURT_PLAYER = /, Red, slot/;

async function visitEmptyGroups(preview, inspectState) {
  await preview.openPage();
  await inspectState("groups");
  await preview.tapControls("New group", "Create group");
  await inspectState("group-sheet-error");
  await preview.fillField("Group name", "Tuesday");
  await preview.tapControls("Close");
  await inspectState("discard-dialog");
  await preview.tapControls("Keep editing", "Create group");
  await inspectState("players");
  await preview.tapControls("Attendance");
  await inspectState("attendance");
  await preview.tapControls("History");
  await inspectState("history");
  await preview.tapControls("Draw teams");
  await inspectState("check-in");
  await preview.tapControls("Paste list");
  await inspectState("paste-list");
  await preview.tapControls("Back", "Back", "Players", "Add player");
  await inspectState("player-form");
}

async function visitGroup(preview, inspectState) {
  await preview.openPage("?sample");
  await inspectState("groups");
  await preview.tapControls(/^Tuesday/);
  await inspectState("players");
  await preview.fillField("Search", "zzz");
  await inspectState("no-search-results");
  await preview.tapControls("Clear search", /^Ana Souza/);
  await preview.fillField("Name", "ben walsh");
  await inspectState("player-form");
  await preview.tapControls("Together with…");
  await inspectState("partner-picker");
  await preview.tapControls("Dev Patel");
  await preview.scrollToControl("Apart from…");
  await inspectState("pair-rules");
  await preview.tapControls("Delete player");
  await inspectState("delete-player");
  await preview.tapControls("Cancel", "Back", "Discard", "Attendance", /present$/);
  await inspectState("attendance");
  await preview.tapControls("By player");
  await inspectState("attendance-rates");
  await preview.tapControls("History", /2 teams/);
  await inspectState("history");
  await preview.tapControls("More actions");
  await inspectState("menu");
  await preview.tapControls("Delete group");
  await inspectState("delete-group");
}

async function visitDraw(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.tapControls(/^Tuesday/, "Draw teams", "Skip check-in");
  await inspectState("setup-by-hand");
  await preview.tapControls("Back", "Paste list");
  await preview.fillField("Sign-up list", SIGN_UP_LIST);
  await inspectState("paste-list");
  await preview.tapControls("Correct Zoë Martin");
  await inspectState("correct-row");
  await preview.tapControls("Close", "Back", "Discard", "Change date");
  await inspectState("date-picker");
  await preview.tapControls("Done", "Add player");
  await inspectState("new-player");
  await preview.tapControls("Close", "All", "Gus Lima", "Dev Patel", "Tomás Vidal", "Ben Walsh");
  await preview.scrollToTop();
  await inspectState("check-in");
  await preview.tapControls(/^Confirm/);
  await inspectState("setup");
  await preview.tapControls(/^Players, /, "Elif Kaya sits out");
  await inspectState("setup-players");
  await preview.tapControls("Elif Kaya sits out", "Done", "Draw");
  await inspectState("result");
  await preview.longPressControl(COURT_PLAYER);
  await inspectState("swap");
  await preview.tapControls("Cancel", COURT_PLAYER);
  await inspectState("player-menu");
  await preview.tapControls(/^Left early/);
  await inspectState("left-early");
  await preview.tapControls("Close", "More actions");
  await inspectState("menu");
  await preview.tapControls(/^Add player/);
  await inspectState("late-arrival");
  await inspectState("team-image", await preview.tapAndDownload("Close", "Share image"));
  await preview.tapControls("Saved");
  await inspectState("saved");
  await preview.tapControls("Redraw", "Save");
  await inspectState("save-again");
}

async function visitGameNight(preview, inspectState) {
  await preview.openPage("?sample");
  await preview.tapControls(
    /^Tuesday/,
    /^Ana Souza/,
    "Together with…",
    "Luca Conti",
    "Save",
    "Draw teams",
    "Change date",
  );
  await preview.page.getByLabel("Date", { exact: true }).fill("2030-01-08");
  await preview.tapControls("Done", "Ana Souza", "Ben Okafor", "Dev Patel", "Gus Lima", "Kim Lee", "Luca Conti");
  await preview.scrollToTop();
  await inspectState("other-day");
  await preview.tapControls(/^Confirm/, "Draw");
  await inspectState("costly-rule");
  await preview.tapControls("More actions", /^Play these teams/);
  await inspectState("league");
  await preview.tapControls("Back", "Back", "Back", "Back", "History", /2 teams/, "Delete");
  await inspectState("delete-draw");
  await preview.tapControls("Cancel", "Attendance", /present$/, "Delete");
  await inspectState("delete-session");
  await preview.tapControls("Cancel", "Back", "Leagues");
  await inspectState("leagues");
}

module.exports = { visitEmptyGroups, visitGroup, visitDraw, visitGameNight };
