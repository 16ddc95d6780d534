import assert from "node:assert/strict";
import { test } from "node:test";

import { listFinalPhaseRoutes } from "../../src";
import { createTestGroup } from "../support/players";
import { createDraft } from "./setupFixtures";

const FORMULA = { ...createDraft(createTestGroup([])).sides[0].formula, placement: "none" };

/** Each expected value lists qualifiers, round-1 losers and non-qualifiers, in that order. */
const CASES = [
  [12, {}, "6 main, 2 ranking, 6 ranking"],
  [12, { placement: "third" }, "6 main, 2 ranking, 6 ranking"],
  [12, { placement: "all" }, "6 main, 2 placement, 6 placement"],
  [12, { consolation: true }, "6 main, 2 consolation, 6 consolation"],
  [12, { consolation: true, repechage: true }, "6 main, 2 repechage, 6 consolation"],
  [8, { consolation: true, placement: "third" }, "4 main, 2 placement, 4 consolation"],
  [9, { poolSize: 3, qualifiersPerPool: 3, placement: "all" }, "9 main, 1 ranking"],
  [5, { placement: "all", repechage: true }, "2 main, 3 ranking"],
  [4, { qualifiersPerPool: 1 }, "1 ranking, 3 ranking"]
];

for (const [playerCount, changes, expected] of CASES) {
  test(`routes of ${playerCount} players with ${JSON.stringify(changes)}`, () => {
    const routes = listFinalPhaseRoutes(playerCount, { ...FORMULA, ...changes });
    assert.equal(routes.map((route) => `${route.playerCount} ${route.destination}`).join(", "), expected);
  });
}
