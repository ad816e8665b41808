import { useDialogs, useOverlay } from "@/components/ui";

import { MatchFormSheet } from "./components/MatchFormSheet";
import { ResultSheet } from "./components/ResultSheet";
import { createResultEvent, type MatchEvent } from "./eventLog";
import { useDeleteMatch, useReadTeams, useUpdateMatch } from "./hooks";
import { getMatchTitle } from "./matchLabels";
import type { Match } from "./types";

type MatchActions = {
  editMatch(): Promise<void>;
  enterResult(): Promise<void>;
  /** Resolves with whether the match was deleted. */
  deleteMatch(): Promise<boolean>;
};

/** The scoring screen passes `recordEvent`, since its store is ahead of `match.eventLog`. */
export function useMatchActions(match: Match, recordEvent?: (event: MatchEvent) => Promise<boolean>): MatchActions {
  const showOverlay = useOverlay();
  const { requestConfirmation } = useDialogs();
  const readTeams = useReadTeams();
  const updateMatch = useUpdateMatch();
  const writeDeletion = useDeleteMatch();

  async function storeEvent(event: MatchEvent): Promise<boolean> {
    return recordEvent
      ? recordEvent(event)
      : (await updateMatch(match.id, { eventLog: match.eventLog + event })).isSaved;
  }

  return {
    async editMatch() {
      const teams = await readTeams(match.leagueId);
      if (!teams) return;
      const fixture = { homeTeamId: match.teams.home.id, awayTeamId: match.teams.away.id, date: match.date };
      await showOverlay((close) => (
        <MatchFormSheet
          teams={teams}
          initialFixture={fixture}
          onSave={(changes) => updateMatch(match.id, changes)}
          onClose={() => close()}
        />
      ));
    },

    enterResult: () =>
      showOverlay((close) => (
        <ResultSheet match={match} onSave={(sets) => storeEvent(createResultEvent(sets))} onClose={() => close()} />
      )),

    async deleteMatch() {
      const isConfirmed = await requestConfirmation({
        title: "Delete this match?",
        message: `${getMatchTitle(match)} and its scores will be deleted. This can’t be undone.`,
        confirmLabel: "Delete match",
        isDestructive: true,
      });
      return isConfirmed && (await writeDeletion(match.id)).isSaved;
    },
  };
}
