import { createInputCache, MAX_SCORE } from "../common";
import { getPoolCourts } from "../courts/courtPerPool";
import { listBookings, listWaitingMatches } from "../courts/queue";
import { recordResults } from "../tournament/changes/results";
import type { Match, Tournament } from "../tournament/types";

/** Valid under every scoring. */
const SIMULATED_SCORE = { scoreA: MAX_SCORE, scoreB: 0 };

/** A queue this many rotations long keeps every court busy, whatever the order of play before it. */
const SATURATED_QUEUE_ROTATIONS = 7;

/** The whole rotations at the head of a saturated queue. Their length does not depend on the scheduler. */
function listSkippableMatches(tournament: Tournament, busyCourtCount: number): Match[] {
  if (tournament.status === "pools" && getPoolCourts(tournament).size > 0) return [];
  const queue = listWaitingMatches(tournament);
  const rotationCount = Math.floor(queue.length / busyCourtCount) - SATURATED_QUEUE_ROTATIONS;
  return queue.slice(0, Math.max(0, rotationCount) * busyCourtCount);
}

function playMatches(tournament: Tournament, matches: readonly Match[]): Tournament {
  return recordResults(tournament, new Map(matches.map(({ id }) => [id, SIMULATED_SCORE]))).tournament;
}

/**
 * A teacher enters results one by one. That changes the pool pairings when most players are on court, since
 * each freed court must take the few who are free. Otherwise one derivation per rotation is enough.
 */
function dependsOnEntryOrder(
  { status, entrants, withdrawnPlayerIds }: Tournament,
  busyCourtCount: number
): boolean {
  return status === "pools" && 2 * busyCourtCount > (entrants.length - withdrawnPlayerIds.length) / 2;
}

function simulateRotations(start: Tournament): number {
  // Referees never delay play, so the simulation omits them.
  const courtPlan = { ...start.courtPlan, hasReferees: false, refereeIdsByMatchKey: undefined };
  let tournament: Tournament = { ...start, courtPlan };
  let rotationCount = 0;
  for (;;) {
    const onCourt = listBookings(tournament).map(({ match }) => match);
    if (onCourt.length === 0) return rotationCount;
    const matches = [...onCourt, ...listSkippableMatches(tournament, onCourt.length)];
    const batches = dependsOnEntryOrder(tournament, onCourt.length)
      ? matches.map((match) => [match])
      : [matches];
    rotationCount += matches.length / onCourt.length;
    tournament = batches.reduce(playMatches, tournament);
  }
}

const cacheRotationCount = createInputCache<number>();

/**
 * The rotations left in `tournament`, the current one included, when every match takes the same time. It
 * plays the tournament through the engine and the court scheduler. Skipping the head of a saturated queue
 * bounds the number of derivations for any player and court count. 0 without courts.
 */
export function countRotations(tournament: Tournament): number {
  const { results, courtPlan, entrants, withdrawnPlayerIds } = tournament;
  return cacheRotationCount([results, courtPlan, entrants, withdrawnPlayerIds], () =>
    simulateRotations(tournament)
  );
}
