import {
  createRandomSource,
  drawTournament,
  listMatches,
  putTournament,
  recordResults,
  splitPlayers,
  type DrawTournamentInput,
  type FullFormula,
  type Group,
  type RandomSource,
  type Score,
  type Tournament
} from "@classcourt/domain";

import { LESSON_TIMESTAMP } from "./lessonTimestamp";

export const STANDARD_FORMULA: FullFormula = {
  kind: "full",
  poolSize: 4,
  seeding: "snake",
  mixedBalancing: true,
  qualifiersPerPool: 2,
  repechage: false,
  consolation: false,
  placement: "third"
};

export const HEAVIEST_FORMULA: FullFormula = {
  ...STANDARD_FORMULA,
  repechage: true,
  consolation: true,
  placement: "all"
};

const POINTS_TO_WIN = 11;

/** The id of the tournament that is added to `group` after `offset` others. */
export function getNextTournamentId(group: Group, offset = 0): string {
  return `${group.id.slice(0, 4)}t${String(group.tournamentEntries.length + offset).padStart(7, "0")}`;
}

/** Plays a game rally by rally. Each level of `levelDifference` gives side A 6% more rallies. */
export function simulateScore(levelDifference: number, getRandomInteger: RandomSource): Score {
  const score = { scoreA: 0, scoreB: 0 };
  while (Math.max(score.scoreA, score.scoreB) < POINTS_TO_WIN) {
    score[getRandomInteger(100) < 50 + 6 * levelDifference ? "scoreA" : "scoreB"]++;
  }
  return score;
}

/** Plays until `tournament` has `resultCount` results or is done. Matches on court go first. */
export function simulateResults(tournament: Tournament, resultCount = Infinity): Tournament {
  const getRandomInteger = createRandomSource(tournament.randomSeed);
  const levels = new Map<string | undefined, number>(
    tournament.entrants.map(({ playerId, level }) => [playerId, level])
  );
  let current = tournament;
  while (current.status !== "done" && current.results.length < resultCount) {
    const hasCourts = current.courtPlan.courtNumbers.length > 0;
    const results = listMatches(current)
      .filter(({ status, court }) => status === "ready" && (!hasCourts || court !== undefined))
      .slice(0, resultCount - current.results.length)
      .map(
        ({ id, playerAId, playerBId }) =>
          [
            id,
            simulateScore((levels.get(playerAId) ?? 0) - (levels.get(playerBId) ?? 0), getRandomInteger)
          ] as const
      );
    current = recordResults(current, new Map(results)).tournament;
  }
  return current;
}

export interface TournamentOptions extends Partial<DrawTournamentInput> {
  /** Defaults to 0; `Infinity` finishes the tournament. */
  resultCount?: number;
}

/** Adds a tournament of the group's present players, as the last of `tournamentEntries`. */
export function addTournament(
  group: Group,
  { resultCount = 0, ...overrides }: TournamentOptions = {}
): Group {
  const tournament = drawTournament({
    id: getNextTournamentId(group),
    groupId: group.id,
    name: `Lesson ${group.tournamentEntries.length + 1}`,
    createdAt: LESSON_TIMESTAMP,
    players: group.players,
    formula: STANDARD_FORMULA,
    scoring: { pointsToWin: POINTS_TO_WIN },
    randomSeed: group.tournamentEntries.length + 1,
    ...overrides
  });
  return putTournament(group, simulateResults(tournament, resultCount));
}

/** Adds two linked tournaments, split by level. The upper side takes the larger half of `courtNumbers`. */
export function addTournamentPair(
  group: Group,
  { courtNumbers = [], ...options }: TournamentOptions = {}
): Group {
  const upperCourtCount = Math.ceil(courtNumbers.length / 2);
  const sides = splitPlayers(group.players, "level");
  return ([0, 1] as const).reduce(
    (current, sideIndex) =>
      addTournament(current, {
        ...options,
        name: ["Green", "Blue"][sideIndex],
        players: sides[sideIndex],
        courtNumbers:
          sideIndex === 0 ? courtNumbers.slice(0, upperCourtCount) : courtNumbers.slice(upperCourtCount),
        linkedTournamentId: getNextTournamentId(group, 1 - sideIndex),
        split: { criterion: "level", sideIndex }
      }),
    group
  );
}
