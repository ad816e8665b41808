import isEqual from "lodash/isEqual";
import { useState, type ReactElement } from "react";

import {
  Button,
  ColorPalette,
  layoutStyles,
  Row,
  Section,
  Sheet,
  TextField,
  useDialogs,
  useSingleFlight,
  useToast,
} from "@/components/ui";
import { formatCount, normalizeText } from "@/lib/text";
import { getTeamColor } from "@/theme";

import { useCreateTeam, useDeleteTeam, useLeague, useUpdateTeam } from "../hooks";
import { getTeamNameError, suggestTeamColor } from "../leagueInput";
import type { LeagueTeam } from "../types";

type Props = {
  leagueId: string;
  /** Absent for a new team. */
  team?: LeagueTeam;
  onClose(): void;
};

export function TeamSheet({ leagueId, team, onClose }: Props): ReactElement {
  const otherTeams = useLeague(leagueId).data?.teams.filter(({ id }) => id !== team?.id) ?? [];
  const initialInput = { name: team?.name ?? "", color: team?.color ?? suggestTeamColor(otherTeams) };
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const createTeam = useCreateTeam();
  const updateTeam = useUpdateTeam();
  const deleteTeam = useDeleteTeam();
  const { showMessage, requestConfirmation } = useDialogs();
  const showToast = useToast();
  const error = getTeamNameError(input.name, otherTeams);

  const submitForm = useSingleFlight(async (addsAnother: boolean) => {
    setIsSubmitted(true);
    if (error || !(await (team ? updateTeam(team.id, input) : createTeam(leagueId, input))).isSaved) return;
    if (!addsAnother) return onClose();
    showToast(`${normalizeText(input.name)} added`);
    setInput({ name: "", color: suggestTeamColor([...otherTeams, input]) });
    setIsSubmitted(false);
  });

  async function confirmDeletion({ id, name, matchCount }: LeagueTeam): Promise<void> {
    if (matchCount > 0) {
      return showMessage({
        title: `${name} can’t be deleted`,
        message: `It has ${formatCount(matchCount, "match", "matches")}. Delete those first, or rename the team.`,
      });
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: "It has no matches yet.",
      confirmLabel: "Delete team",
      isDestructive: true,
    });
    if (isConfirmed && (await deleteTeam(id)).isSaved) onClose();
  }

  return (
    <Sheet
      title={team ? "Edit team" : "New team"}
      onClose={onClose}
      hasUnsavedInput={!isEqual(input, initialInput)}
      footer={
        <Row isWrapping>
          {team ? (
            <Button
              label="Delete"
              variant="destructive"
              style={layoutStyles.grow}
              onPress={() => confirmDeletion(team)}
            />
          ) : (
            <Button
              label="Save and add another"
              variant="outlined"
              style={layoutStyles.grow}
              onPress={() => submitForm(true)}
            />
          )}
          <Button label="Save" style={[layoutStyles.grow, { minWidth: 96 }]} onPress={() => submitForm(false)} />
        </Row>
      }
    >
      <TextField
        label="Team name"
        placeholder="Spikers"
        autoCapitalize="words"
        autoFocus={!team}
        value={input.name}
        onChangeText={(name) => setInput({ ...input, name })}
        error={isSubmitted || input.name.trim() !== "" ? error : null}
      />
      <Section title={`Color · ${getTeamColor(input.color).name}`}>
        <ColorPalette value={input.color} onChange={(color) => setInput({ ...input, color })} />
      </Section>
    </Sheet>
  );
}
