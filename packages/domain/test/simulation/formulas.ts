import { createFormula } from "../support/tournaments";

const OPTION_VALUES = {
  poolSize: [3, 4, 5, 6],
  qualifiersPerPool: [1, 2, 3],
  repechage: [false, true],
  consolation: [false, true],
  placement: ["none", "third", "all"]
};

/** The 144 combinations of the options that shape a full tournament. */
export const FULL_FORMULAS = Object.entries(OPTION_VALUES).reduce(
  (formulas, [option, values]) =>
    formulas.flatMap((formula) => values.map((value) => ({ ...formula, [option]: value }))),
  [createFormula()]
);
