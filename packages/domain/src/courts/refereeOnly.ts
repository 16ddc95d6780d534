import { sortByKeys } from "../common";
import type { Group } from "../group/schema";
import { listSides } from "../group/tournaments";
import { isActiveEntrant, isEntrant } from "../tournament/entrants";
import type { Tournament } from "../tournament/types";
import { updateCourtPlans } from "./updateCourtPlans";

function listInactivePlayerIds(sides: readonly Tournament[], playerIds: readonly string[]): string[] {
  return [...new Set(playerIds)].filter((playerId) => !sides.some((side) => isActiveEntrant(side, playerId)));
}

/** The referee-only players of `tournamentId` and of its linked side. */
export function listRefereeOnlyIds(group: Group, tournamentId: string): string[] {
  const sides = listSides(group, tournamentId);
  return listInactivePlayerIds(
    sides,
    sides.flatMap(({ courtPlan }) => courtPlan.refereeOnlyIds ?? [])
  );
}

/**
 * Replaces the referee-only players of `tournamentId` and of its linked side, ignoring anyone who plays.
 * Each joins one side. A withdrawn player stays in their own, where they may return; anyone else keeps their
 * side while it runs, or joins the one with fewer.
 */
export function setRefereeOnlyPlayers(
  group: Group,
  tournamentId: string,
  playerIds: readonly string[]
): Group {
  const sides = listSides(group, tournamentId);
  const shares = sides.map((side) => ({ side, refereeOnlyIds: [] as string[] }));
  const isMember = (side: Tournament, playerId: string): boolean =>
    isEntrant(side, playerId) || (side.courtPlan.refereeOnlyIds ?? []).includes(playerId);
  const membersFirst = sortByKeys(listInactivePlayerIds(sides, playerIds), (playerId) => [
    Number(!sides.some((side) => isMember(side, playerId)))
  ]);
  for (const playerId of membersFirst) {
    const [share] = sortByKeys(shares, ({ side, refereeOnlyIds }) => [
      Number(!isEntrant(side, playerId)),
      Number(side.status === "done"),
      Number(!isMember(side, playerId)),
      refereeOnlyIds.length
    ]);
    share.refereeOnlyIds.push(playerId);
  }
  return updateCourtPlans(group, tournamentId, (_, sideIndex) => ({
    refereeOnlyIds: shares[sideIndex].refereeOnlyIds
  }));
}
