import type { ReactElement, ReactNode } from "react";

import { Button, EmptyState, Row, SearchField, type PressHandler } from "@/components/ui";

type Props = { searchText: string; onSearch(text: string): void; onAddPlayer: PressHandler; children?: ReactNode };

export function PlayerSearchBar({ searchText, onSearch, onAddPlayer, children }: Props): ReactElement {
  return (
    <Row isWrapping>
      <SearchField value={searchText} onChange={onSearch} />
      <Button label="Add player" icon="add" variant="outlined" size="compact" onPress={onAddPlayer} />
      {children}
    </Row>
  );
}

export function NoSearchResults(): ReactElement {
  return (
    <EmptyState icon="search" title="Nobody by that name" message="Check the spelling, or add them as a new player." />
  );
}

export function EmptyRoster({
  onAddPlayer,
  onPasteList,
}: {
  onAddPlayer: PressHandler;
  onPasteList: PressHandler;
}): ReactElement {
  return (
    <EmptyState
      icon="person-add"
      title="Add your players"
      message="Paste the sign-up list from your chat, or add people one by one."
    >
      <Button label="Paste list" icon="clipboard-outline" onPress={onPasteList} />
      <Button label="Add player" icon="add" variant="outlined" onPress={onAddPlayer} />
    </EmptyState>
  );
}
