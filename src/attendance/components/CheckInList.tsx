import { useState, type ReactElement } from "react";

import { CardSegment, List, OtherDayNotice, ScrollContent, useOverlay } from "@/components/ui";
import type { CalendarDate } from "@/lib/dates";
import { filterByName } from "@/lib/text";
import { EmptyRoster, NewPlayerSheet, NoSearchResults, PlayerSearchBar, type Player } from "@/players";

import { useCheckInPlayers } from "../hooks";
import type { SessionOwner } from "../types";
import { CheckInRow } from "./CheckInRow";
import { CheckInSummary } from "./CheckInSummary";

type Props = {
  owner: SessionOwner;
  date: CalendarDate;
  groupId: string;
  players: Player[];
  describeTeams?(playerCount: number): string;
  onPasteList(date: CalendarDate): void;
};

/** Does not read the ticks: the summary and each row subscribe to them, so a tick does not re-render the list. */
export function CheckInList({ owner, date, groupId, players, describeTeams, onPasteList }: Props): ReactElement {
  const [searchText, setSearchText] = useState("");
  const checkInPlayers = useCheckInPlayers();
  const showOverlay = useOverlay();
  const sessionKey = { owner, date };
  const visiblePlayers = filterByName(players, searchText);

  async function addPlayer(): Promise<void> {
    await showOverlay((close) => (
      <NewPlayerSheet
        players={players}
        initialName={visiblePlayers.length === 0 ? searchText : ""}
        onSave={(input) => checkInPlayers(sessionKey, groupId, { playerIds: [], newPlayers: [input] })}
        onClose={() => close()}
      />
    ));
    setSearchText("");
  }

  if (players.length === 0) {
    return (
      <ScrollContent>
        <EmptyRoster onAddPlayer={addPlayer} onPasteList={() => onPasteList(date)} />
      </ScrollContent>
    );
  }
  return (
    <List
      arrangement="segments"
      items={visiblePlayers}
      header={
        <>
          {describeTeams && <OtherDayNotice subject="check-in" date={date} />}
          <CheckInSummary
            sessionKey={sessionKey}
            rosterIds={players.map((player) => player.id)}
            describeTeams={describeTeams}
            onPasteList={() => onPasteList(date)}
          />
          <PlayerSearchBar searchText={searchText} onSearch={setSearchText} onAddPlayer={addPlayer} />
        </>
      }
      empty={<NoSearchResults />}
      renderItem={(player, index) => (
        <CardSegment isFirst={index === 0} isLast={index === visiblePlayers.length - 1}>
          <CheckInRow player={player} sessionKey={sessionKey} />
        </CardSegment>
      )}
    />
  );
}
