import { formatCount, MIN_POOL_SIZE, type DrawErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

const SIDE_LABELS = { level: ["upper", "lower"], gender: ["girls'", "boys'"] };

export const drawMessages: ErrorMessages<DrawErrorValues> = {
  tooFewPlayers: ({ minimumCount }) => `At least ${minimumCount} players must be present`,
  tooFewPlayersToSplit: ({ minimumCount }) =>
    `Two tournaments need at least ${minimumCount} players. Mark more players present, or play one tournament.`,
  splitSideTooSmall: ({ criterion, sideIndex, playerCount }) =>
    `The ${SIDE_LABELS[criterion][sideIndex]} side has ${formatCount(playerCount, "player")} and needs ` +
    `${MIN_POOL_SIZE}. Move players across, or choose another split.`
};
