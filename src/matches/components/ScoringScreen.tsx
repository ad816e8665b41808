import { useEffect, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import {
  Button,
  DetailScreen,
  layoutStyles,
  PendingScreen,
  Row,
  ScrollContent,
  useActionSheet,
  useGoBack,
  type Action,
} from "@/components/ui";
import { useServices } from "@/services";
import { useImageSharing } from "@/sharing";

import { undoLastEvent } from "../eventLog";
import { useMatch, useScoringStore } from "../hooks";
import { getMatchTitle } from "../matchLabels";
import { getMatchStatus } from "../replayMatch";
import { describeFormat } from "../setRules";
import type { Match } from "../types";
import { useMatchActions } from "../useMatchActions";
import { useScoringActions } from "../useScoringActions";
import { ResultCard } from "./ResultCard";
import { LandscapeScoreboard, PortraitScoreboard, type ScoreboardProps } from "./Scoreboards";
import { WinnerBanner } from "./WinnerBanner";
import { createResultImage } from "./createResultImage";

function FinalScore({ match, actions, menuAction }: ScoreboardProps): ReactElement {
  const { shareImage } = useImageSharing();
  const goBack = useGoBack();
  return (
    <DetailScreen
      title="Final"
      subtitle={`${match.leagueName} · ${describeFormat(match)}`}
      action={menuAction}
      footer={
        <Row isWrapping>
          <Button label="Done" variant="outlined" style={layoutStyles.grow} onPress={goBack} />
          <Button
            label="Share result"
            icon="share-outline"
            style={layoutStyles.grow}
            onPress={() => shareImage(createResultImage(match))}
          />
        </Row>
      }
    >
      <ScrollContent gap={12}>
        <WinnerBanner match={match} />
        <ResultCard match={match} />
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="tonal"
          size="pill"
          style={{ alignSelf: "center" }}
          onPress={actions.undoEvent}
        />
      </ScrollContent>
    </DetailScreen>
  );
}

function Scoring({ storedMatch }: { storedMatch: Match }): ReactElement {
  const store = useScoringStore(storedMatch);
  const { eventLog, matchState: state, recordEvent } = useStore(store);
  const actions = useScoringActions(store, storedMatch.teams);
  const { width, height } = useWindowDimensions();
  const { display } = useServices();
  const showActionSheet = useActionSheet();
  const goBack = useGoBack();

  const status = getMatchStatus(state);
  const isFinished = status === "finished";
  const match = {
    ...storedMatch,
    status,
    closedSets: state.closedSets,
    openSet: null,
    forfeitingSide: state.forfeitingSide,
  };
  const { editMatch, enterResult, deleteMatch } = useMatchActions(match, recordEvent);

  useEffect(() => {
    if (isFinished) return;
    display.setScoreboardMode(true);
    return () => display.setScoreboardMode(false);
  }, [display, isFinished]);

  async function deleteAndClose(): Promise<void> {
    if (await deleteMatch()) goBack();
  }

  const menuAction: Action = {
    icon: "ellipsis-horizontal",
    label: "More actions",
    onPress: () =>
      showActionSheet({
        title: getMatchTitle(match),
        actions: [
          { icon: "keypad", label: isFinished ? "Correct result" : "Enter result", onPress: enterResult },
          !isFinished &&
            width > height && { icon: "checkmark-done", label: "Finish match", onPress: actions.finishMatch },
          !isFinished && { icon: "flag", label: "Forfeit", onPress: actions.chooseForfeit },
          { icon: "pencil", label: "Edit match", onPress: editMatch },
          { icon: "trash", label: "Delete match", isDestructive: true, onPress: deleteAndClose },
        ],
      }),
  };

  const props = { match, state, actions, menuAction, canUndo: undoLastEvent(eventLog) !== eventLog };
  if (isFinished) return <FinalScore {...props} />;
  return width > height ? <LandscapeScoreboard {...props} /> : <PortraitScoreboard {...props} />;
}

export function ScoringScreen({ matchId }: { matchId: string }): ReactElement {
  const matchQuery = useMatch(matchId);
  if (!matchQuery.data) return <PendingScreen title="Match" query={matchQuery} subject="the match" />;
  return <Scoring storedMatch={matchQuery.data} />;
}
