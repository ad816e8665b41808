import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, CheckRow, Chip, layoutStyles, Row, Sheet, SheetList } from "@/components/ui";
import type { Player } from "@/players";
import { spacing } from "@/theme";

import type { PlayerStatus, SetupStore } from "../setupStore";

type Props = { store: SetupStore; players: Player[]; defaultStatus: PlayerStatus; onClose(): void };

export function SetupPlayersSheet({ store, players, defaultStatus, onClose }: Props): ReactElement {
  const { statusOverrides, setStatus } = useStore(store);
  const getStatus = (player: Player): PlayerStatus => statusOverrides[player.id] ?? defaultStatus;
  const excludedIds = players.filter((player) => getStatus(player) === "excluded").map((player) => player.id);

  function renderPlayer(player: Player): ReactElement {
    const status = getStatus(player);
    return (
      <Row gap={0} style={{ paddingRight: spacing.card }}>
        <View style={layoutStyles.fill}>
          <CheckRow
            title={player.name}
            isChecked={status !== "excluded"}
            onPress={() => setStatus([player.id], status === "excluded" ? "playing" : "excluded")}
          />
        </View>
        {status !== "excluded" && (
          <Chip
            role="checkbox"
            label="Sits out"
            accessibilityLabel={`${player.name} sits out`}
            icon={status === "sittingOut" ? "checkmark" : undefined}
            isSelected={status === "sittingOut"}
            onPress={() => setStatus([player.id], status === "sittingOut" ? "playing" : "sittingOut")}
          />
        )}
      </Row>
    );
  }

  return (
    <Sheet
      title={`Players: ${players.length - excludedIds.length}`}
      subtitle="This doesn’t change the attendance."
      onClose={onClose}
      isScrollable={false}
      footer={
        <Row>
          <Button
            label="All"
            variant="outlined"
            style={layoutStyles.grow}
            onPress={() => setStatus(excludedIds, "playing")}
          />
          <Button label="Done" style={{ flexGrow: 3 }} onPress={onClose} />
        </Row>
      }
    >
      <SheetList items={players} renderItem={renderPlayer} emptyText="This group has no players yet." />
    </Sheet>
  );
}
