import { POSITIONS, type Position } from "@/lib/domain";

import type { DrawPlayer } from "./types";

/** An assignment of players to teams, with per-team totals kept current. Players are indexes into `players`. */
export class Partition {
  readonly players: readonly DrawPlayer[];
  /** The team of each player, or -1 while unassigned. */
  readonly teamIndexes: number[];
  readonly teams: number[][];
  readonly skillTotals: number[];
  readonly womanCounts: number[];
  readonly positionCounts: Record<Position, number[]>;

  constructor(players: readonly DrawPlayer[], teamCount: number) {
    const createCounts = (): number[] => new Array<number>(teamCount).fill(0);
    this.players = players;
    this.teamIndexes = players.map(() => -1);
    this.teams = createCounts().map(() => []);
    this.skillTotals = createCounts();
    this.womanCounts = createCounts();
    this.positionCounts = Object.fromEntries(POSITIONS.map((position) => [position, createCounts()])) as Record<
      Position,
      number[]
    >;
  }

  static fromTeams(teams: readonly (readonly DrawPlayer[])[]): Partition {
    const partition = new Partition(teams.flat(), teams.length);
    const teamIndexes = teams.flatMap((team, teamIndex) => team.map(() => teamIndex));
    teamIndexes.forEach((teamIndex, playerIndex) => partition.addPlayer(playerIndex, teamIndex));
    return partition;
  }

  addPlayer(playerIndex: number, teamIndex: number): void {
    this.teams[teamIndex]!.push(playerIndex);
    this.teamIndexes[playerIndex] = teamIndex;
    this.updateTotals(playerIndex, teamIndex, 1);
  }

  /** The players must be on different teams. Repeating the call reverts it. */
  swapPlayers(firstIndex: number, secondIndex: number): void {
    const firstTeamIndex = this.teamIndexes[firstIndex]!;
    const secondTeamIndex = this.teamIndexes[secondIndex]!;
    this.replacePlayer(firstTeamIndex, firstIndex, secondIndex);
    this.replacePlayer(secondTeamIndex, secondIndex, firstIndex);
  }

  private replacePlayer(teamIndex: number, outgoingIndex: number, incomingIndex: number): void {
    const team = this.teams[teamIndex]!;
    team[team.indexOf(outgoingIndex)] = incomingIndex;
    this.teamIndexes[incomingIndex] = teamIndex;
    this.updateTotals(outgoingIndex, teamIndex, -1);
    this.updateTotals(incomingIndex, teamIndex, 1);
  }

  private updateTotals(playerIndex: number, teamIndex: number, sign: 1 | -1): void {
    const { skill, isWoman, position } = this.players[playerIndex]!;
    this.skillTotals[teamIndex]! += sign * skill;
    if (isWoman) this.womanCounts[teamIndex]! += sign;
    if (position) this.positionCounts[position][teamIndex]! += sign;
  }
}
