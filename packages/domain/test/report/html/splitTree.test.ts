import assert from "node:assert/strict";
import { test } from "node:test";

import { buildBracketsReport } from "../../../src/report";
import { splitTree } from "../../../src/report/html/splitTree";
import { createPlayers, createTestGroup } from "../../support/players";
import { createFormula, drawTestTournament, QUICK_FORMULA } from "../../support/tournaments";

function listTrees(playerCount, formula) {
  return buildBracketsReport(
    createTestGroup(createPlayers(playerCount)),
    drawTestTournament(playerCount, formula)
  ).sections;
}

function listSlotSides({ rounds }) {
  return rounds.flatMap(({ slots }) => slots.map(({ sides }) => sides));
}

/** Maps the `sides` of each slot to the `sides` of the slot that it feeds. */
function listConnectors({ rounds }) {
  return rounds.flatMap(({ slots }, roundIndex) =>
    slots.flatMap(({ sides, connector }, index) =>
      connector && roundIndex + 1 < rounds.length
        ? [[sides, rounds[roundIndex + 1].slots[Math.floor(index / 2)].sides]]
        : []
    )
  );
}

test("a bracket of 64 becomes four quarters, then the quarter-finals to the final", () => {
  const parts = splitTree(listTrees(64, QUICK_FORMULA)[0]);
  assert.deepEqual(
    parts.map(({ rounds }) => rounds.map(({ slots }) => slots.length).join(" ")),
    [...Array(4).fill("8 4 2 1"), "4 2 1"]
  );
  assert.equal(parts[2].title, "Main bracket · part 3 of 5");
  assert.equal(parts[2].rounds[3].slots[0].label, "QF 3");
});

test("the parts of any bracket fit a page, and keep every slot and connector", () => {
  for (const playerCount of [6, 12, 30, 45, 70, 133, 400]) {
    const formula = createFormula({
      qualifiersPerPool: 3,
      repechage: true,
      consolation: true,
      placement: "all"
    });
    for (const tree of listTrees(playerCount, formula)) {
      const message = `${tree.title}, ${playerCount} players`;
      const parts = splitTree(tree);
      assert.ok(
        parts.every(
          ({ rounds }) =>
            rounds.length > 0 && rounds.length <= 4 && rounds.every(({ slots }) => slots.length <= 8)
        ),
        message
      );
      assert.equal(new Set(parts.flatMap(listSlotSides)).size, listSlotSides(tree).length, message);
      const connectors = new Map(parts.flatMap(listConnectors));
      assert.ok(
        listConnectors(tree).every(([source, target]) => connectors.get(source) === target),
        message
      );
    }
  }
});
