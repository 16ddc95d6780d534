import { z } from "zod";

export const fullFormulaSchema = z.object({
  kind: z.literal("full"),
  poolSize: z.int().min(3).max(6),
  seeding: z.enum(["snake", "level", "random"]),
  mixedBalancing: z.boolean(),
  qualifiersPerPool: z.int().min(1).max(3),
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
export type SplitCriterion = "level" | "gender";
