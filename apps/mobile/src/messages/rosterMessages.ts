import { MAX_PLAYER_COUNT, type RosterErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const rosterMessages: ErrorMessages<RosterErrorValues> = {
  tooManyPlayers: () => `A group or tournament holds ${MAX_PLAYER_COUNT} players at most`,
  playerNotFound: () => "This player no longer exists"
};
