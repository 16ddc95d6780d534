import { formatDate, type TournamentEntry, type TournamentStatus } from "@classcourt/domain";

export const TOURNAMENT_STATUS_LABELS: Record<TournamentStatus, string> = {
  pools: "Pools",
  final: "Final phase",
  done: "Finished"
};

/** "7 Jan 2027 · Final phase". */
export function describeTournamentEntry({
  createdAt,
  status
}: Pick<TournamentEntry, "createdAt" | "status">): string {
  return `${formatDate(createdAt)} · ${TOURNAMENT_STATUS_LABELS[status]}`;
}
