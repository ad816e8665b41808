import { Text } from "@/components/ui";
import { formatLongDate } from "@/lib/dates";
import { IMAGE_WIDTH, ImageFrame, type ShareableImage } from "@/sharing";

import { getParticipants } from "../createDraw";
import { formatNames } from "../formatLineup";
import { getShortNames } from "../shortNames";
import type { Draw } from "../types";
import { TeamCard } from "./TeamCard";
import { TeamGrid } from "./TeamGrid";

const TWO_COLUMN_WIDTH = 760;

/** The image that players see. It shows no skill, average, note, woman mark or pair rule. */
export function createTeamImage(draw: Draw, groupName: string): ShareableImage {
  const shortNames = getShortNames(getParticipants(draw));
  const isTwoColumns = draw.teams.length > 2;
  return {
    fileName: `evenside-teams-${draw.date}`,
    width: isTwoColumns ? TWO_COLUMN_WIDTH : IMAGE_WIDTH,
    content: (
      <ImageFrame title={groupName} subtitle={formatLongDate(draw.date)}>
        <TeamGrid
          teams={draw.teams}
          isTwoColumns={isTwoColumns}
          renderTeam={(team) => <TeamCard team={team} shortNames={shortNames} />}
        />
        {draw.reserves.length > 0 && (
          <Text variant="button" color="onHeader">
            <Text variant="section" color="brandAccent">
              Reserves
            </Text>
            {"  "}
            {formatNames(draw.reserves.map((player) => ({ name: shortNames.get(player.id)! })))}
          </Text>
        )}
      </ImageFrame>
    ),
  };
}
