import * as fc from "fast-check";

import { drawTeams } from "..";
import {
  ALL_OPTIONS,
  createInputArbitrary,
  createPlayers,
  findBestRank,
  getLineup,
  getTeams,
  measureSpread,
  OPTION_COMBINATIONS,
  rankTeams,
} from "./reference";

const smallInputArbitrary = createInputArbitrary({ maxPlayerCount: 9, allowsReserves: false });

describe.each(OPTION_COMBINATIONS)("with options %j", (options) => {
  function assertForDraws(check, inputArbitrary = createInputArbitrary()) {
    fc.assert(
      fc.property(inputArbitrary, (baseInput) => {
        const input = { ...baseInput, options };
        const output = drawTeams(input);
        check({ input, output, teams: getTeams(output, input.players) });
      }),
    );
  }

  test("every player is on one team or in the reserves", () => {
    assertForDraws(({ input, output }) => {
      expect([...getLineup(output).flat(), ...output.reserveIds].sort()).toEqual(
        input.players.map(({ id }) => id).sort(),
      );
    });
  });

  test("only players beyond the slots are reserves", () => {
    assertForDraws(({ input, output }) => {
      expect(output.reserveIds).toHaveLength(Math.max(0, input.players.length - input.teamCount * input.perTeam));
    });
  });

  test("team sizes differ by at most 1", () => {
    assertForDraws(({ teams }) => expect(measureSpread(teams, () => 1)).toBeLessThanOrEqual(1));
  });

  test("women, setters and liberos differ by at most 1 where enabled", () => {
    assertForDraws(({ teams }) => expect(rankTeams(teams, options).slice(1, 3)).toEqual([0, 0]));
  });

  test("the order of the players does not matter", () => {
    assertForDraws(({ input, output }) =>
      expect(drawTeams({ ...input, players: [...input.players].reverse() })).toEqual(output),
    );
  });

  test("a small roster gets the rank that exhaustive search finds", () => {
    assertForDraws(
      ({ input, teams }) => expect(rankTeams(teams, options)).toEqual(findBestRank(input)),
      smallInputArbitrary,
    );
  });
});

test("fewer than 2 players per team is refused", () => {
  expect(() =>
    drawTeams({ players: createPlayers(5), teamCount: 3, perTeam: 6, options: ALL_OPTIONS, seed: 1 }),
  ).toThrow("teamCount=3 requires 6 players, got 5");
});

describe("pair rules", () => {
  const inputWithRulesArbitrary = smallInputArbitrary.chain((input) => {
    const ruleArbitrary = fc.record({
      playerIds: fc.subarray(
        input.players.map(({ id }) => id),
        { minLength: 2, maxLength: 2 },
      ),
      type: fc.constantFrom("together", "apart"),
    });
    return fc
      .uniqueArray(ruleArbitrary, { minLength: 1, maxLength: 5, selector: (rule) => rule.playerIds.join() })
      .map((pairRules) => ({ ...input, pairRules }));
  });

  test("as few are broken as exhaustive search allows, so satisfiable rules are met", () => {
    fc.assert(
      fc.property(inputWithRulesArbitrary, (input) => {
        const [brokenCount] = rankTeams(getTeams(drawTeams(input), input.players), input.options, input.pairRules);
        expect(brokenCount).toBe(findBestRank(input)[0]);
      }),
    );
  });

  test("a rule outranks the spread of women", () => {
    const players = createPlayers(8, (index) => ({ isWoman: index < 2 }));
    const output = drawTeams({
      players,
      teamCount: 2,
      perTeam: 4,
      options: ALL_OPTIONS,
      seed: 1,
      pairRules: [{ playerIds: ["p0", "p1"], type: "together" }],
    });

    expect(getLineup(output).find((team) => team.includes("p0"))).toContain("p1");
  });
});

describe("redrawing", () => {
  const input = { players: createPlayers(6), teamCount: 2, perTeam: 3, options: ALL_OPTIONS, seed: 1 };

  test("all 10 lineups of 6 equal players appear before one repeats", () => {
    const lineups = [];
    while (lineups.length < 10) lineups.push(getLineup(drawTeams({ ...input, excludedLineups: lineups })));

    expect(
      new Set(
        lineups.map((lineup) =>
          lineup
            .find((team) => team.includes("p0"))
            .sort()
            .join(),
        ),
      ).size,
    ).toBe(10);
  });

  test("a shown lineup repeats rather than letting the skill spread exceed 2", () => {
    const players = createPlayers(4, (index) => ({ skill: [5, 4, 2, 1][index] }));
    const excludedLineups = [
      [
        ["p0", "p3"],
        ["p1", "p2"],
      ],
      [
        ["p0", "p2"],
        ["p1", "p3"],
      ],
    ];

    const teams = getTeams(drawTeams({ ...input, players, perTeam: 2, excludedLineups }), players);

    expect(measureSpread(teams, (player) => player.skill)).toBe(0);
  });
});

test("among equally fair lineups, the one with the fewest repeated teammates wins", () => {
  const recentDraws = [
    [
      ["p0", "p1"],
      ["p2", "p3"],
    ],
    [
      ["p0", "p2"],
      ["p1", "p3"],
    ],
  ].map((lineup) => ({ lineup, reserveIds: [] }));

  const output = drawTeams({
    players: createPlayers(4),
    teamCount: 2,
    perTeam: 2,
    options: ALL_OPTIONS,
    seed: 1,
    recentDraws,
  });

  expect(getLineup(output).find((team) => team.includes("p0"))).toContain("p3");
});

describe("nothing in the output gives ratings away", () => {
  const players = createPlayers(18, (index) => ({ skill: (index % 5) + 1 }));
  const outputs = Array.from({ length: 400 }, (_value, seed) =>
    drawTeams({ players, teamCount: 2, perTeam: 8, options: ALL_OPTIONS, seed }),
  );
  const getMean = (values) => values.reduce((total, value) => total + value, 0) / values.length;
  const getSkill = (playerId) => players.find(({ id }) => id === playerId).skill;
  const rosterMean = getMean(players.map(({ skill }) => skill));

  test.each([1, 2, 3, 4, 5, 6, null])("court slot %s holds players of average skill", (slot) => {
    const assignments = outputs
      .flatMap((output) => output.teams[0].players)
      .filter(({ courtSlot }) => courtSlot === slot);

    expect(Math.abs(getMean(assignments.map(({ playerId }) => getSkill(playerId))) - rosterMean)).toBeLessThan(0.25);
  });

  test("the first team is not the stronger one", () => {
    const differences = outputs
      .map(getLineup)
      .map(([first, second]) => getMean(first.map(getSkill)) - getMean(second.map(getSkill)));

    expect(Math.abs(getMean(differences))).toBeLessThan(0.02);
  });

  test("with skill balancing off, changing every skill changes nothing", () => {
    fc.assert(
      fc.property(createInputArbitrary(), (baseInput) => {
        const input = { ...baseInput, options: { ...ALL_OPTIONS, skill: false } };
        const invertedPlayers = input.players.map((player) => ({ ...player, skill: 6 - player.skill }));
        expect(drawTeams({ ...input, players: invertedPlayers })).toEqual(drawTeams(input));
      }),
    );
  });
});
