import { memo, type ReactElement } from "react";

import { CardSegment, CheckRow } from "@/components/ui";
import { PositionTag, type Player } from "@/players";

type Props = {
  player: Player;
  isPresent: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChange(playerId: string, isPresent: boolean): void;
};

export const CheckInRow = memo(function CheckInRow({
  player,
  isPresent,
  isFirst,
  isLast,
  onChange,
}: Props): ReactElement {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <CheckRow
        title={player.name}
        isChecked={isPresent}
        trailing={<PositionTag position={player.position} />}
        onPress={() => onChange(player.id, !isPresent)}
      />
    </CardSegment>
  );
});
