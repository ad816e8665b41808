import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  DetailScreen,
  IconButton,
  layoutStyles,
  MaxFontScaleContext,
  Row,
  ScrollContent,
  StripedBackground,
  Text,
  useGoBack,
  useLayout,
  type Action,
} from "@/components/ui";
import { darkTheme, ThemeProvider } from "@/theme";

import { describeSide, getSideOrder, isSideChangeDue } from "../matchSituation";
import { isOpenSetWon, type MatchState } from "../replayMatch";
import { describeFormat } from "../setRules";
import type { Match } from "../types";
import type { ScoringActions } from "../useScoringActions";
import { ScorePanel } from "./ScorePanel";
import { SetSummary, SetTags, WonSets } from "./SetSummary";

const CENTER_COLUMN_WIDTH = 148;
const PANEL_GAP = 12;
/** Two tabular digits of Open Sans Bold are about 1.15 em wide. */
const FONT_SIZE_PER_PANEL_WIDTH = 0.72;

export type ScoreboardProps = {
  match: Match;
  state: MatchState;
  actions: ScoringActions;
  canUndo: boolean;
  menuAction: Action;
};

type PanelsProps = ScoreboardProps & { scoreFontSize: number; center?: ReactNode };

function ScorePanels({ match, state, actions, scoreFontSize, center }: PanelsProps): ReactElement {
  const [leftPanel, rightPanel] = getSideOrder(state).map((side) => (
    <ScorePanel
      key={side}
      side={side}
      team={match.teams[side]}
      points={state.score[side]}
      situation={describeSide(state, side)}
      canPickServer={state.rallies.length === 0}
      scoreFontSize={scoreFontSize}
      isPortrait={!center}
      actions={actions}
    />
  ));
  return (
    <View style={styles.panels}>
      {leftPanel}
      {center}
      {rightPanel}
    </View>
  );
}

function EndSetButton({ state, actions, isCompact }: ScoreboardProps & { isCompact?: boolean }): ReactElement {
  const isWon = isOpenSetWon(state);
  return (
    <Button
      label="End set"
      icon={isWon ? "checkmark-circle" : undefined}
      variant={isWon ? "accent" : "primary"}
      size={isCompact ? "compact" : "regular"}
      isDisabled={state.rallies.length === 0}
      style={!isCompact && styles.footerButton}
      onPress={actions.endSet}
    />
  );
}

export function PortraitScoreboard(props: ScoreboardProps): ReactElement {
  const { match, state, actions, canUndo, menuAction } = props;
  const { width, height } = useWindowDimensions();
  const panelWidth = (width - 2 * useLayout().gutter - PANEL_GAP) / 2;
  return (
    <DetailScreen
      title={`Set ${state.closedSets.length + 1}`}
      subtitle={`${match.leagueName} · ${describeFormat(match)}`}
      action={menuAction}
      footer={
        <Row isWrapping>
          <Button label="Finish match" variant="outlined" style={styles.footerButton} onPress={actions.finishMatch} />
          <EndSetButton {...props} />
        </Row>
      }
    >
      <ScrollContent gap={10}>
        <SetSummary teams={match.teams} state={state} />
        <ScorePanels
          {...props}
          scoreFontSize={Math.min(panelWidth * FONT_SIZE_PER_PANEL_WIDTH, Math.max(64, (height - 520) * 0.45))}
        />
        <Row isWrapping style={styles.centered}>
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="tonal"
            size="pill"
            isDisabled={!canUndo}
            onPress={actions.undoEvent}
          />
          <Button
            label="Switch sides"
            icon="swap-horizontal"
            variant={isSideChangeDue(state) ? "accent" : "tonal"}
            size="pill"
            onPress={actions.switchSides}
          />
        </Row>
      </ScrollContent>
    </DetailScreen>
  );
}

export function LandscapeScoreboard(props: ScoreboardProps): ReactElement {
  const { state, actions, canUndo, menuAction } = props;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const sidePadding = Math.max(insets.left, insets.right, PANEL_GAP);
  const bottomPadding = Math.max(insets.bottom, PANEL_GAP);
  const panelWidth = (width - 2 * sidePadding - CENTER_COLUMN_WIDTH - 2 * PANEL_GAP) / 2;
  const scoreHeight = height - bottomPadding - 160;

  const center = (
    <View style={styles.center}>
      <Row style={styles.spread}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        <IconButton {...menuAction} />
      </Row>
      <View>
        <Text variant="section" color="onHeaderSecondary" isCentered>
          Set {state.closedSets.length + 1}
        </Text>
        <WonSets state={state} />
        <SetTags state={state} />
      </View>
      <View style={styles.controls}>
        <Row style={styles.spread}>
          <IconButton icon="arrow-undo" label="Undo" isDisabled={!canUndo} onPress={actions.undoEvent} />
          <IconButton icon="swap-horizontal" label="Switch sides" onPress={actions.switchSides} />
        </Row>
        <EndSetButton {...props} isCompact />
      </View>
    </View>
  );

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar hidden />
      <StripedBackground />
      <View
        style={[
          layoutStyles.fill,
          { paddingTop: PANEL_GAP, paddingHorizontal: sidePadding, paddingBottom: bottomPadding },
        ]}
      >
        <MaxFontScaleContext value={1.1}>
          <ScorePanels
            {...props}
            scoreFontSize={Math.min(panelWidth * FONT_SIZE_PER_PANEL_WIDTH, scoreHeight / 1.2)}
            center={center}
          />
        </MaxFontScaleContext>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panels: { flexGrow: 1, flexDirection: "row", gap: PANEL_GAP },
  centered: { justifyContent: "center" },
  footerButton: { flexGrow: 1, minWidth: "45%" },
  center: { width: CENTER_COLUMN_WIDTH, justifyContent: "space-between" },
  spread: { justifyContent: "space-around" },
  controls: { gap: 10 },
});
