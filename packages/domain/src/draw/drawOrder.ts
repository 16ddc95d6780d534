import { createRandomSource, shuffleItems } from "../common";
import type { Player } from "../roster/schema";

/** The present players by level, highest first. `randomSeed` shuffles equal levels. */
export function getDrawOrder(players: readonly Player[], randomSeed: number): Player[] {
  const presentPlayers = players.filter((player) => !player.absent && !player.deleted);
  return sortByLevel(shuffleItems(presentPlayers, createRandomSource(randomSeed)));
}

/** Highest level first; equal levels keep their order. */
export function sortByLevel(players: readonly Player[]): Player[] {
  return [...players].sort((first, second) => second.level - first.level);
}
