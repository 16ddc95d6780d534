import { createFormula } from "../support/tournaments";

export function createSide(playerCount, formula = createFormula(), overrides = {}) {
  return { playerCount, formula, scoring: { pointsToWin: 11 }, ...overrides };
}
