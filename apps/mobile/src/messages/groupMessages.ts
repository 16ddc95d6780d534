import {
  countRosterPlayers,
  formatCount,
  formatList,
  type Group,
  type GroupErrorValues
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const groupMessages: ErrorMessages<GroupErrorValues> = {
  groupNotFound: () => "This group no longer exists",
  tournamentNotFound: () => "This tournament no longer exists"
};

export function describeGroupDeletion(group: Group): string {
  const countsByNoun = {
    player: countRosterPlayers(group),
    tournament: group.tournamentEntries.length,
    challenge: group.challenges.length,
    cycle: group.cycles.length
  };
  const deletedItems = Object.entries(countsByNoun).flatMap(([noun, count]) =>
    count > 0 ? [formatCount(count, noun)] : []
  );
  return deletedItems.length > 0
    ? `Its ${formatList(deletedItems)} will be lost. Only a backup can bring them back.`
    : "The group is empty, so nothing else will be lost.";
}
