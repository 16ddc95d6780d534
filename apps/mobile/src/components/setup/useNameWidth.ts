import type { Player, PlayerNames } from "@classcourt/domain";

import { useLayout } from "../../layout/useLayout";

const CHARACTER_WIDTH = 7;
const MIN_NAME_LENGTH = 9;
/** A longer name wraps to a second line. */
const MAX_NAME_LENGTH = 15;

/** An estimate of the width that the longest short name of `players` needs. */
export function useNameWidth(players: readonly Player[], names: PlayerNames): number {
  const nameLength = Math.max(MIN_NAME_LENGTH, ...players.map(({ id }) => names.getShortName(id).length));
  return Math.min(nameLength, MAX_NAME_LENGTH) * CHARACTER_WIDTH * useLayout().fontScale;
}
