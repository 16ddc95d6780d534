import assert from "node:assert/strict";

import { listMatches, listRankingRows, memoizeByIdentity, undoChange } from "../../src";
import { toJsonValue } from "./stateAssertions";

/** Identifies a played match by its stage, players and outcome, whatever its slot or sides. */
const getResultKey = memoizeByIdentity((match) => {
  const sides = [`${match.playerAId}:${match.scoreA}`, `${match.playerBId}:${match.scoreB}`].sort();
  return `${match.poolId ?? `${match.bracketId}/${match.round}`} ${sides} ${match.forfeit === "both" || match.winnerId}`;
});

export function listResultKeys(tournament) {
  return listMatches(tournament)
    .filter(({ status, isAbsence }) => status === "done" && !isAbsence)
    .map(getResultKey);
}

function listLostResultKeys(before, after) {
  const afterKeys = new Set(listResultKeys(after));
  return listResultKeys(before).filter((key) => !afterKeys.has(key));
}

function assertCorrection(lostKeys, { discardedMatches, correctedMatch, preview, keepsBracket }) {
  assert.deepEqual(
    lostKeys.filter((key) => key !== getResultKey(correctedMatch)),
    discardedMatches.map(getResultKey)
  );
  assert.deepEqual(discardedMatches, keepsBracket ? [] : preview.discardedMatches);
  assert.ok(preview.hasPlayedDependent || preview.discardedMatches.length === 0, "a discard has no warning");
}

function assertImmediateUndo(before, after) {
  const getComparable = (tournament) =>
    toJsonValue({
      ...tournament,
      courtPlan: Object.fromEntries(
        tournament.courtPlan.assignments.map(({ court, matchId }) => [court, matchId])
      )
    });
  assert.deepEqual(getComparable(undoChange(after, { before, after }).tournament), getComparable(before));
}

function assertMatchIdentity(before, after) {
  const matchesById = new Map(listMatches(before).map((match) => [match.id, match]));
  for (const match of listMatches(after)) {
    const previousMatch = matchesById.get(match.id);
    if (match !== previousMatch)
      assert.notEqual(JSON.stringify(match), JSON.stringify(previousMatch), `${match.id} lost its identity`);
  }
}

function assertDecidedPositionsStand(before, after) {
  const positions = new Map(listRankingRows(after).map(({ playerId, position }) => [playerId, position]));
  for (const { playerId, position } of listRankingRows(before))
    assert.equal(positions.get(playerId), position);
}

/** The invariants of the transition from `before` to `change.tournament`. */
export function assertValidChange(actionName, before, change) {
  const after = change.tournament;
  const lostKeys = listLostResultKeys(before, after);
  assertMatchIdentity(before, after);
  if (actionName === "correct") {
    assertCorrection(lostKeys, change);
  } else {
    const undoneKeys = change.undoneChange
      ? listLostResultKeys(change.undoneChange.after, change.undoneChange.before)
      : [];
    assert.deepEqual(
      lostKeys.filter((key) => !undoneKeys.includes(key)),
      [],
      `${actionName} discarded a played result`
    );
    assert.deepEqual(change.discardedMatches, []);
  }
  if (actionName === "play" || actionName === "withdraw") assertDecidedPositionsStand(before, after);
  const isPhaseChange = before.status !== after.status || before.repechageTargets !== after.repechageTargets;
  if (actionName === "correct" || actionName === "withdraw" || (actionName === "play" && isPhaseChange)) {
    assertImmediateUndo(before, after);
  }
}
