import { DomainError, memoizeByIdentity, throwIfError } from "../common";
import type { Group } from "../group/schema";
import { getPlayerNames } from "../roster/names";
import { findRosterPlayer, getRosterPlayer } from "../roster/players";
import { findScoreError, getEntryScoring, type Score } from "../score";
import { applyChallenge, getLadderRank, swapIfChallengerWon } from "./applyChallenge";
import { findChallengeError } from "./eligibility";
import { getLadder, listOpenChallenges, listRankedPlayerIds, updateLadder } from "./ladderState";
import { removeOpenChallenge } from "./openChallenges";
import type { Challenge, ChallengePair } from "./schema";

/** Records a result with its swap. It closes the open challenge that has the same id, if there is one. */
export function recordChallenge(group: Group, input: ChallengePair & Score & { date: string }): Group {
  throwIfError(findChallengeError(group, input) ?? findScoreError(input, getLadder(group).scoring));
  const { id, challengerId, defenderId, scoreA, scoreB, date } = input;
  const rankedPlayerIds = listRankedPlayerIds(group);
  const challenge: Challenge = {
    id,
    groupId: group.id,
    challengerId,
    defenderId,
    scoreA,
    scoreB,
    date,
    challengerRank: getLadderRank(rankedPlayerIds, challengerId),
    defenderRank: getLadderRank(rankedPlayerIds, defenderId),
    challengerLevel: getRosterPlayer(group, challengerId).level,
    defenderLevel: getRosterPlayer(group, defenderId).level
  };
  return {
    ...updateLadder(removeOpenChallenge(group, id), {
      rankedPlayerIds: applyChallenge(rankedPlayerIds, challenge)
    }),
    challenges: [...group.challenges, challenge],
    lastResultAt: date
  };
}

/** By player id, the id of the challenge that they started last, scored or open. */
const indexLatestChallengeIds = memoizeByIdentity((group: Group): ReadonlyMap<string, string> => {
  const challengeIds = new Map<string, string>();
  for (const { id, challengerId, defenderId } of [...group.challenges, ...listOpenChallenges(group)]) {
    challengeIds.set(challengerId, id).set(defenderId, id);
  }
  return challengeIds;
});

/** Why `challenge` can no longer be corrected or undone, or undefined when it can. */
export function findChallengeLockError(group: Group, challenge: Challenge): DomainError | undefined {
  for (const playerId of [challenge.challengerId, challenge.defenderId]) {
    if (!findRosterPlayer(group, playerId)) {
      return new DomainError("challengePlayerDeleted", { playerId }, `playerId ${playerId} is deleted`);
    }
    if (indexLatestChallengeIds(group).get(playerId) !== challenge.id) {
      return new DomainError(
        "challengeSuperseded",
        { playerId, playerName: getPlayerNames(group.players).getShortName(playerId) },
        `playerId ${playerId} started a challenge after challengeId ${challenge.id}`
      );
    }
  }
  return undefined;
}

export function getChallengeById<Item extends ChallengePair>(
  challenges: readonly Item[],
  challengeId: string
): Item {
  const challenge = challenges.find(({ id }) => id === challengeId);
  if (challenge) return challenge;
  throw new DomainError("challengeNotFound", { challengeId }, `no challenge has challengeId ${challengeId}`);
}

function getEditableChallenge(group: Group, challengeId: string): Challenge {
  const challenge = getChallengeById(group.challenges, challengeId);
  throwIfError(findChallengeLockError(group, challenge));
  return challenge;
}

/** Replaces the score, and the swap with it. The challenge keeps its date and its index in the history. */
export function correctChallenge(group: Group, challengeId: string, { scoreA, scoreB }: Score): Group {
  const challenge = getEditableChallenge(group, challengeId);
  const correctedChallenge = { ...challenge, scoreA, scoreB };
  throwIfError(findScoreError(correctedChallenge, getEntryScoring(getLadder(group).scoring, challenge)));
  const previousOrder = swapIfChallengerWon(listRankedPlayerIds(group), challenge);
  return {
    ...updateLadder(group, { rankedPlayerIds: applyChallenge(previousOrder, correctedChallenge) }),
    challenges: group.challenges.map((other) => (other === challenge ? correctedChallenge : other))
  };
}

/** Removes the result from the history and reverses its swap. */
export function undoChallenge(group: Group, challengeId: string): Group {
  const challenge = getEditableChallenge(group, challengeId);
  return {
    ...updateLadder(group, { rankedPlayerIds: swapIfChallengerWon(listRankedPlayerIds(group), challenge) }),
    challenges: group.challenges.filter((other) => other !== challenge)
  };
}
