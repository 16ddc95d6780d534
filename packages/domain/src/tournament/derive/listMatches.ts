import { createInputCache, memoizeByIdentity } from "../../common";
import { isReadyMatch, type ReadyMatch } from "../../courts/readyMatches";
import type { Match, Tournament } from "../types";
import { deriveTournament } from "./deriveTournament";

const cacheMatches = createInputCache<Match[]>();
const cacheReadyMatch = createInputCache<Match>();

function addLiveFields({ courtPlan, liveScores }: Tournament, match: Match): Match {
  const assignment = courtPlan.assignments.find(({ matchId }) => matchId === match.id);
  const liveScore = liveScores[match.id];
  if (!assignment && !liveScore) return match;
  const { court, refereeId } = assignment ?? {};
  return cacheReadyMatch([match, court, refereeId, liveScore?.scoreA, liveScore?.scoreB], () => ({
    ...match,
    court,
    refereeId,
    liveScore
  }));
}

/**
 * The pool matches, then those of the final phase once it is generated; each follows the matches that it
 * depends on. A bye is not a match. The array is shared between calls, so copy it before sorting.
 */
export const listMatches = memoizeByIdentity((tournament: Tournament): Match[] => {
  const matches = deriveTournament(tournament).generatedMatches;
  const { courtPlan, liveScores } = tournament;
  if (courtPlan.assignments.length + Object.keys(liveScores).length === 0) return matches;
  return cacheMatches([matches, courtPlan.assignments, liveScores], () =>
    matches.map((match) => (match.status === "ready" ? addLiveFields(tournament, match) : match))
  );
});

export function findMatch(tournament: Tournament, matchId: string | undefined): Match | undefined {
  return listMatches(tournament).find(({ id }) => id === matchId);
}

export function listPoolMatches(tournament: Tournament, poolId: string): Match[] {
  return listMatches(tournament).filter((match) => match.poolId === poolId);
}

export function listReadyMatches(tournament: Tournament): ReadyMatch[] {
  return listMatches(tournament).filter(isReadyMatch);
}
