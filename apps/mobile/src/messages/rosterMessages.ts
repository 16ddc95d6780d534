import {
  DELETED_PLAYER_NAME,
  formatList,
  formatMatchCount,
  MAX_PLAYER_COUNT,
  type PlayerDeletionPreview,
  type RosterErrorValues
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const rosterMessages: ErrorMessages<RosterErrorValues> = {
  tooManyPlayers: ({ playerCount }) =>
    `A group or tournament holds ${MAX_PLAYER_COUNT} players at most, and this would make ${playerCount}`,
  playerNotFound: () => "This player no longer exists"
};

export function describePlayerDeletion({
  matchCount,
  runningTournamentNames
}: PlayerDeletionPreview): string {
  const sentences = ["Their name will be erased from this group for good."];
  if (matchCount > 0) {
    sentences.push(`Their ${formatMatchCount(matchCount)} will stay, under “${DELETED_PLAYER_NAME}”.`);
  }
  if (runningTournamentNames.length > 0) {
    sentences.push(`They will forfeit their remaining matches in ${formatList(runningTournamentNames)}.`);
  }
  return sentences.join(" ");
}
