import { createRandomSource, DomainError, shuffleItems } from "../common";
import type { Group, TournamentEntry } from "../group/schema";
import { getTournament, listLinkedTournaments } from "../group/tournaments";
import { listOpenChallenges, listPlayerIdsByLevel, listRankedPlayerIds, updateLadder } from "./ladderState";

export type StartingOrder =
  | { kind: "level" }
  | { kind: "random"; randomSeed: number }
  | { kind: "tournament"; tournamentId: string }
  | { kind: "move"; playerId: string; rank: number }
  | { kind: "explicit"; playerIds: readonly string[] };

/** False once a challenge is open or scored. */
export function canReorderLadder(group: Group): boolean {
  return group.challenges.length === 0 && listOpenChallenges(group).length === 0;
}

/** The finished tournaments that can give an order, latest first. A pair is one item once both sides finish. */
export function listOrderSources({ tournamentEntries }: Group): TournamentEntry[][] {
  return tournamentEntries
    .flatMap((entry) => {
      const sides = tournamentEntries.filter(({ id }) => id === entry.id || id === entry.linkedTournamentId);
      return sides[0] === entry && sides.every(({ status }) => status === "done") ? [sides] : [];
    })
    .reverse();
}

/** In a pair split by level the upper side comes first; in a pair split by gender the sides alternate. */
function listTournamentPlayerIds(group: Group, tournamentId: string): string[] {
  const tournament = getTournament(group, tournamentId);
  const entries = listLinkedTournaments(group, tournament).flatMap(({ finalRanking }) => finalRanking ?? []);
  if (tournament.split?.criterion === "gender")
    entries.sort((first, second) => first.position - second.position);
  return entries.map(({ playerId }) => playerId);
}

function listOrderedPlayerIds(group: Group, order: StartingOrder): readonly string[] {
  switch (order.kind) {
    case "level":
      return listPlayerIdsByLevel(group);
    case "random":
      return shuffleItems(listPlayerIdsByLevel(group), createRandomSource(order.randomSeed));
    case "tournament":
      return [...listTournamentPlayerIds(group, order.tournamentId), ...listPlayerIdsByLevel(group)];
    case "move": {
      const playerIds = listRankedPlayerIds(group).filter((id) => id !== order.playerId);
      playerIds.splice(order.rank - 1, 0, order.playerId);
      return playerIds;
    }
    case "explicit":
      return order.playerIds;
  }
}

export function setStartingOrder(group: Group, order: StartingOrder): Group {
  if (!canReorderLadder(group)) {
    throw new DomainError(
      "ladderStarted",
      { groupId: group.id },
      `group ${group.id} already has a challenge`
    );
  }
  return updateLadder(group, { rankedPlayerIds: [...new Set(listOrderedPlayerIds(group, order))] });
}
