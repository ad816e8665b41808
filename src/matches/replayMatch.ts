import { EVENTS, parseResultEvent, splitEventRuns, type MatchEvent } from "./eventLog";
import {
  classifySet,
  countWonSets,
  getLeader,
  getOpponent,
  getSetTarget,
  getWinningPoints,
  isMatchDecided,
  MAX_SET_POINTS,
  type MatchFormat,
  type Score,
  type Side,
} from "./setRules";
import { findResultError } from "./typedResult";

export type MatchState = {
  format: MatchFormat;
  closedSets: Score[];
  /** The open set. */
  score: Score;
  /** The `EVENTS.addPoint` code of each rally of the open set. */
  rallies: string;
  firstServer: Side | null;
  winner: Side | null;
  forfeitingSide: Side | null;
  areSidesSwitched: boolean;
};

export type MatchStatus = "scheduled" | "live" | "finished";

export function getOpenSetTarget(state: MatchState): number {
  return getSetTarget(state.format, state.closedSets.length);
}

export function isOpenSetWon(state: MatchState): boolean {
  return classifySet(state.score, getOpenSetTarget(state)) === "won";
}

/** The sets that count if the match ends now: the open set only when it is won by the rules. */
export function getCountedSets(state: MatchState): Score[] {
  return isOpenSetWon(state) ? [...state.closedSets, state.score] : state.closedSets;
}

// The event handlers below mutate `state` and return true, or leave it unchanged and return false.

function startNextSet(state: MatchState, closedSets: Score[]): void {
  state.closedSets = closedSets;
  state.score = { home: 0, away: 0 };
  state.rallies = "";
  state.firstServer = state.firstServer && getOpponent(state.firstServer);
}

function finishWithSets(state: MatchState, sets: Score[]): boolean {
  const winner = getLeader(countWonSets(sets));
  if (!winner) return false;
  startNextSet(state, sets);
  state.winner = winner;
  state.forfeitingSide = null;
  return true;
}

function setRallies(state: MatchState, rallies: string): boolean {
  const home = rallies.split(EVENTS.addPoint.home).length - 1;
  const away = rallies.length - home;
  if (Math.max(home, away) > MAX_SET_POINTS) return false;
  state.rallies = rallies;
  state.score = { home, away };
  return true;
}

function removePoint(state: MatchState, side: Side): boolean {
  const { rallies } = state;
  const index = rallies.lastIndexOf(EVENTS.addPoint[side]);
  return index !== -1 && setRallies(state, rallies.slice(0, index) + rallies.slice(index + 1));
}

function setFirstServer(state: MatchState, side: Side): boolean {
  if (state.rallies.length > 0 || state.firstServer === side) return false;
  state.firstServer = side;
  return true;
}

function endSet(state: MatchState): boolean {
  if (!getLeader(state.score)) return false;
  const sets = [...state.closedSets, state.score];
  if (isMatchDecided(sets, state.format)) return finishWithSets(state, sets);
  startNextSet(state, sets);
  return true;
}

function forfeitMatch(state: MatchState, forfeitingSide: Side): boolean {
  const winner = getOpponent(forfeitingSide);
  // A won open set stands, unless it would end the match; then the winner's points are raised like any open set's.
  const keepsOpenSet = isOpenSetWon(state) && !isMatchDecided(getCountedSets(state), state.format);
  const sets = [...(keepsOpenSet ? getCountedSets(state) : state.closedSets)];
  let score = keepsOpenSet ? { home: 0, away: 0 } : state.score;
  while (!isMatchDecided(sets, state.format)) {
    const winningPoints = getWinningPoints(score[forfeitingSide], getSetTarget(state.format, sets.length));
    sets.push({ ...score, [winner]: Math.max(score[winner], winningPoints) });
    score = { home: 0, away: 0 };
  }
  finishWithSets(state, sets);
  state.forfeitingSide = forfeitingSide;
  return true;
}

function addPoints(state: MatchState, points: string): boolean {
  return setRallies(state, state.rallies + points);
}

/** Keyed by the first code of a run. */
const PLAY_HANDLERS: Record<MatchEvent, (state: MatchState, run: string) => boolean> = {
  [EVENTS.addPoint.home]: addPoints,
  [EVENTS.addPoint.away]: addPoints,
  [EVENTS.removePoint.home]: (state) => removePoint(state, "home"),
  [EVENTS.removePoint.away]: (state) => removePoint(state, "away"),
  [EVENTS.serveFirst.home]: (state) => setFirstServer(state, "home"),
  [EVENTS.serveFirst.away]: (state) => setFirstServer(state, "away"),
  [EVENTS.forfeit.home]: (state) => forfeitMatch(state, "home"),
  [EVENTS.forfeit.away]: (state) => forfeitMatch(state, "away"),
  [EVENTS.endSet]: endSet,
  [EVENTS.finishMatch]: (state) => finishWithSets(state, getCountedSets(state)),
};

function applyRun(state: MatchState, run: string): boolean {
  const playHandler = PLAY_HANDLERS[run.charAt(0)];
  if (playHandler) return state.winner === null && playHandler(state, run);
  if (run === EVENTS.switchSides) {
    state.areSidesSwitched = !state.areSidesSwitched;
    return true;
  }
  // A typed result replaces everything before it, also in a finished match.
  const sets = parseResultEvent(run);
  return sets !== null && findResultError(sets, state.format) === null && finishWithSets(state, sets);
}

/** Returns null when `eventLog` contains an event that the rules refuse. */
export function replayMatch(eventLog: string, { bestOf, setTarget }: MatchFormat): MatchState | null {
  const state: MatchState = {
    format: { bestOf, setTarget },
    closedSets: [],
    score: { home: 0, away: 0 },
    rallies: "",
    firstServer: null,
    winner: null,
    forfeitingSide: null,
    areSidesSwitched: false,
  };
  return splitEventRuns(eventLog).every((run) => applyRun(state, run)) ? state : null;
}

/** For a log that has been validated, as every stored one is. */
export function getMatchState(eventLog: string, format: MatchFormat): MatchState {
  const state = replayMatch(eventLog, format);
  if (!state) throw new RangeError(`eventLog is invalid for bestOf=${format.bestOf}, setTarget=${format.setTarget}`);
  return state;
}

export function getMatchStatus({ winner, closedSets, rallies }: MatchState): MatchStatus {
  if (winner) return "finished";
  return closedSets.length + rallies.length > 0 ? "live" : "scheduled";
}
