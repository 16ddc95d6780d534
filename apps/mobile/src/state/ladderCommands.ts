import {
  correctChallenge,
  getChallengeById,
  getLadder,
  putOpenChallenge,
  recordChallenge,
  removeOpenChallenge,
  setLadderScoring,
  setStartingOrder,
  undoChallenge,
  type Challenge,
  type ChallengePair,
  type Group,
  type OpenChallenge,
  type Score,
  type Scoring,
  type StartingOrder
} from "@classcourt/domain";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

/** A ladder's first change stores the default points to win, so a later change in Settings leaves it alone. */
function updateGroupLadder(
  app: App,
  groupId: string,
  reduce: (group: Group) => Group,
  coalesceKey?: string
): Promise<Group> {
  return app.updateGroup(
    groupId,
    (group) =>
      reduce({ ...group, ladder: getLadder(group, app.state.getState().settings.defaultPointsToWin) }),
    coalesceKey
  );
}

export async function saveLadderScoring(app: App, groupId: string, scoring: Scoring): Promise<void> {
  await updateGroupLadder(app, groupId, (group) => setLadderScoring(group, scoring));
}

export async function saveStartingOrder(app: App, groupId: string, order: StartingOrder): Promise<void> {
  await updateGroupLadder(app, groupId, (group) => setStartingOrder(group, order));
}

export async function saveOpenChallenge(
  app: App,
  groupId: string,
  challenge: ChallengePair & Partial<OpenChallenge>
): Promise<OpenChallenge> {
  const savedGroup = await updateGroupLadder(
    app,
    groupId,
    (group) => putOpenChallenge(group, challenge),
    `openChallenge/${challenge.id}`
  );
  return getChallengeById(getLadder(savedGroup).openChallenges, challenge.id);
}

export async function cancelOpenChallenge(app: App, groupId: string, challengeId: string): Promise<void> {
  await updateGroupLadder(app, groupId, (group) => removeOpenChallenge(group, challengeId));
}

/** Records the result of `result.id`, or corrects it when it is already in the history. */
export async function saveChallengeResult(
  app: App,
  groupId: string,
  result: ChallengePair & Score
): Promise<Challenge> {
  const date = getTimestamp(app);
  const savedGroup = await updateGroupLadder(app, groupId, (group) =>
    group.challenges.some(({ id }) => id === result.id)
      ? { ...correctChallenge(group, result.id, result), lastResultAt: date }
      : recordChallenge(group, { ...result, date })
  );
  return getChallengeById(savedGroup.challenges, result.id);
}

/** Removes a result with its swap. `openChallenge` is the open challenge that the result closed, to reopen. */
export async function undoChallengeResult(
  app: App,
  groupId: string,
  challengeId: string,
  openChallenge?: OpenChallenge
): Promise<void> {
  await updateGroupLadder(app, groupId, (group) => {
    const revertedGroup = undoChallenge(group, challengeId);
    return openChallenge ? putOpenChallenge(revertedGroup, openChallenge) : revertedGroup;
  });
}
