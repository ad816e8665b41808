import { formatLongDate } from "@/lib/dates";
import { IMAGE_WIDTH, ImageFrame, type ShareableImage } from "@/sharing";

import type { Match } from "../types";
import { ResultCard } from "./ResultCard";
import { WinnerBanner } from "./WinnerBanner";

export function createResultImage(match: Match): ShareableImage {
  return {
    fileName: `evenside-result-${match.date}`,
    width: IMAGE_WIDTH,
    content: (
      <ImageFrame title={match.leagueName} subtitle={formatLongDate(match.date)}>
        <WinnerBanner match={match} />
        <ResultCard match={match} />
      </ImageFrame>
    ),
  };
}
