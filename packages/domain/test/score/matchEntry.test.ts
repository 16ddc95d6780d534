import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyScoreEntry,
  findMatch,
  getMatchResult,
  getSidePlayerId,
  listAbsentPlayerIds,
  listMatches,
  listReadyMatches,
  undoChange
} from "../../src";
import { drawTestTournament, hasPlayer, playMatches } from "../support/tournaments";

for (const [result, absentSides, expectedLockingSides] of [
  [{ scoreA: 11, scoreB: 0 }, [], []],
  [{ forfeit: "both" }, [], []],
  [{ forfeit: "B" }, ["B"], ["B"]],
  [{ forfeit: "both" }, ["A", "B"], ["A", "B"]],
  [{ forfeit: "both" }, ["A"], []]
]) {
  test(`${JSON.stringify(result)} with absent sides [${absentSides}] is one undoable change`, () => {
    const before = drawTestTournament(8);
    const [match] = listReadyMatches(before);
    const listPlayerIds = (sides) => sides.map((side) => getSidePlayerId(match, side));
    const after = applyScoreEntry(before, match, { result, absentSides }).tournament;
    assert.deepEqual(getMatchResult(findMatch(after, match.id)), result);
    assert.deepEqual(after.withdrawnPlayerIds, listPlayerIds(absentSides));
    assert.deepEqual(
      listAbsentPlayerIds(after, findMatch(after, match.id)),
      listPlayerIds(expectedLockingSides)
    );
    for (const playerId of after.withdrawnPlayerIds) {
      assert.ok(!listReadyMatches(after).some((other) => hasPlayer(other, playerId)));
    }
    assert.deepEqual(listMatches(undoChange(after, { before, after }).tournament), listMatches(before));
  });
}

test("a pool leader who is absent from the last pool match does not qualify, even against a forfeit", () => {
  const drawn = drawTestTournament(4);
  const leaderId = drawn.entrants[0].playerId;
  const match = listMatches(drawn).find((other) => hasPlayer(other, leaderId));
  const { tournament } = applyScoreEntry(
    playMatches(drawn, ({ id }) => id !== match.id),
    match,
    { result: { forfeit: "both" }, absentSides: [match.playerAId === leaderId ? "A" : "B"] }
  );
  assert.equal(
    hasPlayer(
      listMatches(tournament).find(({ phase }) => phase === "main"),
      leaderId
    ),
    false
  );
});
