import { removeRefereeOnlyPlayer } from "../courts/removeRefereeOnlyPlayer";
import type { Player } from "../roster/schema";
import { withdrawPlayers } from "../tournament/changes/withdrawals";
import { isActiveEntrant } from "../tournament/entrants";
import type { Tournament } from "../tournament/types";

/** Withdraws the deleted ones among `players`, as entrants and as referees, unless `tournament` is finished. */
export function withdrawDeletedPlayers(tournament: Tournament, players: readonly Player[]): Tournament {
  if (tournament.status === "done") return tournament;
  const deletedIds = players.filter(({ deleted }) => deleted).map(({ id }) => id);
  const entrantIds = deletedIds.filter((id) => isActiveEntrant(tournament, id));
  const edited = deletedIds.reduce(removeRefereeOnlyPlayer, tournament);
  return entrantIds.length > 0 ? withdrawPlayers(edited, entrantIds).tournament : edited;
}
