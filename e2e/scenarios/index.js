// Each scenario visits screens, sheets, dialogs and states, and calls `inspectState(name, image?)` at each.
// The screenshots and the accessibility checks share them.
const { visitFailures, visitLongNames, visitSettings } = require("./app");
const { visitDraw, visitEmptyGroups, visitGameNight, visitGroup } = require("./groups");
const { visitEmptyLeagues, visitLeague, visitScoring } = require("./leagues");

const SCENARIOS = {
  "empty-groups": visitEmptyGroups,
  "empty-leagues": visitEmptyLeagues,
  group: visitGroup,
  draw: visitDraw,
  "game-night": visitGameNight,
  league: visitLeague,
  scoring: visitScoring,
  settings: visitSettings,
  failures: visitFailures,
  "long-names": visitLongNames,
};

/** Longer than the longest entering animation and the loading spinner's delay. */
const SETTLE_DELAY_MS = 650;

module.exports = { SCENARIOS, SETTLE_DELAY_MS };
