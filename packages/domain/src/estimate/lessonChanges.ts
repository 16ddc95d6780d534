import { listIntegers, MAX_COURT_COUNT } from "../common";
import { getPoolSizes } from "../draw/poolSizes";
import { MIN_POOL_SIZE, type FullFormula } from "../draw/schema";
import type { Scoring } from "../score";
import type { LessonPlan } from "./lessonPlan";

const MAX_ADDED_COURT_COUNT = 2;

type FormulaChange =
  | { kind: "placement"; placement: "third" | "none" }
  | { kind: "noRepechage" | "noConsolation" }
  | { kind: "qualifiersPerPool"; qualifiersPerPool: number }
  | { kind: "poolSize"; poolSize: number };

/** A change that reduces the number of rotations. */
export type StructureChange =
  FormulaChange | { kind: "noCourtPerPool" } | { kind: "courtCount"; courtCount: number };

export type LessonChange = StructureChange | { kind: "shorterMatch"; scoring: Scoring };

/** A side that is already at or below the changed value keeps its own. */
function reduceFormula(formula: FullFormula, change: FormulaChange): FullFormula {
  switch (change.kind) {
    case "placement":
      return formula.placement === "none" ? formula : { ...formula, placement: change.placement };
    case "noRepechage":
      return { ...formula, repechage: false };
    case "noConsolation":
      return { ...formula, consolation: false };
    case "qualifiersPerPool":
      return { ...formula, qualifiersPerPool: Math.min(formula.qualifiersPerPool, change.qualifiersPerPool) };
    case "poolSize":
      return { ...formula, poolSize: Math.min(formula.poolSize, change.poolSize) };
  }
}

export function applyStructureChange(plan: LessonPlan, change: StructureChange): LessonPlan {
  if (change.kind === "noCourtPerPool") return { ...plan, isCourtPerPool: false };
  if (change.kind === "courtCount") return { ...plan, courtCount: change.courtCount };
  const sides = plan.sides.map((side) =>
    side.formula.kind === "full" ? { ...side, formula: reduceFormula(side.formula, change) } : side
  );
  return { ...plan, sides };
}

/** The changes that apply to `plan`, least disruptive first. */
export function listStructureChanges({ sides, courtCount, isCourtPerPool }: LessonPlan): StructureChange[] {
  const formulas = sides.flatMap(({ formula }) => (formula.kind === "full" ? formula : []));
  const listLowerValues = (field: "poolSize" | "qualifiersPerPool", min: number): number[] =>
    listIntegers(min, Math.max(0, ...formulas.map((formula) => formula[field])) - 1).reverse();
  const changes: StructureChange[] = [];
  if (isCourtPerPool) changes.push({ kind: "noCourtPerPool" });
  if (formulas.some(({ placement }) => placement === "all"))
    changes.push({ kind: "placement", placement: "third" });
  if (formulas.some(({ repechage }) => repechage)) changes.push({ kind: "noRepechage" });
  for (const poolSize of listLowerValues("poolSize", MIN_POOL_SIZE)) {
    // 12 players at a poolSize of 5 form pools of 4, so the suggestion must say 4.
    const isActualSize = sides.some(({ playerCount }) =>
      getPoolSizes(playerCount, poolSize).includes(poolSize)
    );
    if (isActualSize) changes.push({ kind: "poolSize", poolSize });
  }
  if (formulas.some(({ consolation }) => consolation)) changes.push({ kind: "noConsolation" });
  for (const qualifiersPerPool of listLowerValues("qualifiersPerPool", 1)) {
    changes.push({ kind: "qualifiersPerPool", qualifiersPerPool });
  }
  if (formulas.some(({ placement }) => placement !== "none"))
    changes.push({ kind: "placement", placement: "none" });
  const maxCourtCount = Math.min(MAX_COURT_COUNT, courtCount + MAX_ADDED_COURT_COUNT);
  for (let count = courtCount + 1; count <= maxCourtCount; count++) {
    changes.push({ kind: "courtCount", courtCount: count });
  }
  return changes;
}
