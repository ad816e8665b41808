import isEqual from "lodash/isEqual";
import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import {
  Button,
  DetailScreen,
  layoutStyles,
  PendingScreen,
  Row,
  ScrollContent,
  TextField,
  useDiscardGuard,
  useGoBack,
  useToast,
} from "@/components/ui";
import { normalizeText } from "@/lib/text";

import { useDeletePlayer, useRoster, useSavePlayer } from "../hooks";
import { EMPTY_PLAYER_INPUT, getNameError, getNoteError } from "../playerInput";
import type { PartnerRule, PlayerInput, Roster } from "../types";
import { NameField } from "./NameField";
import { PairRulesField } from "./PairRulesField";
import { TraitFields } from "./TraitFields";

type Props = { groupId: string; groupName: string; playerId?: string };

type FormValues = { input: PlayerInput; rules: PartnerRule[] };

function getInitialValues({ players, pairRules }: Roster, playerId?: string): FormValues {
  const rules = pairRules
    .filter(({ playerIds }) => playerIds.some((id) => id === playerId))
    .map(({ playerIds: [firstId, secondId], type }) => ({
      partnerId: firstId === playerId ? secondId : firstId,
      type,
    }));
  return { input: players.find((player) => player.id === playerId) ?? EMPTY_PLAYER_INPUT, rules };
}

function PlayerForm({ groupId, groupName, playerId, roster }: Props & { roster: Roster }): ReactElement {
  const [initialValues] = useState(() => getInitialValues(roster, playerId));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const savePlayer = useSavePlayer();
  const deletePlayer = useDeletePlayer();
  const showToast = useToast();
  const goBack = useGoBack();
  const disableDiscardGuard = useDiscardGuard(!isEqual(values, initialValues));

  const { input, rules } = values;
  const player = roster.players.find(({ id }) => id === playerId);
  const otherPlayers = roster.players.filter(({ id }) => id !== playerId);

  function changeInput(changes: Partial<PlayerInput>): void {
    setValues((current) => ({ ...current, input: { ...current.input, ...changes } }));
  }

  function closeScreen(): void {
    disableDiscardGuard();
    goBack();
  }

  async function submitForm(): Promise<boolean> {
    setIsSubmitted(true);
    if (getNameError(input.name)) nameInputRef.current?.focus();
    if (getNameError(input.name) || getNoteError(input.note)) return false;
    return (await savePlayer({ groupId, playerId, input, rules })).isSaved;
  }

  async function saveAndClose(): Promise<void> {
    if (await submitForm()) closeScreen();
  }

  async function saveAndReset(): Promise<void> {
    if (!(await submitForm())) return;
    showToast(`${normalizeText(input.name)} added`);
    setValues(initialValues);
    setIsSubmitted(false);
    nameInputRef.current?.focus();
  }

  async function deleteAndClose(): Promise<void> {
    if (player && (await deletePlayer(player))) closeScreen();
  }

  return (
    <DetailScreen
      title={playerId ? "Edit player" : "New player"}
      subtitle={groupName}
      action={playerId ? { icon: "trash-outline", label: "Delete player", onPress: deleteAndClose } : undefined}
      footer={
        <Row isWrapping>
          {!playerId && (
            <Button label="Save and add another" variant="outlined" style={layoutStyles.grow} onPress={saveAndReset} />
          )}
          <Button label="Save" style={[layoutStyles.grow, { minWidth: 96 }]} onPress={saveAndClose} />
        </Row>
      }
    >
      <ScrollContent gap={20}>
        <NameField
          ref={nameInputRef}
          value={input.name}
          onChangeText={(name) => changeInput({ name })}
          otherPlayers={otherPlayers}
          isSubmitted={isSubmitted}
          autoFocus={!playerId}
        />
        <TraitFields traits={input} onChange={changeInput} />
        <TextField
          label="Note"
          placeholder="Only you see this"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={input.note}
          onChangeText={(note) => changeInput({ note })}
          error={getNoteError(input.note)}
        />
        {otherPlayers.length > 0 && (
          <PairRulesField
            rules={rules}
            otherPlayers={otherPlayers}
            onChange={(nextRules) => setValues((current) => ({ ...current, rules: nextRules }))}
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}

export function PlayerFormScreen(props: Props): ReactElement {
  const rosterQuery = useRoster(props.groupId);
  if (!rosterQuery.data) return <PendingScreen title="Player" query={rosterQuery} subject="the players" />;
  return <PlayerForm {...props} roster={rosterQuery.data} />;
}
