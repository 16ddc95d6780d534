import type { Group } from "../group/schema";
import { setPlayerAbsence } from "../roster/attendance";
import { findRosterPlayer } from "../roster/players";
import type { Tournament } from "../tournament/types";

/** Marks absent the players withdrawn between `before` and `after`, and present those who returned. */
export function copyWithdrawals(
  group: Group,
  before: Tournament,
  after: Tournament,
  timestamp: string
): Group {
  const isWithdrawn = (playerId: string): boolean => after.withdrawnPlayerIds.includes(playerId);
  return [...before.withdrawnPlayerIds, ...after.withdrawnPlayerIds]
    .filter((id) => before.withdrawnPlayerIds.includes(id) !== isWithdrawn(id) && findRosterPlayer(group, id))
    .reduce((nextGroup, id) => setPlayerAbsence(nextGroup, id, isWithdrawn(id), timestamp), group);
}
