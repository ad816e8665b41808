import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, layoutStyles, Row, Text, type IconName } from "@/components/ui";
import { formatCount, sortByName } from "@/lib/text";
import { getTeamColor, radii, spacing } from "@/theme";

import { getAverageSkill } from "../fairness";
import type { Team } from "../types";
import { Court } from "./Court";
import { NameLabel, PlayerMarker } from "./PlayerMarker";
import { PlayerTarget, type PlayerInteraction } from "./PlayerTarget";

function TeamFigure({ icon, text, tint }: { icon: IconName; text: string; tint: string }): ReactElement {
  return (
    <Row gap={3}>
      <Icon name={icon} size={14} tint={tint} />
      <Text variant="label" style={{ color: tint }}>
        {text}
      </Text>
    </Row>
  );
}

type Props = {
  team: Team;
  shortNames: Map<string, string>;
  /** Only the organizer's screen passes this. Without it, the card shows no ratings and no woman count. */
  interaction?: PlayerInteraction;
};

export function TeamCard({ team, shortNames, interaction }: Props): ReactElement {
  const { onColor, borderColor } = getTeamColor(team.color);
  const substitutes = sortByName(team.players.filter((player) => player.courtSlot === null));
  const womanCount = team.players.filter((player) => player.isWoman).length;

  function renderSlot(slot: number): ReactElement | null {
    const player = team.players.find(({ courtSlot }) => courtSlot === slot);
    if (!player) return null;
    return (
      <PlayerTarget player={player} location={team.name} interaction={interaction}>
        <PlayerMarker
          slot={slot}
          teamHex={team.color}
          position={player.position}
          name={shortNames.get(player.id)}
          isSelected={player.id === interaction?.selectedId}
        />
      </PlayerTarget>
    );
  }

  return (
    <View style={styles.card}>
      <Row gap={10} isWrapping style={[styles.header, { backgroundColor: team.color, borderColor }]}>
        <Text variant="header" role="heading" style={[layoutStyles.grow, { color: onColor }]}>
          {team.name}
        </Text>
        {interaction && (
          <>
            <TeamFigure icon="star" text={`${getAverageSkill(team.players).toFixed(1)} avg`} tint={onColor} />
            <TeamFigure icon="female" text={formatCount(womanCount, "woman", "women")} tint={onColor} />
          </>
        )}
      </Row>
      <Court renderSlot={renderSlot}>
        {substitutes.length > 0 && (
          <Row gap={6} isWrapping style={styles.substitutes}>
            <Text variant="section" color="brandAccent">
              Substitutes
            </Text>
            {substitutes.map((player, index) => (
              <PlayerTarget key={index} player={player} location={`${team.name} substitute`} interaction={interaction}>
                <NameLabel
                  name={shortNames.get(player.id)!}
                  isSelected={player.id === interaction?.selectedId}
                  isLarge
                />
              </PlayerTarget>
            ))}
          </Row>
        )}
      </Court>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.card, overflow: "hidden" },
  header: {
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  substitutes: { paddingHorizontal: 8, paddingTop: 8 },
});
