import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles, Notice, Row, SectionLabel, Tag, Text, useLayout } from "@/components/ui";
import { sortByName } from "@/lib/text";
import { radii, sizes, useTheme } from "@/theme";

import { getParticipants } from "../createDraw";
import type { PairRule } from "../engine";
import { getFairnessFigures, getFairnessNotes } from "../fairness";
import { getShortNames } from "../shortNames";
import type { Draw } from "../types";
import { PlayerTarget, type PlayerInteraction } from "./PlayerTarget";
import { StaggeredEntry } from "./StaggeredEntry";
import { TeamCard } from "./TeamCard";
import { TeamGrid } from "./TeamGrid";

export function FairnessSummary({ draw, pairRules }: { draw: Draw; pairRules: PairRule[] }): ReactElement {
  return (
    <>
      <Row gap={6} isWrapping>
        {getFairnessFigures(draw).map(({ label, isEven }) => (
          <Tag
            key={label}
            label={label}
            icon={isEven ? "checkmark" : "alert-circle"}
            tone={isEven ? "accent" : "error"}
          />
        ))}
      </Row>
      {getFairnessNotes(draw, pairRules).map((note, index) => (
        <Notice key={index} text={note} />
      ))}
    </>
  );
}

function ReserveChip({ name, isSelected }: { name: string; isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.brandAccent : colors.surface, borderColor: colors.outline },
      ]}
    >
      <Text variant="label" color={isSelected ? "onBrandAccent" : "text"}>
        {name}
      </Text>
    </View>
  );
}

export function DrawBoard({ draw, interaction }: { draw: Draw; interaction: PlayerInteraction }): ReactElement {
  const { isWide } = useLayout();
  const shortNames = getShortNames(getParticipants(draw));
  return (
    <>
      <TeamGrid
        teams={draw.teams}
        isTwoColumns={isWide}
        renderTeam={(team, teamIndex) => (
          <StaggeredEntry index={teamIndex} seed={draw.seed} style={[layoutStyles.grow, isWide && styles.wideCard]}>
            <TeamCard team={team} shortNames={shortNames} interaction={interaction} />
          </StaggeredEntry>
        )}
      />
      {draw.reserves.length > 0 && (
        <Row isWrapping>
          <SectionLabel title="Reserves" />
          {sortByName(draw.reserves).map((player, index) => (
            <PlayerTarget key={index} player={player} location="reserve" interaction={interaction}>
              <ReserveChip name={shortNames.get(player.id)!} isSelected={player.id === interaction.selectedId} />
            </PlayerTarget>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideCard: { minHeight: 340 },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
