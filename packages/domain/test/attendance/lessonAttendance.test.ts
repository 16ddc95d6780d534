import assert from "node:assert/strict";
import { test } from "node:test";

import {
  changeAttendance,
  confirmAttendance,
  deletePlayer,
  finalizeTournament,
  getLessonAttendance,
  getTournament,
  isAttendanceDue,
  listTournaments,
  listUnappliedAbsences,
  putTournament,
  removeTournaments,
  reopenTournament,
  setPlayerAbsence
} from "../../src";
import { CREATED_AT } from "../support/players";
import { playAllMatches, playMatches, playPools } from "../support/tournaments";
import {
  createLesson,
  createPairLesson,
  EVERYONE_PRESENT,
  listAbsentIds,
  NEXT_WEEK
} from "./attendanceFixtures";

function markAbsent(group, tournamentId, absentPlayerIds) {
  return changeAttendance(group, tournamentId, { absentPlayerIds, refereeOnlyIds: [] }, NEXT_WEEK);
}

test("attendance is due on a later day, until it is confirmed or the tournament is done", () => {
  const group = createPairLesson(8, "gender");
  const tournament = getTournament(group, "side0");
  assert.equal(isAttendanceDue(tournament, CREATED_AT), false);
  assert.equal(isAttendanceDue(tournament, NEXT_WEEK), true);
  assert.equal(isAttendanceDue(playAllMatches(tournament), NEXT_WEEK), false);
  for (const side of listTournaments(confirmAttendance(group, "side0", NEXT_WEEK)))
    assert.equal(isAttendanceDue(side, NEXT_WEEK), false);
});

test("an entrant's absent flag is preselected only on its own day", () => {
  const group = setPlayerAbsence(createLesson(5, ["p5"]), "p1", true, CREATED_AT);
  assert.deepEqual(getLessonAttendance(group, "tournament", CREATED_AT).absentPlayerIds, ["p1", "p5"]);
  assert.deepEqual(getLessonAttendance(group, "tournament", NEXT_WEEK).absentPlayerIds, ["p5"]);
});

test("absences withdraw players of both sides, and returns reopen their matches", () => {
  const absence = markAbsent(createPairLesson(8, "gender"), "side0", ["p1", "p2"]);
  assert.deepEqual(absence.withdrawnIds, ["p1", "p2"]);
  assert.deepEqual(listAbsentIds(absence.group), ["p1", "p2"]);
  assert.deepEqual(
    listTournaments(absence.group).map(({ results }) => results.length),
    [3, 3]
  );

  const { group, returnedIds } = markAbsent(absence.group, "side0", ["p1"]);
  assert.deepEqual(returnedIds, ["p2"]);
  assert.deepEqual(listAbsentIds(group), ["p1"]);
  assert.deepEqual(
    listTournaments(group).map(({ results }) => results.length),
    [3, 0]
  );
});

test("two players marked absent together have a double forfeit", () => {
  const { results } = getTournament(
    markAbsent(createLesson(4), "tournament", ["p1", "p2"]).group,
    "tournament"
  );
  assert.equal(results.filter(({ outcome }) => outcome.forfeit === "both").length, 1);
});

test("a referee-only entrant is withdrawn without being absent", () => {
  const attendance = { absentPlayerIds: [], refereeOnlyIds: ["p3"] };
  const { group, withdrawnIds } = changeAttendance(createLesson(5), "tournament", attendance, NEXT_WEEK);
  assert.deepEqual(withdrawnIds, ["p3"]);
  assert.deepEqual(listAbsentIds(group), []);
  assert.deepEqual(getLessonAttendance(group, "tournament", NEXT_WEEK), attendance);
});

test("a non-entrant who becomes present joins the suggested side", () => {
  const change = changeAttendance(
    createPairLesson(10, "gender", ["p1", "p2"]),
    "side0",
    EVERYONE_PRESENT,
    NEXT_WEEK
  );
  assert.deepEqual(change.arrivals, [
    { tournamentId: "side0", playerId: "p1" },
    { tournamentId: "side1", playerId: "p2" }
  ]);
  assert.deepEqual(
    listTournaments(change.group).map(({ entrants }) => entrants.at(-1).playerId),
    ["p1", "p2"]
  );
});

test("after a knockout match, a non-entrant becomes present without joining", () => {
  const group = createLesson(9, ["p9"]);
  const tournament = playMatches(
    getTournament(group, "tournament"),
    ({ phase, round }) => phase === "pool" || round === 1
  );
  const change = changeAttendance(
    putTournament(group, tournament),
    "tournament",
    EVERYONE_PRESENT,
    NEXT_WEEK
  );
  assert.deepEqual([change.arrivals, change.nonEntrantIds, listAbsentIds(change.group)], [[], ["p9"], []]);
});

test("the players of a deleted side do not join the remaining one", () => {
  const change = markAbsent(removeTournaments(createPairLesson(8, "gender"), ["side1"]), "side0", ["p1"]);
  assert.deepEqual([change.arrivals, change.nonEntrantIds], [[], ["p2", "p4", "p6", "p8"]]);
});

test("a finished linked side keeps its results and its ranking", () => {
  const group = createPairLesson(8, "gender");
  const runningSide = getTournament(group, "side1");
  for (const finishedSide of [
    playAllMatches(runningSide),
    finalizeTournament(playPools(runningSide)).tournament
  ]) {
    const change = markAbsent(putTournament(group, finishedSide), "side0", ["p1", "p2"]);
    const { results, finalRanking } = getTournament(change.group, "side1");
    assert.deepEqual([results, finalRanking], [finishedSide.results, finishedSide.finalRanking]);
    assert.deepEqual([change.withdrawnIds, listAbsentIds(change.group)], [["p1"], ["p1", "p2"]]);
  }
});

test("a reopened side reports the absences that were marked while it was finished", () => {
  const group = createPairLesson(8, "gender");
  const finishedSide = finalizeTournament(playPools(getTournament(group, "side1"))).tournament;
  const changedGroup = markAbsent(putTournament(group, finishedSide), "side0", ["p1", "p2"]).group;
  const { tournament } = reopenTournament(getTournament(changedGroup, "side1"));
  const players = listUnappliedAbsences(putTournament(changedGroup, tournament), tournament);
  assert.deepEqual(
    players.map(({ id }) => id),
    ["p2"]
  );
});

test("a deleted player never returns", () => {
  const change = changeAttendance(
    deletePlayer(createLesson(5), "p1"),
    "tournament",
    EVERYONE_PRESENT,
    NEXT_WEEK
  );
  assert.deepEqual(getTournament(change.group, "tournament").withdrawnPlayerIds, ["p1"]);
});

test("an absence set in the group is unapplied until attendance is changed or confirmed", () => {
  const listIds = (group) => listUnappliedAbsences(group, getTournament(group, "side0")).map(({ id }) => id);
  const lesson = createPairLesson(12, "level");
  const { playerId } = getTournament(lesson, "side1").entrants[0];
  const group = setPlayerAbsence(lesson, playerId, true, NEXT_WEEK);
  const attendance = getLessonAttendance(group, "side0", NEXT_WEEK);
  assert.deepEqual(listIds(group), [playerId]);
  assert.deepEqual(listIds(changeAttendance(group, "side0", attendance, NEXT_WEEK).group), []);
  assert.deepEqual(listIds(confirmAttendance(group, "side0", NEXT_WEEK)), []);
});
