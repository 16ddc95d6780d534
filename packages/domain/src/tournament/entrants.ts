import { DomainError, memoizeByIdentity } from "../common";
import type { Entrant, Tournament } from "./types";

const getEntrantIndexes = memoizeByIdentity(
  (entrants: readonly Entrant[]) => new Map(entrants.map(({ playerId }, index) => [playerId, index]))
);

export function isEntrant({ entrants }: Pick<Tournament, "entrants">, playerId: string): boolean {
  return getEntrantIndexes(entrants).has(playerId);
}

/** True for an entrant who is not withdrawn. */
export function isActiveEntrant(tournament: Tournament, playerId: string): boolean {
  return isEntrant(tournament, playerId) && !tournament.withdrawnPlayerIds.includes(playerId);
}

export function getEntrantIndex({ entrants }: Pick<Tournament, "entrants">, playerId: string): number {
  const entrantIndex = getEntrantIndexes(entrants).get(playerId);
  if (entrantIndex !== undefined) return entrantIndex;
  throw new DomainError("entrantNotFound", { playerId }, `playerId ${playerId} is not an entrant`);
}

/** By entrant index, whether the entrant is withdrawn. */
export function listWithdrawnFlags({ entrants, withdrawnPlayerIds }: Tournament): boolean[] {
  const withdrawnIds = new Set(withdrawnPlayerIds);
  return entrants.map(({ playerId }) => withdrawnIds.has(playerId));
}
