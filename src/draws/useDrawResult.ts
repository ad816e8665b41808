import { useRef, useState } from "react";

import { useActionSheet, useConfirmDiscard, useDiscardGuard, useToast } from "@/components/ui";

import { createDraw, createRedrawRequest, createSeed, getLineup, isSameLineup } from "./createDraw";
import { countMissingPlayers } from "./drawSettings";
import type { Criteria } from "./engine";
import { useSaveDraw } from "./hooks";
import { RECENT_DRAW_COUNT, type Draw, type DrawContext, type DrawRequest, type SavedDraw } from "./types";

const UNSAVED_MESSAGE = "Your changes to these teams haven’t been saved.";

export type DrawSource = { request: DrawRequest } | { savedDraw: SavedDraw };

type DrawResult = {
  draw: Draw;
  isSaved: boolean;
  /** The ranking inputs that apply to `draw`; its own record is not among the recent draws. */
  criteria: Required<Omit<Criteria, "excludedLineups">>;
  /** Shows `editedDraw`, and updates the record when this draw has been saved. */
  applyEdit(editedDraw: Draw): void;
  redrawTeams(): Promise<void>;
  /** Resolves with whether the teams are stored. */
  saveTeams(): Promise<boolean>;
};

export function useDrawResult(source: DrawSource, { players, pairRules, recentDraws }: DrawContext): DrawResult {
  const history = { pairRules, recentDraws: recentDraws.slice(0, RECENT_DRAW_COUNT) };
  // Each draw as it was first shown, before manual edits.
  const [shownDraws, setShownDraws] = useState(() => [
    "request" in source ? createDraw(source.request, players, history) : source.savedDraw.draw,
  ]);
  const [draw, setDraw] = useState(shownDraws[0]!);
  const [record, setRecord] = useState("savedDraw" in source ? source.savedDraw : null);
  const pendingSave = useRef<Promise<boolean> | null>(null);
  const saveDraw = useSaveDraw();
  const showActionSheet = useActionSheet();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard(UNSAVED_MESSAGE);

  // Edits keep the seed and a redraw changes it, so the seed tells whether `record` belongs to these teams.
  const ownRecordId = record?.draw.seed === draw.seed ? record.id : null;
  const isSaved = record?.draw === draw;
  const hasUnsavedEdits = !isSaved && draw !== shownDraws.at(-1);
  useDiscardGuard(hasUnsavedEdits, UNSAVED_MESSAGE);

  async function storeDraw(storedDraw: Draw, existingId: string | null): Promise<boolean> {
    const result = await saveDraw(storedDraw, existingId);
    if (result.isSaved) setRecord({ id: result.value, draw: storedDraw });
    return result.isSaved;
  }

  async function chooseRecordAndStore(): Promise<boolean> {
    if (!record || ownRecordId) return storeDraw(draw, ownRecordId);
    const isStored = await showActionSheet<boolean>({
      title: "You already saved teams",
      subtitle: "What are these new teams?",
      actions: [
        {
          icon: "add",
          label: "The next round",
          caption: "Keeps both in the history",
          onPress: () => storeDraw(draw, null),
        },
        {
          icon: "swap-horizontal",
          label: "Replace the saved draw",
          caption: "The earlier teams didn’t play",
          onPress: () => storeDraw(draw, record.id),
        },
      ],
    });
    return isStored === true;
  }

  function saveTeams(): Promise<boolean> {
    if (isSaved) return Promise.resolve(true);
    const save =
      pendingSave.current ??
      chooseRecordAndStore().finally(() => {
        pendingSave.current = null;
      });
    pendingSave.current = save;
    return save;
  }

  function applyEdit(editedDraw: Draw): void {
    setDraw(editedDraw);
    if (ownRecordId) void storeDraw(editedDraw, ownRecordId);
  }

  async function redrawTeams(): Promise<void> {
    const request = createRedrawRequest(draw, createSeed());
    if (countMissingPlayers(request.playerIds.length - request.sittingOutIds.length, draw.teams.length) > 0) {
      return showToast("Too few players are left to redraw.", { isError: true });
    }
    if (hasUnsavedEdits && !(await confirmDiscard())) return;

    const excludedLineups = [...shownDraws, draw].map(getLineup);
    const nextDraw = createDraw(request, players, { ...history, excludedLineups });
    if (excludedLineups.some((lineup) => isSameLineup(lineup, getLineup(nextDraw)))) {
      showToast("No new lineup is as fair, so this one repeats");
    }
    setShownDraws([...shownDraws, nextDraw]);
    setDraw(nextDraw);
  }

  const earlierDraws = recentDraws.slice(recentDraws.findIndex(({ id }) => id === ownRecordId) + 1);
  const criteria = { options: draw.options, pairRules, recentDraws: earlierDraws.slice(0, RECENT_DRAW_COUNT) };
  return { draw, isSaved, criteria, applyEdit, redrawTeams, saveTeams };
}
