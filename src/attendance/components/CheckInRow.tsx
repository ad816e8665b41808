import type { ReactElement } from "react";

import { CheckRow } from "@/components/ui";
import { PositionTag, type Player } from "@/players";
import { useServices } from "@/services";

import { useChangePresence, useIsPresent } from "../hooks";
import type { SessionKey } from "../types";

export function CheckInRow({ player, sessionKey }: { player: Player; sessionKey: SessionKey }): ReactElement {
  const isPresent = useIsPresent(sessionKey, player.id);
  const changePresence = useChangePresence(sessionKey);
  const { playHaptic } = useServices();

  function toggleTick(): void {
    playHaptic("selection");
    changePresence(isPresent ? { removedIds: [player.id] } : { addedIds: [player.id] });
  }

  return (
    <CheckRow
      title={player.name}
      isChecked={isPresent}
      trailing={<PositionTag position={player.position} />}
      onPress={toggleTick}
    />
  );
}
