import { deriveTournament } from "../derive/deriveTournament";
import { listReadyMatches } from "../derive/listMatches";
import type { Tournament } from "../types";

interface TournamentProgress {
  /** Absence forfeits included. */
  doneCount: number;
  /** Includes the matches of a final phase that is not generated yet. */
  totalCount: number;
  readyCount: number;
  /** An integer that reaches 100 only when the tournament is done. */
  percent: number;
}

export function getTournamentProgress(tournament: Tournament): TournamentProgress {
  const doneCount = tournament.results.length;
  const totalCount = deriveTournament(tournament).plan.nodes.length;
  return {
    doneCount,
    totalCount,
    readyCount: listReadyMatches(tournament).length,
    percent: tournament.status === "done" ? 100 : Math.floor((100 * doneCount) / totalCount)
  };
}
