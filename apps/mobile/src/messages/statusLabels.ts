import type { TournamentStatus } from "@classcourt/domain";

export const TOURNAMENT_STATUS_LABELS: Record<TournamentStatus, string> = {
  pools: "Pools",
  final: "Final phase",
  done: "Finished"
};
