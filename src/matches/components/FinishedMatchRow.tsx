import type { ReactElement } from "react";

import { Button, ExpandableRow, IconButton, layoutStyles, Row, useActionSheet } from "@/components/ui";
import { useImageSharing } from "@/sharing";

import { describeMatchStatus, getMatchTitle, getScoredTitle } from "../matchLabels";
import type { Match } from "../types";
import { useMatchActions } from "../useMatchActions";
import { ScoreLines } from "./ScoreLines";
import { createResultImage } from "./createResultImage";

type Props = { match: Match; onOpenMatch(matchId: string): void };

function MatchDetails({ match, onOpenMatch }: Props): ReactElement {
  const { editMatch, enterResult, deleteMatch } = useMatchActions(match);
  const { shareImage } = useImageSharing();
  const showActionSheet = useActionSheet();

  function showMenu(): Promise<unknown> {
    return showActionSheet<unknown>({
      title: getMatchTitle(match),
      actions: [
        {
          icon: "arrow-undo",
          label: "Open scoring",
          caption: "To undo the finish",
          onPress: () => onOpenMatch(match.id),
        },
        { icon: "pencil", label: "Edit match", onPress: editMatch },
        { icon: "trash", label: "Delete match", isDestructive: true, onPress: deleteMatch },
      ],
    });
  }

  return (
    <>
      <ScoreLines match={match} />
      <Row isWrapping>
        <Button
          label="Share"
          icon="share-outline"
          variant="tonal"
          size="compact"
          style={layoutStyles.grow}
          onPress={() => shareImage(createResultImage(match))}
        />
        <Button
          label="Correct"
          icon="pencil"
          variant="outlined"
          size="compact"
          style={layoutStyles.grow}
          onPress={enterResult}
        />
        <IconButton icon="ellipsis-vertical" label={`Actions for ${getMatchTitle(match)}`} onPress={showMenu} isPlain />
      </Row>
    </>
  );
}

export function FinishedMatchRow(props: Props): ReactElement {
  return (
    <ExpandableRow icon="trophy" title={getScoredTitle(props.match)} caption={describeMatchStatus(props.match)}>
      <MatchDetails {...props} />
    </ExpandableRow>
  );
}
