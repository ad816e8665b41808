import sortBy from "lodash/sortBy";
import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  Button,
  DetailScreen,
  layoutStyles,
  List,
  PendingScreen,
  SectionLabel,
  Text,
  TextField,
  useDiscardGuard,
  useGoBack,
  useOverlay,
  useToast,
} from "@/components/ui";
import { formatCount } from "@/lib/text";
import { useServices } from "@/services";

import { useRoster } from "../hooks";
import {
  createSignUpRows,
  findBlocker,
  getSelection,
  readSignUpList,
  type RowEdit,
  type SignUpRow,
  type SignUpSelection,
} from "../signUpRows";
import type { Player } from "../types";
import { CorrectRowSheet } from "./CorrectRowSheet";
import { SignUpRowCard } from "./SignUpRowCard";

const SECTION_TITLES = { ambiguous: "Pick one", new: "New players", matched: "In the group" };
const SECTION_ORDER = Object.keys(SECTION_TITLES);

type Props = {
  groupId: string;
  subtitle: string;
  /** "roster" only adds the new players; "checkIn" also uses the matched ones. */
  purpose: "roster" | "checkIn";
  onConfirm(selection: SignUpSelection): Promise<{ isSaved: boolean }>;
};

function PasteListForm({
  subtitle,
  purpose,
  onConfirm,
  players: currentPlayers,
}: Props & { players: Player[] }): ReactElement {
  // Confirming adds players; matching against the roster as it was keeps the rows still while the screen closes.
  const [players] = useState(currentPlayers);
  const [text, setText] = useState("");
  const [edits, setEdits] = useState<Record<string, RowEdit>>({});
  const { clipboard } = useServices();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const goBack = useGoBack();
  const disableDiscardGuard = useDiscardGuard(text.trim() !== "", "Nobody from this list has been added yet.");

  const { entries, error } = readSignUpList(useDeferredValue(text));
  const rows = sortBy(createSignUpRows(entries, players, edits), (row) => SECTION_ORDER.indexOf(row.kind));
  const selection = getSelection(rows);
  const blocker = findBlocker(rows);
  const newCount = selection.newPlayers.length;
  const affectedCount = purpose === "roster" ? newCount : newCount + selection.playerIds.length;

  function editRow(rowId: string, edit: RowEdit): void {
    setEdits((current) => ({ ...current, [rowId]: { ...current[rowId], ...edit } }));
  }

  async function correctRow(row: SignUpRow): Promise<void> {
    const edit = await showOverlay<RowEdit>((close) => (
      <CorrectRowSheet listedName={row.name} players={players} onClose={close} />
    ));
    if (edit) editRow(row.id, edit);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => "");
    if (clipboardText.trim() === "")
      showToast("Nothing to paste. Copy the list in your chat first.", { isError: true });
    else setText(clipboardText);
  }

  async function confirmRows(): Promise<void> {
    if (!(await onConfirm(selection)).isSaved) return;
    disableDiscardGuard();
    goBack();
  }

  const footer =
    rows.length === 0 ? (
      <Button label="Paste from clipboard" icon="clipboard-outline" onPress={pasteClipboard} />
    ) : (
      <>
        <Text color={blocker ? "error" : "textSecondary"} aria-live="polite" isCentered>
          {blocker ?? `${newCount} new · ${selection.playerIds.length} already in the group`}
        </Text>
        <Button
          label={`${purpose === "roster" ? "Add" : "Check in"} ${formatCount(affectedCount, "player")}`}
          isDisabled={blocker !== null || affectedCount === 0}
          onPress={confirmRows}
        />
      </>
    );

  return (
    <DetailScreen title="Paste list" subtitle={subtitle} footer={footer}>
      <List
        items={rows}
        header={
          <TextField
            label="Sign-up list"
            placeholder={"1. Ana\n2. Ben\n3. Carla"}
            multiline
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            error={error}
            style={rows.length === 0 ? styles.tallInput : styles.shortInput}
          />
        }
        empty={
          <Text color="textSecondary">
            Copy the list in your chat and paste it as it is. Numbers, emoji and waiting lists are fine. You check every
            name before anything is saved.
          </Text>
        }
        renderItem={(row, index) => (
          <View style={layoutStyles.stack}>
            {rows[index - 1]?.kind !== row.kind && <SectionLabel title={SECTION_TITLES[row.kind]} />}
            <SignUpRowCard row={row} onEdit={editRow} onCorrect={correctRow} />
          </View>
        )}
      />
    </DetailScreen>
  );
}

export function PasteListScreen(props: Props): ReactElement {
  const rosterQuery = useRoster(props.groupId);
  if (!rosterQuery.data) return <PendingScreen title="Paste list" query={rosterQuery} subject="the players" />;
  return <PasteListForm {...props} players={rosterQuery.data.players} />;
}

const styles = StyleSheet.create({ tallInput: { height: 200 }, shortInput: { height: 104 } });
