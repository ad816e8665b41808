import { AccessibilityInfo } from "react-native";

import { useActionSheet, useDialogs } from "@/components/ui";
import { useServices } from "@/services";

import { EVENTS, type MatchEvent } from "./eventLog";
import { getCountedSets, getOpenSetTarget, isOpenSetWon } from "./replayMatch";
import type { ScoringStore } from "./scoringStore";
import {
  countWonSets,
  formatScore,
  getLeader,
  getOpponent,
  getSetWarning,
  isMatchDecided,
  SIDES,
  type Side,
} from "./setRules";
import type { Match } from "./types";

/** Taps return nothing, so that a pending write never blocks the next one. */
export type ScoringActions = {
  addPoint(side: Side): void;
  removePoint(side: Side): void;
  setFirstServer(side: Side): void;
  switchSides(): void;
  undoEvent(): void;
  endSet(): Promise<void>;
  finishMatch(): Promise<void>;
  chooseForfeit(): Promise<void>;
};

export function useScoringActions(store: ScoringStore, teams: Match["teams"]): ScoringActions {
  const { playHaptic } = useServices();
  const { requestConfirmation, showMessage } = useDialogs();
  const showActionSheet = useActionSheet();

  function announceScore(): void {
    const { score, closedSets, rallies } = store.getState().matchState;
    const [unit, values] = rallies.length > 0 ? ["Points", score] : ["Sets", countWonSets(closedSets)];
    AccessibilityInfo.announceForAccessibility(
      `${unit}: ${teams.home.name} ${values.home}, ${teams.away.name} ${values.away}`,
    );
  }

  function recordScoreEvent(event: MatchEvent, haptic: "point" | "setEnd"): void {
    void store.getState().recordEvent(event);
    playHaptic(haptic);
    announceScore();
  }

  async function endSet(): Promise<void> {
    const { matchState } = store.getState();
    const { score, rallies } = matchState;
    if (rallies.length === 0) return;
    const leader = getLeader(score);
    if (!leader)
      return showMessage({
        title: "The set is tied",
        message: `At ${formatScore(score)}, play on until one side leads.`,
      });

    const warning = getSetWarning(score, getOpenSetTarget(matchState));
    const isConfirmed =
      !warning ||
      (await requestConfirmation({
        title: "End this set?",
        message: `${warning} Ending it now gives the set to ${teams[leader].name}.`,
        confirmLabel: "End set anyway",
        cancelLabel: "Keep playing",
      }));
    if (isConfirmed) recordScoreEvent(EVENTS.endSet, "setEnd");
  }

  async function finishMatch(): Promise<void> {
    const { matchState } = store.getState();
    const sets = getCountedSets(matchState);
    const wonSets = countWonSets(sets);
    const winner = getLeader(wonSets);
    if (!winner) {
      return showMessage({
        title: `Sets are level at ${formatScore(wonSets)}`,
        message: "A match needs a winner. Use End set to give the next set to the side that leads.",
      });
    }

    const dropsOpenSet = matchState.rallies.length > 0 && !isOpenSetWon(matchState);
    const isConfirmed =
      isMatchDecided(sets, matchState.format) ||
      (await requestConfirmation({
        title: "Finish the match early?",
        message:
          `${teams[winner].name} wins ${formatScore(wonSets, [winner, getOpponent(winner)])} in sets, and 3 points to 0.` +
          (dropsOpenSet ? ` The open set (${formatScore(matchState.score)}) won’t count.` : ""),
        confirmLabel: "Finish now",
        cancelLabel: "Keep playing",
      }));
    if (isConfirmed) recordScoreEvent(EVENTS.finishMatch, "setEnd");
  }

  return {
    addPoint: (side) => recordScoreEvent(EVENTS.addPoint[side], "point"),
    removePoint: (side) => recordScoreEvent(EVENTS.removePoint[side], "point"),
    setFirstServer: (side) => void store.getState().recordEvent(EVENTS.serveFirst[side]),
    switchSides: () => void store.getState().recordEvent(EVENTS.switchSides),
    undoEvent() {
      void store.getState().undoEvent();
      announceScore();
    },
    endSet,
    finishMatch,
    chooseForfeit: () =>
      showActionSheet({
        title: "Who forfeits?",
        subtitle: "Points played so far stay. The other side wins, 3 points to 0.",
        actions: SIDES.map((side) => ({
          icon: "flag",
          label: `${teams[side].name} forfeits`,
          onPress: () => recordScoreEvent(EVENTS.forfeit[side], "setEnd"),
        })),
      }),
  };
}
