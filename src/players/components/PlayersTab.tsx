import { useState, type ReactElement } from "react";

import { CardSegment, IconButton, List, QueryFallback, ScrollContent } from "@/components/ui";
import { filterByName } from "@/lib/text";

import { useDeletePlayer, useRoster } from "../hooks";
import { PlayerRow } from "./PlayerRow";
import { EmptyRoster, NoSearchResults, PlayerSearchBar } from "./PlayerSearchBar";

type Props = { groupId: string; onOpenForm(playerId?: string): void; onPasteList(): void };

export function PlayersTab({ groupId, onOpenForm, onPasteList }: Props): ReactElement {
  const rosterQuery = useRoster(groupId);
  const deletePlayer = useDeletePlayer();
  const [searchText, setSearchText] = useState("");

  if (!rosterQuery.data) return <QueryFallback query={rosterQuery} subject="the players" />;
  if (rosterQuery.data.players.length === 0) {
    return (
      <ScrollContent>
        <EmptyRoster onAddPlayer={() => onOpenForm()} onPasteList={onPasteList} />
      </ScrollContent>
    );
  }

  const players = filterByName(rosterQuery.data.players, searchText);
  return (
    <List
      arrangement="segments"
      items={players}
      header={
        <PlayerSearchBar searchText={searchText} onSearch={setSearchText} onAddPlayer={() => onOpenForm()}>
          <IconButton icon="clipboard-outline" label="Paste list" onPress={onPasteList} />
        </PlayerSearchBar>
      }
      empty={<NoSearchResults />}
      renderItem={(player, index) => (
        <CardSegment isFirst={index === 0} isLast={index === players.length - 1}>
          <PlayerRow player={player} onEdit={onOpenForm} onDelete={deletePlayer} />
        </CardSegment>
      )}
    />
  );
}
