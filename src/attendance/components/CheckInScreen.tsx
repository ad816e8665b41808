import { useState, type ReactElement } from "react";

import {
  Button,
  DetailScreen,
  List,
  OtherDayNotice,
  PendingScreen,
  ScrollContent,
  useOverlay,
  usePickDate,
} from "@/components/ui";
import { formatShortDate, getToday, type CalendarDate } from "@/lib/dates";
import { filterByName, formatCount } from "@/lib/text";
import { EmptyRoster, NewPlayerSheet, NoSearchResults, PlayerSearchBar, useRoster } from "@/players";
import { useServices } from "@/services";

import { countPresent } from "../attendanceRates";
import { useChangePresence, useCheckInPlayers, usePresence } from "../hooks";
import type { CheckInTarget } from "../types";
import { CheckInRow } from "./CheckInRow";
import { CheckInShortcuts } from "./CheckInShortcuts";
import { PresentCounter } from "./PresentCounter";

type Props = CheckInTarget & {
  /** Defaults to the day on which the screen opens. */
  initialDate?: CalendarDate;
  /** Present when a draw follows: it describes the teams for a head count, and makes the check-in skippable. */
  describeTeams?(playerCount: number): string;
  onConfirm(date: CalendarDate): void;
  onPasteList(date: CalendarDate): void;
};

export function CheckInScreen(props: Props): ReactElement {
  const { owner, ownerName, groupId, initialDate, describeTeams, onConfirm, onPasteList } = props;
  const [date, setDate] = useState(() => initialDate ?? getToday());
  const [searchText, setSearchText] = useState("");
  const sessionKey = { owner, date };
  const rosterQuery = useRoster(groupId);
  const presenceQuery = usePresence(sessionKey);
  const changePresence = useChangePresence();
  const checkInPlayers = useCheckInPlayers();
  const { playHaptic } = useServices();
  const showOverlay = useOverlay();
  const pickDate = usePickDate();

  function changeTick(playerId: string, isPresent: boolean): void {
    playHaptic("selection");
    changePresence(sessionKey, isPresent ? { addedIds: [playerId] } : { removedIds: [playerId] });
  }

  if (!rosterQuery.data || !presenceQuery.data) {
    return (
      <PendingScreen title="Check-in" query={rosterQuery.data ? presenceQuery : rosterQuery} subject="the check-in" />
    );
  }

  const { players } = rosterQuery.data;
  const { presentIds } = presenceQuery.data;
  const presentCount = countPresent(presenceQuery.data);
  const visiblePlayers = filterByName(players, searchText);
  const isSkipping = presentCount === 0 && describeTeams !== undefined;
  const caption = presentCount === 0 ? "Tick who is here" : describeTeams?.(presentIds.length);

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

  return (
    <DetailScreen
      title="Check-in"
      subtitle={`${ownerName} · ${formatShortDate(date)}`}
      action={{ icon: "calendar-outline", label: "Change date", onPress: async () => setDate(await pickDate(date)) }}
      footer={
        players.length > 0 && (
          <Button
            label={isSkipping ? "Skip check-in" : `Confirm ${formatCount(presentCount, "player")}`}
            variant={isSkipping ? "outlined" : "primary"}
            onPress={() => onConfirm(date)}
          />
        )
      }
    >
      {players.length === 0 ? (
        <ScrollContent>
          <EmptyRoster onAddPlayer={addPlayer} onPasteList={() => onPasteList(date)} />
        </ScrollContent>
      ) : (
        <List
          arrangement="segments"
          items={visiblePlayers}
          header={
            <>
              {describeTeams && <OtherDayNotice subject="check-in" date={date} />}
              <PresentCounter
                presentCount={presentCount}
                caption={caption ?? `of ${formatCount(players.length, "player")}`}
              />
              <CheckInShortcuts
                sessionKey={sessionKey}
                rosterIds={players.map((player) => player.id)}
                presentIds={presentIds}
                onChange={(change) => changePresence(sessionKey, change)}
                onPasteList={() => onPasteList(date)}
              />
              <PlayerSearchBar searchText={searchText} onSearch={setSearchText} onAddPlayer={addPlayer} />
            </>
          }
          empty={<NoSearchResults />}
          renderItem={(player, index) => (
            <CheckInRow
              player={player}
              isPresent={presentIds.includes(player.id)}
              isFirst={index === 0}
              isLast={index === visiblePlayers.length - 1}
              onChange={changeTick}
            />
          )}
        />
      )}
    </DetailScreen>
  );
}
