/** Builds a draw from players per team; each has at least a `name`, which is also its id. */
export function buildDraw(teams, { reserves = [], perTeam = 3 } = {}) {
  const toParticipant = (player, courtSlot) => ({
    id: player.name,
    skill: 3,
    position: null,
    isWoman: false,
    isSittingOut: false,
    isRemoved: false,
    courtSlot,
    ...player,
  });
  return {
    groupId: "group",
    date: "2027-01-12",
    perTeam,
    seed: 1,
    options: { skill: true, women: true, position: true },
    teams: teams.map((players, teamIndex) => ({
      name: ["Red", "Blue", "Green"][teamIndex],
      color: "",
      players: players.map((player, index) => toParticipant(player, index + 1)),
    })),
    reserves: reserves.map((player) => toParticipant(player, null)),
  };
}

export function createTeam(names, skills = []) {
  return names.split(" ").map((name, index) => ({ name, skill: skills[index] ?? 3 }));
}
