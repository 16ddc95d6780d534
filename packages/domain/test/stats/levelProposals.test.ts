import assert from "node:assert/strict";
import { test } from "node:test";

import { deletePlayer, getTournament, proposeCycleLevels, proposeTournamentLevels } from "../../src";
import { addRankedPair, addRankedSessions, createCycleGroup, getTestTable } from "../support/cycles";
import { drawTestTournament, playAllMatches } from "../support/tournaments";

const UPPER_IDS = ["p4", "p3", "p2", "p1"];
const LOWER_IDS = ["p8", "p7", "p6", "p5"];

function formatProposals(proposals) {
  return proposals.map(({ player, level }) => `${player.id}:${level}`).join(" ");
}

function proposePairLevels(criterion) {
  const group = addRankedPair(createCycleGroup(8), criterion, UPPER_IDS, LOWER_IDS);
  return formatProposals(proposeTournamentLevels(group, getTournament(group, "lower")));
}

test("each quarter of a ranking gets one level; absent and deleted players get none", () => {
  const group = addRankedSessions(createCycleGroup(5), UPPER_IDS);
  assert.equal(formatProposals(proposeCycleLevels(getTestTable(group))), "p4:4 p3:3 p2:2 p1:1");
  assert.equal(
    formatProposals(proposeTournamentLevels(deletePlayer(group, "p3"), getTournament(group, "t1"))),
    "p4:4 p2:2 p1:1"
  );
});

test("players who share a position get the same level", () => {
  const proposals = proposeTournamentLevels(createCycleGroup(12), playAllMatches(drawTestTournament(12)));
  assert.deepEqual(
    proposals.map(({ position }) => position),
    [1, 2, 3, 3, 5, 5, 7, 7, 7, 10, 10, 10]
  );
  assert.deepEqual(
    proposals.map(({ level }) => level),
    [4, 4, 4, 4, 3, 3, 2, 2, 2, 1, 1, 1]
  );
});

test("a pair split by level is one ranking", () => {
  assert.equal(proposePairLevels("level"), "p4:4 p3:4 p2:3 p1:3 p8:2 p7:2 p6:1 p5:1");
});

test("each side of a pair split by gender covers every level", () => {
  assert.equal(proposePairLevels("gender"), "p4:4 p3:3 p2:2 p1:1 p8:4 p7:3 p6:2 p5:1");
});
