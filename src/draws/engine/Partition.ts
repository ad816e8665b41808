import { POSITIONS, type Position } from "@/lib/domain";

import type { DrawPlayer } from "./types";

function moveAmount(totals: number[], sourceIndex: number, targetIndex: number, amount: number): void {
  totals[sourceIndex]! -= amount;
  totals[targetIndex]! += amount;
}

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
    const { skill, isWoman, position } = this.players[playerIndex]!;
    this.teams[teamIndex]!.push(playerIndex);
    this.teamIndexes[playerIndex] = teamIndex;
    this.skillTotals[teamIndex]! += skill;
    if (isWoman) this.womanCounts[teamIndex]! += 1;
    if (position) this.positionCounts[position][teamIndex]! += 1;
  }

  /** The players must be on different teams. Repeating the call reverts it. */
  swapPlayers(firstIndex: number, secondIndex: number): void {
    const { players, teams, teamIndexes, positionCounts } = this;
    const first = players[firstIndex]!;
    const second = players[secondIndex]!;
    const firstTeamIndex = teamIndexes[firstIndex]!;
    const secondTeamIndex = teamIndexes[secondIndex]!;
    const firstTeam = teams[firstTeamIndex]!;
    const secondTeam = teams[secondTeamIndex]!;
    firstTeam[firstTeam.indexOf(firstIndex)] = secondIndex;
    secondTeam[secondTeam.indexOf(secondIndex)] = firstIndex;
    teamIndexes[firstIndex] = secondTeamIndex;
    teamIndexes[secondIndex] = firstTeamIndex;

    moveAmount(this.skillTotals, firstTeamIndex, secondTeamIndex, first.skill - second.skill);
    if (first.isWoman !== second.isWoman)
      moveAmount(this.womanCounts, firstTeamIndex, secondTeamIndex, first.isWoman ? 1 : -1);
    if (first.position) moveAmount(positionCounts[first.position], firstTeamIndex, secondTeamIndex, 1);
    if (second.position) moveAmount(positionCounts[second.position], secondTeamIndex, firstTeamIndex, 1);
  }
}
