import type { ReactElement } from "react";

import { Button, Card, FieldRow, IconButton, layoutStyles, Row, Section, Text, useOverlay } from "@/components/ui";
import type { PairRuleType } from "@/lib/domain";

import type { PartnerRule, Player } from "../types";
import { PlayerPickerSheet } from "./PlayerPickerSheet";

const RULE_TITLES: Record<PairRuleType, string> = { together: "Together with", apart: "Apart from" };

type Props = { rules: PartnerRule[]; otherPlayers: Player[]; onChange(rules: PartnerRule[]): void };

export function PairRulesField({ rules, otherPlayers, onChange }: Props): ReactElement {
  const showOverlay = useOverlay();

  async function addRule(type: PairRuleType): Promise<void> {
    const partner = await showOverlay<Player>((close) => (
      <PlayerPickerSheet
        title={`${RULE_TITLES[type]}…`}
        players={otherPlayers.filter((player) => rules.every((rule) => rule.partnerId !== player.id))}
        emptyText="There is nobody else to choose."
        onClose={close}
      />
    ));
    if (partner) onChange([...rules, { partnerId: partner.id, type }]);
  }

  return (
    <Section title="Together or apart">
      {rules.map((rule) => {
        const title = `${RULE_TITLES[rule.type]} ${otherPlayers.find((player) => player.id === rule.partnerId)?.name}`;
        return (
          <Card key={rule.partnerId}>
            <FieldRow title={title}>
              <IconButton
                icon="close"
                label={`Remove rule: ${title}`}
                onPress={() => onChange(rules.filter((otherRule) => otherRule !== rule))}
              />
            </FieldRow>
          </Card>
        );
      })}
      <Row isWrapping>
        <Button
          label="Together with…"
          icon="link"
          variant="tonal"
          size="compact"
          style={layoutStyles.grow}
          onPress={() => addRule("together")}
        />
        <Button
          label="Apart from…"
          icon="unlink"
          variant="tonal"
          size="compact"
          style={layoutStyles.grow}
          onPress={() => addRule("apart")}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        The draw follows these first. They never appear in what you share.
      </Text>
    </Section>
  );
}
