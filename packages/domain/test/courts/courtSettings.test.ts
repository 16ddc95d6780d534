import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyCourtSettings,
  findCourtHandover,
  findMatch,
  getCourtSettings,
  handOverCourts,
  listBookings,
  putTournament,
  resizeCourts,
  shareCourts,
  shareReferees,
  toggleCourt
} from "../../src";
import { createPairGroup, drawOnCourts, findBooking, getSides } from "../support/courts";
import { playAllMatches, playPools } from "../support/tournaments";

function listResizedCourts(sides, courtCount) {
  return resizeCourts(sides, getCourtSettings(sides), courtCount).courtNumbersBySide.map(String);
}

for (const [courtCount, matchCounts, expectedCourts] of [
  [7, [30, 30], ["1,2,3,4", "5,6,7"]],
  [7, [12, 30], ["1,2", "3,4,5,6,7"]],
  [4, [200, 3], ["1,2,3", "4"]],
  [3, [18], ["1,2,3"]],
  [0, [18, 18], ["", ""]]
]) {
  test(`${courtCount} courts are shared by match counts ${matchCounts}`, () => {
    assert.deepEqual(shareCourts(courtCount, matchCounts).map(String), expectedCourts);
  });
}

test("a court count that cannot be shared is refused", () => {
  assert.throws(() => shareCourts(1, [6, 6]), { code: "tooFewCourts" });
  for (const courtCount of [41, -1, 2.5, NaN])
    assert.throws(() => shareCourts(courtCount, [6]), { code: "tooManyCourts" });
});

test("referee-only players are distributed to the sides round-robin", () => {
  assert.deepEqual(shareReferees(["a", "b", "c"], 2), [["a", "c"], ["b"]]);
});

test("an added court goes to the side with more left to play, and the others keep their side", () => {
  const [upper, lower] = getSides(
    createPairGroup(8, [
      [1, 2],
      [3, 4]
    ])
  );
  assert.deepEqual(listResizedCourts([upper, playPools(lower)], 5), ["1,2,5", "3,4"]);
  assert.deepEqual(listResizedCourts([playAllMatches(upper), lower], 6), ["1,2", "3,4,5,6"]);
});

test("courts are shared anew when there were none, or when a side would lose its last", () => {
  assert.deepEqual(listResizedCourts(getSides(createPairGroup(8, [[], []])), 5), ["1,2,3", "4,5"]);
  assert.deepEqual(listResizedCourts(getSides(createPairGroup(8, [[1, 2], [3]])), 2), ["1", "2"]);
  assert.deepEqual(listResizedCourts([drawOnCourts(8, 3)], 0), [""]);
});

test("a court that changes side stops its match and starts one of the other side", () => {
  const group = createPairGroup(8, [[1, 2], [3]]);
  const matchId = findBooking(getSides(group)[0], 2).match.id;
  const settings = toggleCourt(getCourtSettings(getSides(group)), 1, 2);
  const [upper, lower] = getSides(applyCourtSettings(group, "lower", settings));
  assert.equal(findMatch(upper, matchId).court, undefined);
  assert.deepEqual(
    listBookings(lower).map(({ court }) => court),
    [2, 3]
  );
});

test("a pair never shares a court", () => {
  const group = createPairGroup(8, [[1], [2]]);
  const settings = { ...getCourtSettings(getSides(group)), courtNumbersBySide: [[1, 2], [2]] };
  assert.throws(() => applyCourtSettings(group, "upper", settings), {
    code: "courtDuplicated",
    values: { court: 2 }
  });
});

test("a finished side hands its courts and its referee-only players to the other", () => {
  let group = createPairGroup(8, [[1, 2], [3]], (sideIndex) => ({ refereeOnlyIds: [`p${17 + sideIndex}`] }));
  assert.equal(handOverCourts(group, "upper"), group);
  group = putTournament(group, playAllMatches(getSides(group)[0]));
  assert.equal(findCourtHandover(getSides(group)).runningSide.id, "lower");

  const sides = getSides(handOverCourts(group, "upper"));
  assert.deepEqual(
    listBookings(sides[1]).map(({ court }) => court),
    [1, 2, 3]
  );
  assert.deepEqual(sides[1].courtPlan.refereeOnlyIds, ["p17", "p18"]);
  assert.equal(findCourtHandover(sides), undefined);
});
