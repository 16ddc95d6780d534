import { test } from "node:test";

import { QUICK_FORMULA } from "../support/tournaments";
import { FULL_FORMULAS } from "./formulas";
import { simulateReplay, simulateTournament } from "./simulateTournament";

const PLAYER_COUNTS = Array.from({ length: 62 }, (_, index) => index + 3);

/** `npm run simulate` plays every size. Otherwise each formula gets two, which cover 3 to 32 between them. */
function listPlayerCounts(formula, formulaIndex) {
  if (process.env.SIMULATION === "full") return PLAYER_COUNTS;
  if (formula.kind === "quick") return [2, 3, 7, 8, 9, 13, 16, 17];
  return [3 + (formulaIndex % 7), 10 + (formulaIndex % 23)];
}

[...FULL_FORMULAS, QUICK_FORMULA].forEach((formula, formulaIndex) => {
  test(`simulates the formula ${Object.values(formula).join(" ")}`, () => {
    for (const playerCount of listPlayerCounts(formula, formulaIndex)) {
      const randomSeed = 100 * formulaIndex + playerCount;
      try {
        simulateTournament(playerCount, formula, randomSeed);
        simulateReplay(playerCount, formula, randomSeed);
      } catch (cause) {
        throw new Error(`playerCount ${playerCount}, randomSeed ${randomSeed}: ${cause.stack}`);
      }
    }
  });
});
