interface PlayerValues {
  playerId: string;
  playerName: string;
}

interface RankValues {
  challengerRank: number;
  defenderRank: number;
}

export interface LadderErrorValues {
  challengeOutOfRange: RankValues;
  defenderNotAbove: RankValues;
  playerAbsent: PlayerValues;
  playerInOpenChallenge: PlayerValues & { court: number };
  tooManyOpenChallenges: { openChallengeCount: number };
  challengeNotFound: { challengeId: string };
  challengeSuperseded: PlayerValues;
  challengePlayerDeleted: { playerId: string };
  ladderStarted: { groupId: string };
}
