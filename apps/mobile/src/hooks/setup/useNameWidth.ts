import { estimateTwoLineWidth, type Player, type PlayerNames } from "@classcourt/domain";

import { useLayout } from "../../layout/useLayout";
import { typography } from "../../theme";

const MIN_WIDTH = 63;
const MAX_WIDTH = 98;

/** The width that holds every short name of `players` on two lines, up to a limit past which they take more. */
export function useNameWidth(players: readonly Player[], names: PlayerNames): number {
  const nameWidths = players.map(({ id }) =>
    estimateTwoLineWidth(names.getShortName(id), typography.label.fontSize)
  );
  return Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, ...nameWidths)) * useLayout().fontScale;
}
