import * as v from "valibot";

import { createIntegerSchema } from "../common";

export const MIN_POOL_SIZE = 3;
export const MAX_POOL_SIZE = 6;
export const MAX_QUALIFIERS_PER_POOL = 3;
export const SPLIT_CRITERIA = ["level", "gender"] as const;

export const fullFormulaSchema = v.object({
  kind: v.literal("full"),
  poolSize: createIntegerSchema(MIN_POOL_SIZE, MAX_POOL_SIZE),
  seeding: v.picklist(["snake", "level", "random"]),
  mixedBalancing: v.boolean(),
  qualifiersPerPool: createIntegerSchema(1, MAX_QUALIFIERS_PER_POOL),
  repechage: v.boolean(),
  consolation: v.boolean(),
  placement: v.picklist(["none", "third", "all"])
});

export const formulaSchema = v.variant("kind", [v.object({ kind: v.literal("quick") }), fullFormulaSchema]);

export type FullFormula = v.InferOutput<typeof fullFormulaSchema>;
export type Formula = v.InferOutput<typeof formulaSchema>;
export type SplitCriterion = (typeof SPLIT_CRITERIA)[number];

export const SIDE_INDEXES = [0, 1] as const;
export type SideIndex = (typeof SIDE_INDEXES)[number];
