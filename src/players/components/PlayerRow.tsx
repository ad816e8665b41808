import compact from "lodash/compact";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, layoutStyles, Row, rowStyles, Text, Touchable } from "@/components/ui";
import { getInitials } from "@/lib/text";
import { radii, useTheme } from "@/theme";

import { POSITION_LABELS } from "../positions";
import type { Player } from "../types";
import { PositionTag } from "./PositionTag";
import { SkillStars } from "./Skill";

/** Leaves rightward swipes to the system's back gesture. */
const UNREACHABLE_OFFSET = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type Props = { player: Player; onEdit(playerId: string): void; onDelete(player: Player): Promise<unknown> };

export function PlayerRow({ player, onEdit, onDelete }: Props): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const { name, skill, position, isWoman } = player;

  async function confirmDeletion(): Promise<void> {
    await onDelete(player);
    swipeableRef.current?.close();
  }

  function openForm(): void {
    if (!isSwiped.current) onEdit(player.id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={() => void confirmDeletion()}
      renderRightActions={() => (
        <View aria-hidden style={[styles.deleteAction, { backgroundColor: colors.liveIndicator }]}>
          <Icon name="trash" size={22} color="onPrimary" />
        </View>
      )}
    >
      <View style={{ backgroundColor: colors.surface }}>
        <Touchable
          label={compact([name, `skill ${skill}`, position && POSITION_LABELS[position], isWoman && "woman"]).join(
            ", ",
          )}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void confirmDeletion()}
          onPress={openForm}
          style={rowStyles.row}
        >
          <View style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
            <Text variant="tag" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
              {getInitials(name)}
            </Text>
          </View>
          <View style={layoutStyles.fill}>
            <Row gap={4}>
              <Text variant="rowTitle">{name}</Text>
              {isWoman && <Icon name="female" size={15} color="onPrimaryContainer" />}
            </Row>
            <SkillStars skill={skill} />
          </View>
          <PositionTag position={position} />
        </Touchable>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  deleteAction: { width: 96, alignItems: "center", justifyContent: "center" },
});
