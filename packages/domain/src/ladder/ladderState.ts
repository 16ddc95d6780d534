import * as v from "valibot";

import { sortByLevel } from "../draw/drawOrder";
import type { Group } from "../group/schema";
import { listRosterPlayers } from "../roster/names";
import { DEFAULT_POINTS_TO_WIN, scoringSchema, type Scoring } from "../score";
import type { ChallengePlayers, Ladder, OpenChallenge } from "./schema";

/** The stored ladder, or a new one to `defaultPointsToWin`. */
export function getLadder(group: Group, defaultPointsToWin = DEFAULT_POINTS_TO_WIN): Ladder {
  return (
    group.ladder ?? { rankedPlayerIds: [], scoring: { pointsToWin: defaultPointsToWin }, openChallenges: [] }
  );
}

/** In order of addition. */
function getRosterIdSet({ players }: Group): Set<string> {
  return new Set(players.filter(({ deleted }) => !deleted).map(({ id }) => id));
}

/** Highest level first, then by name. */
export function listPlayerIdsByLevel({ players }: Group): string[] {
  return sortByLevel(listRosterPlayers(players)).map(({ id }) => id);
}

/** The current order, best first: deleted players have left, and new players are at the bottom. */
export function listRankedPlayerIds(group: Group): string[] {
  const { rankedPlayerIds } = getLadder(group);
  if (rankedPlayerIds.length === 0) return listPlayerIdsByLevel(group);
  const rosterIds = getRosterIdSet(group);
  return [...new Set([...rankedPlayerIds.filter((id) => rosterIds.has(id)), ...rosterIds])];
}

/** By court. The challenge of a deleted player is no longer open. */
export function listOpenChallenges(group: Group): OpenChallenge[] {
  const rosterIds = getRosterIdSet(group);
  return getLadder(group)
    .openChallenges.filter(
      ({ challengerId, defenderId }) => rosterIds.has(challengerId) && rosterIds.has(defenderId)
    )
    .sort((first, second) => first.court - second.court);
}

export function isChallengePlayer({ challengerId, defenderId }: ChallengePlayers, playerId: string): boolean {
  return challengerId === playerId || defenderId === playerId;
}

export function updateLadder(group: Group, changes: Partial<Ladder>): Group {
  return { ...group, ladder: { ...getLadder(group), ...changes } };
}

export function setLadderScoring(group: Group, scoring: Scoring): Group {
  return updateLadder(group, { scoring: v.parse(scoringSchema, scoring) });
}
