import { DomainError, MAX_COURT_COUNT, throwIfError } from "../common";
import type { Group } from "../group/schema";
import { findScoreRangeError } from "../score";
import { findChallengeError } from "./eligibility";
import { listOpenChallenges, listRankedPlayerIds, updateLadder } from "./ladderState";
import type { ChallengePair, OpenChallenge } from "./schema";

function listOtherOpenChallenges(group: Group, challengeId: string): OpenChallenge[] {
  return listOpenChallenges(group).filter(({ id }) => id !== challengeId);
}

function getFreeCourt(openChallenges: readonly OpenChallenge[], preferredCourt: number | undefined): number {
  const usedCourts = new Set(openChallenges.map(({ court }) => court));
  if (preferredCourt !== undefined && !usedCourts.has(preferredCourt)) return preferredCourt;
  for (let court = 1; court <= MAX_COURT_COUNT; court++) if (!usedCourts.has(court)) return court;
  const openChallengeCount = openChallenges.length + 1;
  throw new DomainError(
    "tooManyOpenChallenges",
    { openChallengeCount },
    `openChallengeCount ${openChallengeCount} exceeds the limit ${MAX_COURT_COUNT}`
  );
}

/**
 * Opens a challenge, or replaces the live score of the open challenge with its id. It keeps its court, or
 * takes `court` if that is free, or else the lowest free one. A live score of 0–0 is not stored.
 */
export function putOpenChallenge(group: Group, input: ChallengePair & Partial<OpenChallenge>): Group {
  const { id, challengerId, defenderId, liveScore } = input;
  throwIfError(findChallengeError(group, input) ?? (liveScore && findScoreRangeError(liveScore)));

  const otherChallenges = listOtherOpenChallenges(group, id);
  const currentCourt = listOpenChallenges(group).find((other) => other.id === id)?.court;
  const challenge: OpenChallenge = {
    id,
    challengerId,
    defenderId,
    court: getFreeCourt(otherChallenges, currentCourt ?? input.court)
  };
  if (liveScore && liveScore.scoreA + liveScore.scoreB > 0) challenge.liveScore = liveScore;
  // Storing the order keeps a later level change from moving the two players out of range.
  return updateLadder(group, {
    rankedPlayerIds: listRankedPlayerIds(group),
    openChallenges: [...otherChallenges, challenge]
  });
}

export function removeOpenChallenge(group: Group, challengeId: string): Group {
  return updateLadder(group, { openChallenges: listOtherOpenChallenges(group, challengeId) });
}
