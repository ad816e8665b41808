import { useState, type ReactElement, type ReactNode } from "react";

import { ListRow, Row, SearchField, Sheet, SheetList } from "@/components/ui";
import { filterByName } from "@/lib/text";

import type { Player } from "../types";
import { PositionTag } from "./PositionTag";

const SEARCH_THRESHOLD = 7;

type Props = {
  title: string;
  subtitle?: string;
  players: readonly Player[];
  emptyText: string;
  footer?: ReactNode;
  onClose(player?: Player): void;
};

export function PlayerPickerSheet({ players, emptyText, onClose, ...sheetProps }: Props): ReactElement {
  const [searchText, setSearchText] = useState("");
  return (
    <Sheet {...sheetProps} onClose={() => onClose()} isScrollable={false}>
      {players.length >= SEARCH_THRESHOLD && (
        <Row>
          <SearchField value={searchText} onChange={setSearchText} />
        </Row>
      )}
      <SheetList
        items={filterByName(players, searchText)}
        emptyText={searchText === "" ? emptyText : "Nobody has that name."}
        renderItem={(player) => (
          <ListRow
            title={player.name}
            trailing={<PositionTag position={player.position} />}
            onPress={() => onClose(player)}
          />
        )}
      />
    </Sheet>
  );
}
