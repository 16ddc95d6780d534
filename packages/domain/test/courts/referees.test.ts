import assert from "node:assert/strict";
import { test } from "node:test";

import {
  addLatePlayer,
  clearResult,
  listBookings,
  listRefereeOnlyIds,
  moveMatchToCourt,
  putTournament,
  recordResult,
  setRefereeOnlyPlayers,
  undoChange,
  withdrawPlayers
} from "../../src";
import { removeRefereeOnlyPlayer } from "../../src/courts/removeRefereeOnlyPlayer";
import {
  createPairGroup,
  drawOnCourts,
  findBooking,
  getSides,
  playCourt,
  playRotation
} from "../support/courts";
import { QUICK_FORMULA } from "../support/tournaments";

const REFEREES = { hasReferees: true };

test("referees are off by default", () => {
  const tournament = playRotation(drawOnCourts(12, 3));
  assert.ok(listBookings(tournament).every(({ refereeId }) => refereeId === undefined));
  assert.equal(tournament.courtPlan.dutyCounts, undefined);
});

test("a referee comes from the match's pool, fewest duties first", () => {
  let tournament = drawOnCourts(8, 2, { ...REFEREES, isCourtPerPool: true });
  while (tournament.status === "pools") {
    for (const { court, refereeId } of listBookings(tournament)) {
      assert.ok(tournament.pools[court - 1].playerIds.includes(refereeId));
    }
    tournament = playRotation(tournament);
  }
  assert.deepEqual(Object.values(tournament.courtPlan.dutyCounts).sort(), [1, 1, 1, 1, 2, 2, 2, 2]);
});

test("a match starts without a referee when everyone is playing", () => {
  const tournament = drawOnCourts(4, 2, { ...REFEREES, formula: QUICK_FORMULA });
  assert.deepEqual(
    listBookings(tournament).map(({ refereeId }) => refereeId),
    [undefined, undefined]
  );
});

test("a referee-only player is called first, and is replaced when removed", () => {
  const tournament = drawOnCourts(8, 1, { ...REFEREES, refereeOnlyIds: ["excused"] });
  assert.equal(findBooking(tournament, 1).refereeId, "excused");
  assert.match(findBooking(removeRefereeOnlyPlayer(tournament, "excused"), 1).refereeId, /^p\d$/);
  assert.equal(removeRefereeOnlyPlayer(tournament, "p1"), tournament);
});

test("a duty follows its result through a correction, a clearing and an undo", () => {
  const before = drawOnCourts(12, 1, REFEREES);
  const { match, refereeId } = findBooking(before, 1);
  const played = playCourt(before, 1);
  const expectedCounts = { [refereeId]: 1 };
  assert.deepEqual(played.courtPlan.dutyCounts, expectedCounts);

  const corrected = recordResult(played, match.id, { scoreA: 2, scoreB: 11 }).tournament;
  assert.deepEqual(corrected.courtPlan.dutyCounts, expectedCounts);

  const undone = undoChange(played, { before, after: played }).tournament;
  assert.deepEqual(undone.courtPlan.dutyCounts, {});
  assert.deepEqual(undone.courtPlan.assignments, before.courtPlan.assignments);

  const cleared = clearResult(played, match.id).tournament;
  assert.deepEqual(cleared.courtPlan.dutyCounts, {});
  const restored = undoChange(cleared, { before: played, after: cleared }).tournament;
  assert.deepEqual(restored.courtPlan.dutyCounts, expectedCounts);
});

test("a cleared match that is called again credits its new referee only when it is replayed", () => {
  const start = drawOnCourts(12, 1, { ...REFEREES, refereeOnlyIds: ["excused"] });
  const matchId = findBooking(start, 1).match.id;
  const before = removeRefereeOnlyPlayer(playCourt(start, 1), "excused");
  const after = moveMatchToCourt(clearResult(before, matchId).tournament, matchId, 1);
  assert.deepEqual(playCourt(after, 1).courtPlan.dutyCounts, { [findBooking(after, 1).refereeId]: 1 });
  assert.deepEqual(undoChange(after, { before, after }).tournament.courtPlan.dutyCounts, { excused: 1 });
});

test("a forfeit is not a duty", () => {
  const tournament = playCourt(drawOnCourts(12, 1, REFEREES), 1, () => ({ forfeit: "A" }));
  assert.deepEqual(tournament.courtPlan.dutyCounts, {});
});

test("each referee-only player of a pair joins one side, and a player who plays joins none", () => {
  const group = setRefereeOnlyPlayers(
    createPairGroup(6, [[1], [2]], () => REFEREES),
    "lower",
    ["p1", "p13", "p14"]
  );
  assert.deepEqual(
    getSides(group).map(({ courtPlan }) => courtPlan.refereeOnlyIds),
    [["p13"], ["p14"]]
  );

  const withLatePlayer = putTournament(
    group,
    addLatePlayer(getSides(group)[1], group.players[12]).tournament
  );
  assert.deepEqual(listRefereeOnlyIds(withLatePlayer, "upper"), ["p14"]);
});

test("a withdrawn player referees in their own side", () => {
  let group = createPairGroup(6, [[1], [2]], () => REFEREES);
  group = putTournament(group, withdrawPlayers(getSides(group)[1], ["p7"]).tournament);
  const [upper, lower] = getSides(setRefereeOnlyPlayers(group, "upper", ["p7"]));
  assert.deepEqual([upper.courtPlan.refereeOnlyIds, lower.courtPlan.refereeOnlyIds], [[], ["p7"]]);
});
