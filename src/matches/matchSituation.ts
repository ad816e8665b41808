import { EVENTS } from "./eventLog";
import { getOpenSetTarget, isOpenSetWon, type MatchState } from "./replayMatch";
import { getLeader, getOpponent, getWinningPoints, isDecidingSet, isMatchDecided, SIDES, type Side } from "./setRules";

const SIDE_CHANGE_POINTS = 8;

export function getServer({ rallies, firstServer }: MatchState): Side | null {
  return SIDES.find((side) => rallies.endsWith(EVENTS.addPoint[side])) ?? firstServer;
}

/** The sides from left to right. */
export function getSideOrder(state: MatchState): [Side, Side] {
  return state.areSidesSwitched ? ["away", "home"] : ["home", "away"];
}

/** True for the one rally after the leading team reaches 8 in the deciding set. */
export function isSideChangeDue(state: MatchState): boolean {
  const { format, closedSets, score } = state;
  const leader = getLeader(score);
  return (
    isDecidingSet(format, closedSets.length) &&
    leader !== null &&
    leader === getServer(state) &&
    score[leader] === SIDE_CHANGE_POINTS
  );
}

function getPointCall(state: MatchState, side: Side): string | null {
  const { score, closedSets, format } = state;
  if (isOpenSetWon(state)) return getLeader(score) === side ? "set won" : null;
  if (score[side] + 1 !== getWinningPoints(score[getOpponent(side)], getOpenSetTarget(state))) return null;
  return isMatchDecided([...closedSets, { ...score, [side]: score[side] + 1 }], format) ? "match point" : "set point";
}

/** "Serving", "Match point", "Serving · set point", or null. */
export function describeSide(state: MatchState, side: Side): string | null {
  const pointCall = getPointCall(state, side);
  const isServing = getServer(state) === side && !isOpenSetWon(state);
  if (!pointCall) return isServing ? "Serving" : null;
  return isServing ? `Serving · ${pointCall}` : pointCall[0]!.toUpperCase() + pointCall.slice(1);
}
