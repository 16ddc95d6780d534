import fc from "fast-check";

import { createFormula, QUICK_FORMULA } from "./tournaments";

const fullFormulaArbitrary = fc
  .record({
    poolSize: fc.integer({ min: 3, max: 6 }),
    qualifiersPerPool: fc.integer({ min: 1, max: 3 }),
    repechage: fc.boolean(),
    consolation: fc.boolean(),
    placement: fc.constantFrom("none", "third", "all")
  })
  .map(createFormula);

export const formulaArbitrary = fc.oneof(fc.constant(QUICK_FORMULA), {
  arbitrary: fullFormulaArbitrary,
  weight: 5
});
