import { DomainError } from "../common";
import type { Group } from "../group/schema";
import { getPlayerNames } from "../roster/names";
import { getRosterPlayer } from "../roster/players";
import { findRangeError, getLadderRank, MAX_CHALLENGE_DISTANCE } from "./applyChallenge";
import { isChallengePlayer, listOpenChallenges, listRankedPlayerIds } from "./ladderState";
import type { ChallengePair } from "./schema";

/** Why `playerId` cannot play now. The open challenge `challengeId` does not count against them. */
export function findAvailabilityError(
  group: Group,
  playerId: string,
  challengeId?: string
): DomainError | undefined {
  const values = { playerId, playerName: getPlayerNames(group.players).getShortName(playerId) };
  if (getRosterPlayer(group, playerId).absent) {
    return new DomainError("playerAbsent", values, `playerId ${playerId} is absent`);
  }
  const challenge = listOpenChallenges(group).find((other) => isChallengePlayer(other, playerId));
  if (!challenge || challenge.id === challengeId) return undefined;
  return new DomainError(
    "playerInOpenChallenge",
    { ...values, court: challenge.court },
    `playerId ${playerId} is in open challenge ${challenge.id}`
  );
}

/** Why the two players of `pair` cannot meet, or undefined when they can. Throws for an unknown player. */
export function findChallengeError(
  group: Group,
  { id, challengerId, defenderId }: ChallengePair
): DomainError | undefined {
  const rankedPlayerIds = listRankedPlayerIds(group);
  return (
    findRangeError(
      getLadderRank(rankedPlayerIds, challengerId),
      getLadderRank(rankedPlayerIds, defenderId)
    ) ??
    findAvailabilityError(group, challengerId, id) ??
    findAvailabilityError(group, defenderId, id)
  );
}

/** The available players in range of `challengerId`, best first. An absent player still takes up a rank. */
export function listOpponentIds(group: Group, challengerId: string): string[] {
  const rankedPlayerIds = listRankedPlayerIds(group);
  const index = getLadderRank(rankedPlayerIds, challengerId) - 1;
  return rankedPlayerIds
    .slice(Math.max(0, index - MAX_CHALLENGE_DISTANCE), index)
    .filter((playerId) => !findAvailabilityError(group, playerId));
}
