import type { TournamentErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const tournamentMessages: ErrorMessages<TournamentErrorValues> = {
  inputInvalid: () => "One of these choices is not possible. Check them and try again",
  matchNotFound: () => "This match no longer exists",
  matchNotReady: () => "This match is not open for scoring",
  matchNotPlayed: () => "This match has no result to clear",
  absenceForfeitLocked: () => "This player is marked absent. Bring them back to reopen the match",
  poolNotFound: () => "This pool no longer exists",
  poolNotSmallest: () => "A late player joins one of the smallest pools",
  poolsInvalid: () => "These pools no longer fit the players who are present. Redraw them",
  entrantNotFound: () => "This player is not in the tournament",
  entrantDuplicated: () => "This player is already in the tournament",
  entrantDeleted: () => "This player was deleted from the group",
  knockoutStarted: () => "Nobody can join once a knockout match is played",
  noPlayedMatch: () => "Enter at least one result before finishing",
  tournamentFinished: () => "This tournament is finished. Reopen it first",
  tournamentCorrupt: () => "This tournament's data is damaged. Restore a backup, or delete the tournament",
  undoConflict: () => "A later result depends on this one. Open the match to correct it"
};
