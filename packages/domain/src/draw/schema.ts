import { z } from "zod";

export const MIN_POOL_SIZE = 3;
export const MAX_POOL_SIZE = 6;
export const MAX_QUALIFIERS_PER_POOL = 3;
export const SPLIT_CRITERIA = ["level", "gender"] as const;

export const fullFormulaSchema = z.object({
  kind: z.literal("full"),
  poolSize: z.int().min(MIN_POOL_SIZE).max(MAX_POOL_SIZE),
  seeding: z.enum(["snake", "level", "random"]),
  mixedBalancing: z.boolean(),
  qualifiersPerPool: z.int().min(1).max(MAX_QUALIFIERS_PER_POOL),
  repechage: z.boolean(),
  consolation: z.boolean(),
  placement: z.enum(["none", "third", "all"])
});

export const formulaSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("quick") }),
  fullFormulaSchema
]);

export type FullFormula = z.infer<typeof fullFormulaSchema>;
export type Formula = z.infer<typeof formulaSchema>;
export type SplitCriterion = (typeof SPLIT_CRITERIA)[number];

export const SIDE_INDEXES = [0, 1] as const;
export type SideIndex = (typeof SIDE_INDEXES)[number];
