import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";

import {
  admitLatePlayer,
  clearResult,
  deletePlayer,
  finalizeTournament,
  getPlayerNames,
  getTournament,
  groupSchema,
  listMatches,
  previewPlayerDeletion,
  putTournament,
  reopenTournament
} from "../../src";
import { createPlayers, createTestGroup } from "../support/players";
import {
  drawTestTournament,
  hasPlayer,
  playAllMatches,
  playMatch,
  QUICK_FORMULA
} from "../support/tournaments";

const runningTournament = playMatch(drawTestTournament(4, QUICK_FORMULA, { id: "running" }), "p1", "p2");
const finishedTournament = playAllMatches(drawTestTournament(4, QUICK_FORMULA, { id: "finished" }));
const group = [finishedTournament, runningTournament].reduce(
  putTournament,
  createTestGroup(createPlayers(5))
);

test("deleting a player erases their name from the whole group record", () => {
  const nextGroup = v.parse(groupSchema, deletePlayer(group, "p1"));
  assert.doesNotMatch(JSON.stringify(nextGroup), /First1|LAST1/);
  assert.equal(getPlayerNames(nextGroup.players).getFullName("p1"), "deleted player");
  assert.throws(() => deletePlayer(nextGroup, "p1"), { code: "playerNotFound" });
});

test("played matches stay, remaining ones are forfeited, and a finished tournament is untouched", () => {
  const nextGroup = deletePlayer(group, "p1");
  const matches = listMatches(getTournament(nextGroup, "running")).filter((match) => hasPlayer(match, "p1"));
  assert.equal(matches.find((match) => hasPlayer(match, "p2")).winnerId, "p1");
  assert.equal(matches.filter(({ isAbsence }) => isAbsence).length, 2);
  assert.equal(getTournament(nextGroup, "finished"), finishedTournament);
});

test("deleting a player who takes no part changes no tournament", () => {
  assert.equal(deletePlayer(group, "p5").tournamentEntries, group.tournamentEntries);
});

test("a deleted player referees no longer", () => {
  const courtOptions = { courtNumbers: [1], hasReferees: true, refereeOnlyIds: ["p5"] };
  const tournament = drawTestTournament(4, QUICK_FORMULA, courtOptions);
  assert.equal(tournament.courtPlan.assignments[0].refereeId, "p5");
  const { courtPlan } = getTournament(deletePlayer(putTournament(group, tournament), "p5"), tournament.id);
  assert.deepEqual(courtPlan.refereeOnlyIds, []);
  assert.notEqual(courtPlan.assignments[0].refereeId, "p5");
});

test("a player deleted while a tournament was finished is withdrawn whenever it runs again", () => {
  const finishedEarly = finalizeTournament(runningTournament).tournament;
  const nextGroup = deletePlayer(putTournament(group, finishedEarly), "p1");
  const cleared = clearResult(finishedTournament, finishedTournament.results[0].matchId).tournament;
  for (const [tournamentId, changedGroup] of [
    ["running", putTournament(nextGroup, reopenTournament(finishedEarly).tournament)],
    ["finished", putTournament(nextGroup, cleared)],
    ["finished", admitLatePlayer(nextGroup, { tournamentId: "finished", playerId: "p5" }, group.createdAt)]
  ]) {
    assert.deepEqual(getTournament(changedGroup, tournamentId).withdrawnPlayerIds, ["p1"]);
  }
});

test("the preview counts the matches that stay and names the running tournaments", () => {
  assert.deepEqual(previewPlayerDeletion(group, "p1"), {
    matchCount: 4,
    runningTournamentNames: ["Badminton"]
  });
  assert.deepEqual(previewPlayerDeletion(group, "p5"), { matchCount: 0, runningTournamentNames: [] });
});
