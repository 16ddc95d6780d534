import type { Player, PlayerNames } from "@classcourt/domain";

import { useLayout } from "../../layout/useLayout";

const CHARACTER_WIDTH = 7;
const MIN_LINE_LENGTH = 9;
const MAX_LINE_LENGTH = 14;
/** Allows for a name of wide letters. */
const MARGIN_LENGTH = 2;

/** The characters per line that fit `name` on two lines without breaking a word. */
function getLineLength(name: string): number {
  return Math.max(name.length / 2, ...name.split(/[ -]/).map((word) => word.length)) + MARGIN_LENGTH;
}

/** An estimate of the width that the longest short name of `players` needs. */
export function useNameWidth(players: readonly Player[], names: PlayerNames): number {
  const lineLength = Math.max(
    MIN_LINE_LENGTH,
    ...players.map(({ id }) => getLineLength(names.getShortName(id)))
  );
  return Math.min(lineLength, MAX_LINE_LENGTH) * CHARACTER_WIDTH * useLayout().fontScale;
}
