import * as v from "valibot";

import { DomainError, throwIfError } from "../../common";
import { findPlayerCountError } from "../../draw/playerCount";
import { playerSchema, type Player } from "../../roster/schema";
import { findPlayedKnockoutState } from "../derive/dependencies";
import { deriveTournament } from "../derive/deriveTournament";
import { isEntrant } from "../entrants";
import { getPool } from "../pools";
import type { Pool, Tournament, TournamentChange } from "../types";
import { findFinishedError } from "./guards";
import { parseInput } from "./parseInput";
import { settleChange } from "./settleChange";

const latePlayerSchema = v.pick(playerSchema, ["id", "level"]);

/** Returns why nobody can join `tournament` now, or undefined when a player can. */
export function findLateArrivalError(tournament: Tournament): DomainError | undefined {
  const matchId = findPlayedKnockoutState(deriveTournament(tournament))?.node.id;
  if (matchId)
    return new DomainError("knockoutStarted", { matchId }, `knockout matchId ${matchId} is played`);
  return (
    findFinishedError(tournament) ??
    findPlayerCountError(tournament.entrants.length + 1, tournament.formula.kind)
  );
}

/** The pools that a late player can join: the smallest ones. Empty for a quick bracket. */
export function listLateArrivalPools({ pools }: Tournament): Pool[] {
  const minSize = Math.min(...pools.map(({ playerIds }) => playerIds.length));
  return pools.filter(({ playerIds }) => playerIds.length === minSize);
}

function findLatePlayerError(
  tournament: Tournament,
  { id: playerId, deleted }: Player
): DomainError | undefined {
  if (deleted) return new DomainError("entrantDeleted", { playerId }, `playerId ${playerId} is deleted`);
  if (!isEntrant(tournament, playerId)) return undefined;
  return new DomainError("entrantDuplicated", { playerId }, `playerId ${playerId} is already an entrant`);
}

/** Adds `player` last in the draw order, to `poolId` or else to the first smallest pool. Pool results stand. */
export function addLatePlayer(tournament: Tournament, player: Player, poolId?: string): TournamentChange {
  parseInput(latePlayerSchema, player, "player");
  throwIfError(findLatePlayerError(tournament, player) ?? findLateArrivalError(tournament));
  const smallestPools = listLateArrivalPools(tournament);
  if (poolId !== undefined && !smallestPools.includes(getPool(tournament, poolId))) {
    throw new DomainError("poolNotSmallest", { poolId }, `poolId ${poolId} is not one of the smallest pools`);
  }
  const joinedPoolId = poolId ?? smallestPools.at(0)?.id;
  return settleChange(tournament, {
    ...tournament,
    entrants: [...tournament.entrants, { playerId: player.id, level: player.level }],
    pools: tournament.pools.map((pool) =>
      pool.id === joinedPoolId ? { ...pool, playerIds: [...pool.playerIds, player.id] } : pool
    ),
    seedOrder: undefined,
    repechageTargets: undefined
  });
}
