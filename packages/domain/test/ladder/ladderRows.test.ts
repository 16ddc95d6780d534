import assert from "node:assert/strict";
import { test } from "node:test";

import { addPlayers, listLadderRows } from "../../src";
import { createLadderGroup, DEFENDER_WIN, patchPlayer, playChallenge } from "../support/ladders";

test("a row has the rank, the record and the movement of the latest challenge", () => {
  let group = playChallenge(createLadderGroup(5), "p4", "p1");
  group = playChallenge(group, "p5", "p2");
  group = playChallenge(group, "p3", "p5", DEFENDER_WIN);
  group = addPlayers(group, [{ id: "new", firstName: "Ada", lastName: "A", gender: "F", level: 4 }]);
  group = patchPlayer(group, "p3", { deleted: true });
  assert.deepEqual(
    listLadderRows(group).map(({ rank, player, winCount, lossCount, movement }) => [
      rank,
      player.id,
      winCount,
      lossCount,
      movement
    ]),
    [
      [1, "p4", 1, 0, 3],
      [2, "p5", 2, 0, 0],
      [3, "p1", 0, 1, -3],
      [4, "p2", 0, 1, -3],
      [5, "new", 0, 0, 0]
    ]
  );
});
