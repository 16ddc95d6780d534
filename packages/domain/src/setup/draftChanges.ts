import { isJsonEqual } from "../common";
import type { LessonPlan } from "../estimate";
import type { Scoring } from "../score/schema";
import type { Attendance } from "./attendanceDraft";
import type { SetupDraft, SideDraft } from "./setupDraft";

export function updateSides(
  draft: SetupDraft,
  sideIndexes: readonly number[],
  getChanges: (side: SideDraft) => Partial<SideDraft>
): SetupDraft {
  const sides = draft.sides.map((side, index) =>
    sideIndexes.includes(index) ? { ...side, ...getChanges(side) } : side
  );
  return { ...draft, sides };
}

/** Marking a player "referee only" turns referees on. */
export function changeDraftAttendance(draft: SetupDraft, attendance: Attendance): SetupDraft {
  const hasNewReferee = attendance.refereeOnlyIds.length > draft.attendance.refereeOnlyIds.length;
  return { ...draft, attendance, hasReferees: draft.hasReferees || hasNewReferee };
}

/** Clears the moves of the previous split. A new second side starts with the settings of the first. */
export function changeSplitCriterion(
  draft: SetupDraft,
  splitCriterion: SetupDraft["splitCriterion"]
): SetupDraft {
  if (splitCriterion === draft.splitCriterion) return draft;
  const { formula, scoring, matchDurationMin } = draft.sides[0];
  const nextDraft = { ...draft, splitCriterion, sideOverrides: {} };
  if (draft.splitCriterion !== "none") return nextDraft;
  return updateSides(nextDraft, [1], () => ({ formula, scoring, matchDurationMin }));
}

/** Takes over the settings of a plan from `suggestLessonChanges`. */
export function applyLessonPlan(draft: SetupDraft, plan: LessonPlan): SetupDraft {
  const sides = draft.sides.map((side, sideIndex) => {
    const { formula, scoring, matchDurationMin } = plan.sides.at(sideIndex) ?? side;
    return { ...side, formula: formula.kind === "full" ? formula : side.formula, scoring, matchDurationMin };
  });
  return { ...draft, sides, courtCount: plan.courtCount, isCourtPerPool: plan.isCourtPerPool ?? false };
}

/** An edited match length describes one scoring, so another scoring clears it. */
export function changeScoring(
  draft: SetupDraft,
  sideIndexes: readonly number[],
  scoring: Scoring
): SetupDraft {
  return updateSides(draft, sideIndexes, (side) =>
    isJsonEqual(side.scoring, scoring) ? {} : { scoring, matchDurationMin: undefined }
  );
}

export function hasEqualSettings(sides: readonly SideDraft[], keys: readonly (keyof SideDraft)[]): boolean {
  return new Set(sides.map((side) => JSON.stringify(keys.map((key) => side[key])))).size === 1;
}
