import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { layoutStyles, Notice, Row, SectionLabel, Tag, Text, useLayout } from "@/components/ui";
import { sortByName } from "@/lib/text";
import { radii, sizes, useTheme } from "@/theme";

import { getParticipants } from "../createDraw";
import type { PairRule } from "../engine";
import { getFairnessFigures, getFairnessNotes } from "../fairness";
import { getShortNames } from "../shortNames";
import type { Draw } from "../types";
import { PlayerTarget, type PlayerInteraction } from "./PlayerTarget";
import { TeamCard } from "./TeamCard";
import { TeamGrid } from "./TeamGrid";

const STAGGER_DELAY_MS = 70;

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
          <Animated.View
            key={draw.seed}
            entering={FadeInDown.duration(220).delay(teamIndex * STAGGER_DELAY_MS)}
            style={layoutStyles.grow}
          >
            <TeamCard team={team} shortNames={shortNames} interaction={interaction} />
          </Animated.View>
        )}
      />
      {draw.reserves.length > 0 && (
        <Row isWrapping>
          <SectionLabel title="Reserves" />
          {sortByName(draw.reserves).map((player) => (
            <PlayerTarget key={player.id} player={player} location="reserve" interaction={interaction}>
              <ReserveChip name={shortNames.get(player.id)!} isSelected={player.id === interaction.selectedId} />
            </PlayerTarget>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
