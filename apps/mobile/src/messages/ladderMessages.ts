import {
  formatOrdinal,
  getChallengeMovement,
  MAX_CHALLENGE_DISTANCE,
  MAX_COURT_COUNT,
  type Challenge,
  type ChallengePlayers,
  type LadderErrorValues,
  type PlayerNames
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";
import type { SideNames } from "./scoreMessages";

export const ladderMessages: ErrorMessages<LadderErrorValues> = {
  challengeOutOfRange: ({ challengerRank, defenderRank }) =>
    `A player can challenge up to ${MAX_CHALLENGE_DISTANCE} ranks above. Rank ${defenderRank} is ${challengerRank - defenderRank} above rank ${challengerRank}`,
  defenderNotAbove: () => "The opponent must be ranked above the challenger",
  playerAbsent: ({ playerName }) => `${playerName} is absent and cannot play`,
  playerInOpenChallenge: ({ playerName, court }) => `${playerName} is already playing on court ${court}`,
  tooManyOpenChallenges: () => `${MAX_COURT_COUNT} challenges can be open at once. Score or cancel one first`,
  challengeNotFound: () => "This challenge no longer exists",
  challengeSuperseded: ({ playerName }) =>
    `This result is final: ${playerName} has started another challenge`,
  challengePlayerDeleted: () => "This result is final: one of its players was deleted",
  ladderStarted: () => "After the first challenge, only results change the order"
};

/** Side A is the challenger. */
export function getChallengeSideNames(
  { challengerId, defenderId }: ChallengePlayers,
  names: PlayerNames
): SideNames {
  return { A: names.getShortName(challengerId), B: names.getShortName(defenderId) };
}

export function describeRankChange(challenge: Challenge, sideNames: SideNames): string {
  const rankText = formatOrdinal(challenge.defenderRank);
  return getChallengeMovement(challenge) > 0
    ? `${sideNames.A} moves up to ${rankText}`
    : `${sideNames.B} stays ${rankText}`;
}
