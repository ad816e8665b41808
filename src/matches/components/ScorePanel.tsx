import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Icon, layoutStyles, MaxFontScaleContext, Tag, Text, Touchable } from "@/components/ui";
import { getTeamColor, radii, useTheme } from "@/theme";

import type { Side } from "../setRules";
import type { MatchTeam } from "../types";
import type { ScoringActions } from "../useScoringActions";

const MAX_ONE_LINE_NAME_LENGTH = 12;

type Props = {
  side: Side;
  team: MatchTeam;
  points: number;
  /** "Serving · set point". */
  situation: string | null;
  /** Before a set's first rally, the − button gives way to choosing the server. */
  canPickServer: boolean;
  scoreFontSize: number;
  isPortrait: boolean;
  actions: ScoringActions;
};

export const ScorePanel = memo(function ScorePanel(props: Props): ReactElement {
  const { side, team, points, situation, canPickServer, scoreFontSize, isPortrait, actions } = props;
  const { colors } = useTheme();
  const hasLongName = isPortrait && team.name.length > MAX_ONE_LINE_NAME_LENGTH;
  const { hex, onColor, borderColor } = getTeamColor(team.color);
  return (
    <View style={[layoutStyles.fill, styles.column]}>
      <MaxFontScaleContext value={1.3}>
        <Touchable
          label={`Point for ${team.name}, now ${points}${situation ? `, ${situation}` : ""}`}
          onPress={() => actions.addPoint(side)}
          style={[styles.panel, { backgroundColor: hex, borderColor }]}
        >
          <View style={styles.heading}>
            <Text
              variant={hasLongName ? "label" : "header"}
              numberOfLines={hasLongName ? 3 : 1}
              isCentered
              style={{ color: onColor }}
            >
              {team.name}
            </Text>
            {situation && <Tag label={situation} tone={onColor === colors.onPrimary ? "gold" : "header"} />}
          </View>
          <Text
            variant="score"
            allowFontScaling={false}
            style={[styles.points, { color: onColor, fontSize: scoreFontSize, lineHeight: scoreFontSize * 1.2 }]}
          >
            {points}
          </Text>
          {isPortrait && (
            <View style={styles.plus}>
              <View style={[StyleSheet.absoluteFill, styles.plusBackground, { backgroundColor: onColor }]} />
              <Icon name="add" size={36} tint={onColor} />
            </View>
          )}
        </Touchable>
        {canPickServer ? (
          <Button
            label="Serves first"
            accessibilityLabel={`${team.name} serves first`}
            variant={situation ? "tonal" : "outlined"}
            icon={situation ? "checkmark" : undefined}
            size="compact"
            onPress={() => actions.setFirstServer(side)}
          />
        ) : (
          <Button
            label=""
            accessibilityLabel={`Remove a point from ${team.name}`}
            icon="remove"
            variant="outlined"
            size="compact"
            isDisabled={points === 0}
            onPress={() => actions.removePoint(side)}
          />
        )}
      </MaxFontScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { gap: 10 },
  panel: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  heading: { alignSelf: "stretch", alignItems: "center", gap: 4, minHeight: 68 },
  points: { flexShrink: 0, marginVertical: "auto", includeFontPadding: false },
  plus: { width: 56, height: 56, alignItems: "center", justifyContent: "center" },
  plusBackground: { borderRadius: 28, opacity: 0.2 },
});
