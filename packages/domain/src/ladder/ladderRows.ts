import { memoizeByIdentity } from "../common";
import type { Group } from "../group/schema";
import { getRosterPlayer } from "../roster/players";
import type { Player } from "../roster/schema";
import { isChallengePlayer, listOpenChallenges, listRankedPlayerIds } from "./ladderState";
import type { Challenge, OpenChallenge } from "./schema";

interface ChallengeRecord {
  winCount: number;
  lossCount: number;
  /** The ranks gained (positive) or lost in the player's latest challenge. */
  movement: number;
}

export interface LadderRow extends ChallengeRecord {
  /** Starts at 1. */
  rank: number;
  player: Player;
  openChallenge?: OpenChallenge;
}

const EMPTY_RECORD: ChallengeRecord = { winCount: 0, lossCount: 0, movement: 0 };

/** The ranks that the challenger gained, and the defender lost. */
export function getChallengeMovement({ scoreA, scoreB, challengerRank, defenderRank }: Challenge): number {
  return scoreA > scoreB ? challengerRank - defenderRank : 0;
}

const indexRecords = memoizeByIdentity((challenges: readonly Challenge[]) => {
  const records = new Map<string, ChallengeRecord>();
  function addResult(playerId: string, isWin: boolean, movement: number): void {
    const { winCount, lossCount } = records.get(playerId) ?? EMPTY_RECORD;
    records.set(playerId, {
      winCount: winCount + Number(isWin),
      lossCount: lossCount + Number(!isWin),
      movement
    });
  }
  for (const challenge of challenges) {
    const movement = getChallengeMovement(challenge);
    addResult(challenge.challengerId, challenge.scoreA > challenge.scoreB, movement);
    // A subtraction, because negating 0 gives -0.
    addResult(challenge.defenderId, challenge.scoreA < challenge.scoreB, 0 - movement);
  }
  return records;
});

/** Best first. Memoized on the identity of `group`. */
export const listLadderRows = memoizeByIdentity((group: Group): readonly LadderRow[] => {
  const records = indexRecords(group.challenges);
  const openChallenges = listOpenChallenges(group);
  return listRankedPlayerIds(group).map((playerId, index) => ({
    ...(records.get(playerId) ?? EMPTY_RECORD),
    rank: index + 1,
    player: getRosterPlayer(group, playerId),
    openChallenge: openChallenges.find((challenge) => isChallengePlayer(challenge, playerId))
  }));
});
