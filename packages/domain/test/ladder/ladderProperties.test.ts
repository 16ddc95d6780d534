import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import {
  addPlayers,
  correctChallenge,
  DomainError,
  groupSchema,
  listLadderRows,
  listOpenChallenges,
  listRankedPlayerIds,
  putOpenChallenge,
  recordChallenge,
  undoChallenge
} from "../../src";
import { CHALLENGER_WIN, createLadderGroup, DEFENDER_WIN, patchPlayer } from "../support/ladders";
import { CREATED_AT } from "../support/players";

function getPair(group, { id, index, distance }) {
  const playerIds = listRankedPlayerIds(group);
  const challengerIndex = index % playerIds.length;
  return { id, challengerId: playerIds[challengerIndex], defenderId: playerIds[challengerIndex - distance] };
}

function getItem(items, { index }) {
  return items[index % items.length];
}

const OPERATIONS = {
  record: (group, step) =>
    recordChallenge(group, { ...getPair(group, step), ...step.score, date: CREATED_AT }),
  open: (group, step) => putOpenChallenge(group, getPair(group, step)),
  scoreOpen: (group, step) =>
    recordChallenge(group, { ...getItem(listOpenChallenges(group), step), ...step.score, date: CREATED_AT }),
  correct: (group, step) => correctChallenge(group, getItem(group.challenges, step)?.id, step.score),
  undo: (group, step) => undoChallenge(group, getItem(group.challenges, step)?.id),
  add: (group, { id }) => addPlayers(group, [{ id, firstName: id, lastName: "", gender: "X", level: 4 }]),
  delete: (group, step) => patchPlayer(group, getItem(group.players, step).id, { deleted: true })
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(999),
  distance: fc.integer({ min: -1, max: 4 }),
  score: fc.constantFrom(CHALLENGER_WIN, DEFENDER_WIN)
});

/** The order from the history alone. Players are in order of addition, and a deleted one is dropped last. */
function replayHistory({ players, challenges }) {
  const order = [...players];
  for (const { challengerId, defenderId, scoreA, scoreB } of challenges) {
    const [lower, upper] = [challengerId, defenderId].map((playerId) =>
      order.findIndex(({ id }) => id === playerId)
    );
    assert.ok(upper < lower);
    if (scoreA > scoreB) [order[upper], order[lower]] = [order[lower], order[upper]];
  }
  return order.filter(({ deleted }) => !deleted).map(({ id }) => id);
}

function assertInvariants(group) {
  const expectedOrder = replayHistory(group);
  assert.deepEqual(
    listLadderRows(group).map(({ rank, player }) => [rank, player.id]),
    expectedOrder.map((playerId, index) => [index + 1, playerId])
  );
  const openChallenges = listOpenChallenges(group);
  const busyIds = openChallenges.flatMap(({ challengerId, defenderId }) => [challengerId, defenderId]);
  assert.equal(new Set(busyIds).size, busyIds.length);
  assert.equal(new Set(openChallenges.map(({ court }) => court)).size, openChallenges.length);
  for (const { challengerId, defenderId } of openChallenges) {
    assert.ok([1, 2, 3].includes(expectedOrder.indexOf(challengerId) - expectedOrder.indexOf(defenderId)));
  }
}

test("ranks stay a permutation of 1..N that equals a replay of the history", () => {
  const appliedKinds = new Set();
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 30 }),
      fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
      (playerCount, steps) => {
        let group = createLadderGroup(playerCount);
        for (const [stepIndex, step] of steps.entries()) {
          try {
            group = OPERATIONS[step.kind](group, { ...step, id: `step${stepIndex}` });
            appliedKinds.add(step.kind);
          } catch (error) {
            if (!(error instanceof DomainError)) throw error;
          }
          assertInvariants(group);
        }
        assert.deepEqual(v.parse(groupSchema, JSON.parse(JSON.stringify(group))), group);
      }
    ),
    { seed: 6, numRuns: 300 }
  );
  assert.deepEqual(appliedKinds, new Set(Object.keys(OPERATIONS)));
});
