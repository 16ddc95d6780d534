import { type TournamentErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const tournamentMessages: ErrorMessages<TournamentErrorValues> = {
  matchNotFound: () => "This match no longer exists"
};
