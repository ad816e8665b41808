import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Team } from "../types";

const GAP = 10;

type Props = { teams: Team[]; isTwoColumns: boolean; renderTeam(team: Team, teamIndex: number): ReactNode };

export function TeamGrid({ teams, isTwoColumns, renderTeam }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {teams.map((team, teamIndex) => (
        <View key={teamIndex} style={[styles.cell, { width: isTwoColumns ? "50%" : "100%" }]}>
          {renderTeam(team, teamIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
