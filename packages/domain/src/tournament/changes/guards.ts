import { DomainError } from "../../common";
import type { MatchState } from "../derive/resolvePlan";
import { listAbsentEntrantIndexes } from "../outcomes";
import type { Tournament } from "../types";

/** After "Finish now", only corrections are possible until the tournament is reopened. */
export function findFinishedError({ id, isFinishedEarly }: Tournament): DomainError | undefined {
  if (!isFinishedEarly) return undefined;
  return new DomainError(
    "tournamentFinished",
    { tournamentId: id },
    `tournament ${id} is finished; reopen it first`
  );
}

export function createNotReadyError({ node: { id: matchId }, status }: MatchState): DomainError {
  return new DomainError("matchNotReady", { matchId }, `matchId ${matchId} is ${status}, not ready`);
}

/** An absence forfeit stands for as long as a player who forfeited it is withdrawn. */
export function findAbsenceError(
  { entrants, withdrawnPlayerIds }: Tournament,
  { result }: MatchState
): DomainError | undefined {
  if (!result) return undefined;
  const { matchId } = result;
  const playerId = listAbsentEntrantIndexes(result)
    .map((entrantIndex) => entrants[entrantIndex].playerId)
    .find((id) => withdrawnPlayerIds.includes(id));
  if (playerId === undefined) return undefined;
  return new DomainError(
    "absenceForfeitLocked",
    { matchId, playerId },
    `matchId ${matchId} is an absence forfeit of withdrawn playerId ${playerId}`
  );
}
