import {
  addCycle,
  addCycleSession,
  createRandomSource,
  getCalendarDate,
  listOpponentIds,
  listRankedPlayerIds,
  recordChallenge,
  type Group
} from "@classcourt/domain";

import { createClass } from "./createClass";
import {
  addTournament,
  addTournamentPair,
  getNextTournamentId,
  HEAVIEST_FORMULA,
  simulateScore,
  STANDARD_FORMULA
} from "./createTournament";
import { LESSON_TIMESTAMP } from "./lessonTimestamp";

const DAY_MS = 24 * 60 * 60 * 1000;
const CHALLENGES_PER_LESSON = 25;

export const COURT_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

function getPastTimestamp(weekCount: number, timestamp = LESSON_TIMESTAMP): string {
  return new Date(Date.parse(timestamp) - weekCount * 7 * DAY_MS).toISOString();
}

/** Adds a cycle of weekly sessions that ends a week before `timestamp`. Each has absences; every fourth is a pair. */
export function addFinishedCycle(group: Group, sessionCount: number, timestamp?: string): Group {
  const cycleId = `${group.id.slice(0, 4)}c${String(group.cycles.length).padStart(7, "0")}`;
  let current = addCycle(group, cycleId, {
    name: `${group.activity} cycle`.trim(),
    startDate: getCalendarDate(getPastTimestamp(sessionCount, timestamp))
  });
  for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex++) {
    const tournamentId = getNextTournamentId(current);
    const isPair = sessionIndex % 4 === 3;
    current = (isPair ? addTournamentPair : addTournament)(current, {
      createdAt: getPastTimestamp(sessionCount - sessionIndex, timestamp),
      players: group.players.filter((_, index) => (index + sessionIndex * 5) % 17 !== 16),
      formula: sessionIndex % 2 === 0 ? HEAVIEST_FORMULA : STANDARD_FORMULA,
      resultCount: Infinity,
      ...(isPair && { courtNumbers: COURT_NUMBERS, hasReferees: true })
    });
    current = addCycleSession(current, cycleId, tournamentId);
  }
  return current;
}

/** Adds scored challenges, spread over weekly lessons that end at `timestamp`. */
export function addChallenges(group: Group, challengeCount: number, timestamp?: string): Group {
  const getRandomInteger = createRandomSource(challengeCount);
  let current = group;
  for (let index = 0; index < challengeCount; index++) {
    const rankedPlayerIds = listRankedPlayerIds(current);
    const challengerId = rankedPlayerIds[1 + getRandomInteger(rankedPlayerIds.length - 1)];
    const opponentIds = listOpponentIds(current, challengerId);
    current = recordChallenge(current, {
      id: `${group.id.slice(0, 4)}d${String(current.challenges.length).padStart(7, "0")}`,
      challengerId,
      defenderId: opponentIds[getRandomInteger(opponentIds.length)],
      date: getPastTimestamp(Math.floor((challengeCount - 1 - index) / CHALLENGES_PER_LESSON), timestamp),
      ...simulateScore(0, getRandomInteger)
    });
  }
  return current;
}

/** Groups of 30 that share `tournamentCount` finished tournaments. Each group's last ten form a cycle. */
export function createHistory(groupCount: number, tournamentCount: number): Group[] {
  const CYCLE_TOURNAMENT_COUNT = 10;
  return Array.from({ length: groupCount }, (_, groupIndex) => {
    let group = createClass(
      {
        name: `${3 + (groupIndex % 4)}${String.fromCharCode(65 + Math.floor(groupIndex / 4))}`,
        playerCount: 30
      },
      groupIndex
    );
    const groupTournamentCount = Math.floor((tournamentCount + groupIndex) / groupCount);
    for (let weekCount = groupTournamentCount; weekCount > CYCLE_TOURNAMENT_COUNT; weekCount--) {
      group = addTournament(group, {
        createdAt: getPastTimestamp(weekCount),
        formula: weekCount % 2 === 0 ? HEAVIEST_FORMULA : STANDARD_FORMULA,
        resultCount: Infinity
      });
    }
    return addFinishedCycle(group, 8);
  });
}
