import { listMatches } from "../tournament/derive/listMatches";
import { getFinalRanking } from "../tournament/ranking/rankingRows";
import type { Match, Tournament } from "../tournament/types";
import { listBookings, listNextMatches, listWaitingMatches } from "./queue";

export type PlayerActivity =
  | { kind: "playing" | "refereeing"; court: number }
  /** `queuePosition` starts at 1. */
  | { kind: "next"; queuePosition: number; poolCourt?: number }
  | { kind: "finished"; position: number }
  /** "ready" has an opponent and no court; "pending" waits for other results. */
  | { kind: "ready" | "pending" | "refereeOnly" | "withdrawn" };

function isMatchOf({ playerAId, playerBId }: Match, playerId: string): boolean {
  return playerAId === playerId || playerBId === playerId;
}

/** The unplayed matches of `playerId`: the one on court, then in the order in which they are expected. */
export function listUpcomingMatches(tournament: Tournament, playerId: string): Match[] {
  const orderedMatches = [
    ...[...listBookings(tournament), ...listNextMatches(tournament)].map(({ match }) => match),
    ...listWaitingMatches(tournament),
    ...listMatches(tournament).filter(({ status }) => status === "pending" && tournament.status !== "done")
  ];
  return [...new Set(orderedMatches.filter((match) => isMatchOf(match, playerId)))];
}

/** What an entrant or a referee-only player is doing now. */
export function getPlayerActivity(tournament: Tournament, playerId: string): PlayerActivity {
  for (const { match, court, refereeId } of listBookings(tournament)) {
    if (isMatchOf(match, playerId)) return { kind: "playing", court };
    if (refereeId === playerId) return { kind: "refereeing", court };
  }
  for (const [index, { match, poolCourt }] of listNextMatches(tournament).entries()) {
    if (isMatchOf(match, playerId)) return { kind: "next", queuePosition: index + 1, poolCourt };
  }
  if (listWaitingMatches(tournament).some((match) => isMatchOf(match, playerId))) return { kind: "ready" };
  const entry = getFinalRanking(tournament).entries.find((candidate) => candidate.playerId === playerId);
  if (entry) return { kind: "finished", position: entry.position };
  if (tournament.courtPlan.refereeOnlyIds?.includes(playerId)) return { kind: "refereeOnly" };
  return { kind: tournament.withdrawnPlayerIds.includes(playerId) ? "withdrawn" : "pending" };
}
