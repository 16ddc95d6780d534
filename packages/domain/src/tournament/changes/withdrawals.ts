import { throwIfError } from "../../common";
import { getPlayedDependencies } from "../derive/dependencies";
import { deriveTournament } from "../derive/deriveTournament";
import { getEntrantIndex } from "../entrants";
import { listAbsentEntrantIndexes } from "../outcomes";
import type { Tournament, TournamentChange } from "../types";
import { findFinishedError } from "./guards";
import { settleChange } from "./settleChange";

/** Each match of these players that is ready, now or later, gets an absence forfeit. Earlier results stand. */
export function withdrawPlayers(tournament: Tournament, playerIds: readonly string[]): TournamentChange {
  throwIfError(findFinishedError(tournament));
  for (const playerId of playerIds) getEntrantIndex(tournament, playerId);
  const withdrawnPlayerIds = [...new Set([...tournament.withdrawnPlayerIds, ...playerIds])];
  return settleChange(tournament, { ...tournament, withdrawnPlayerIds });
}

/** Brings withdrawn players back. Their absence forfeits reopen, except those that a played match depends on. */
export function returnPlayers(tournament: Tournament, playerIds: readonly string[]): TournamentChange {
  throwIfError(findFinishedError(tournament));
  const returningIndexes = playerIds.map((playerId) => getEntrantIndex(tournament, playerId));
  const lockedMatchIds = new Set(
    [...getPlayedDependencies(deriveTournament(tournament))].map(({ id }) => id)
  );
  return settleChange(tournament, {
    ...tournament,
    withdrawnPlayerIds: tournament.withdrawnPlayerIds.filter((playerId) => !playerIds.includes(playerId)),
    results: tournament.results.filter(
      (result) =>
        lockedMatchIds.has(result.matchId) ||
        !listAbsentEntrantIndexes(result).some((entrantIndex) => returningIndexes.includes(entrantIndex))
    )
  });
}
