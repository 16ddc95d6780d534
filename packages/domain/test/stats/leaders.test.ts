import assert from "node:assert/strict";
import { test } from "node:test";

import { listWinLeaders, putTournament } from "../../src";
import { createPlayers, createTestGroup } from "../support/players";
import { drawTestTournament, playMatch, QUICK_FORMULA } from "../support/tournaments";

test("leaders are ordered by wins and point difference, and equal wins share a rank", () => {
  const tournament = [
    ["p4", "p1", 9],
    ["p4", "p2", 9],
    ["p2", "p1", 8],
    ["p3", "p1", 0]
  ].reduce((current, result) => playMatch(current, ...result), drawTestTournament(4, QUICK_FORMULA));
  const leaders = listWinLeaders(putTournament(createTestGroup(createPlayers(4)), tournament), tournament.id);
  assert.deepEqual(
    leaders.map(({ player, rank, winCount }) => [player.id, rank, winCount]),
    [
      ["p4", 1, 2],
      ["p3", 2, 1],
      ["p2", 2, 1]
    ]
  );
});
