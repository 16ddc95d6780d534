import { sumBy } from "../common";
import { summarizeFormula } from "../tournament/views/summarizeFormula";
import { estimateLesson, getAvailableMin } from "./estimateLesson";
import {
  applyStructureChange,
  listStructureChanges,
  type LessonChange,
  type StructureChange
} from "./lessonChanges";
import type { LessonPlan } from "./lessonPlan";
import { getMatchDurationMin, getPlayDurationMin } from "./matchDuration";
import { listShorterPlans } from "./shortenMatches";

const MAX_SUGGESTION_COUNT = 3;

export interface LessonSuggestion {
  changes: LessonChange[];
  /** The plan with `changes` applied. */
  plan: LessonPlan;
  durationMin: number;
}

/** `changes` alone when they make `plan` fit; otherwise, if `canShorten`, with the longest match that fits. */
function createSuggestion(
  plan: LessonPlan,
  changes: readonly StructureChange[],
  canShorten: boolean
): LessonSuggestion | undefined {
  const changedPlan = changes.reduce(applyStructureChange, plan);
  const matchCount = sumBy(
    changedPlan.sides,
    ({ playerCount, formula }) => summarizeFormula(playerCount, formula).totalMatchCount
  );
  // A plan that is too long even with every court always busy needs no simulation.
  const minRotationCount = Math.ceil(matchCount / changedPlan.courtCount);
  const availableMin = getAvailableMin(plan) ?? Infinity;
  for (const candidate of [changedPlan, ...(canShorten ? listShorterPlans(changedPlan) : [])]) {
    const { sides, changeoverMin } = candidate;
    if (sides.every((side) => getPlayDurationMin(minRotationCount, side, changeoverMin) > availableMin))
      continue;
    const { durationMin = Infinity } = estimateLesson(candidate);
    if (durationMin > availableMin) continue;
    const scoringChanges = new Map<string, LessonChange>(
      sides
        .filter(({ scoring }, index) => scoring !== plan.sides[index].scoring)
        .map(({ scoring }) => [JSON.stringify(scoring), { kind: "shorterMatch", scoring }])
    );
    return { changes: [...changes, ...scoringChanges.values()], plan: candidate, durationMin };
  }
  return undefined;
}

/** Applies every change, then takes back each one that is not needed, most disruptive first. */
function combineChanges(plan: LessonPlan, changes: readonly StructureChange[]): LessonSuggestion | undefined {
  let neededChanges = changes.filter(({ kind }) => kind !== "courtCount");
  let suggestion = createSuggestion(plan, neededChanges, true);
  for (const change of suggestion ? [...neededChanges].reverse() : []) {
    const otherChanges = neededChanges.filter((other) => other !== change);
    const smallerSuggestion = createSuggestion(plan, otherChanges, true);
    if (smallerSuggestion) [neededChanges, suggestion] = [otherChanges, smallerSuggestion];
  }
  return suggestion;
}

function sumMatchDurations(suggestion: LessonSuggestion | undefined): number {
  return sumBy(suggestion?.plan.sides ?? [], getMatchDurationMin);
}

/**
 * Up to three ways to make `plan` fit its lesson: a shorter match, then single changes of different kinds,
 * then a change that allows a longer match than shortening alone does. When none is enough, one combination.
 * Empty when `plan` fits, or when nothing makes it fit.
 */
export function suggestLessonChanges(plan: LessonPlan): LessonSuggestion[] {
  if (estimateLesson(plan).fitsLesson !== false) return [];
  const changes = listStructureChanges(plan);
  const shorterMatch = createSuggestion(plan, [], true);
  const suggestions = shorterMatch ? [shorterMatch] : [];
  for (const canShorten of [false, true]) {
    for (const change of changes) {
      if (suggestions.length === MAX_SUGGESTION_COUNT) return suggestions;
      if (suggestions.some((suggestion) => suggestion.changes[0].kind === change.kind)) continue;
      const suggestion = createSuggestion(plan, [change], canShorten);
      if (suggestion && sumMatchDurations(suggestion) > sumMatchDurations(shorterMatch))
        suggestions.push(suggestion);
    }
  }
  if (suggestions.length > 0) return suggestions;
  const combination = combineChanges(plan, changes);
  return combination ? [combination] : [];
}
