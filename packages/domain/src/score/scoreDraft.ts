import { MAX_SCORE } from "../common";
import { getOppositeSide, SIDES, type MatchResult, type Score, type Side } from "./schema";

/** "forfeit" concerns one match; "absent" also withdraws the player. */
export type ForfeitReason = "forfeit" | "absent";

/** The state of the score entry before validation. It can break any rule of a final score. */
export interface ScoreDraft {
  scores: Record<Side, number>;
  /** While a side has a reason, `scores` is not part of the result. */
  forfeitReasons: Partial<Record<Side, ForfeitReason>>;
  /** The side that the keypad edits. */
  activeSide: Side;
  /** True when the next digit extends the active score, false when it replaces it. */
  isTyping: boolean;
}

export interface ScoreEntry {
  result: MatchResult;
  absentSides: Side[];
}

export function createScoreDraft(result?: MatchResult): ScoreDraft {
  const draft: ScoreDraft = { scores: { A: 0, B: 0 }, forfeitReasons: {}, activeSide: "A", isTyping: false };
  if (!result) return draft;
  if (!("forfeit" in result)) return { ...draft, scores: { A: result.scoreA, B: result.scoreB } };
  const sides = result.forfeit === "both" ? SIDES : [result.forfeit];
  return { ...draft, forfeitReasons: Object.fromEntries(sides.map((side) => [side, "forfeit"])) };
}

/** Entering a score cancels every forfeit. */
function setSideScore(draft: ScoreDraft, side: Side, score: number, isTyping = false): ScoreDraft {
  return { ...draft, scores: { ...draft.scores, [side]: score }, forfeitReasons: {}, isTyping };
}

export function stepDraftScore(draft: ScoreDraft, side: Side, delta: 1 | -1): ScoreDraft {
  return setSideScore(draft, side, Math.min(MAX_SCORE, Math.max(0, draft.scores[side] + delta)));
}

/** Gives `score` to `loserSide`, and `pointsToWin` to the other side. */
export function setDraftLosingScore(
  draft: ScoreDraft,
  loserSide: Side,
  score: number,
  pointsToWin: number
): ScoreDraft {
  return setSideScore(setSideScore(draft, getOppositeSide(loserSide), pointsToWin), loserSide, score);
}

export function selectDraftSide(draft: ScoreDraft, activeSide: Side): ScoreDraft {
  return { ...draft, activeSide, isTyping: false };
}

/** A third digit is kept, so that 100 is refused rather than read as 10. A fourth starts a new score. */
export function appendDraftDigit(draft: ScoreDraft, digit: number): ScoreDraft {
  const score = draft.scores[draft.activeSide];
  const prefix = draft.isTyping && score <= MAX_SCORE ? score : 0;
  return setSideScore(draft, draft.activeSide, prefix * 10 + digit, true);
}

export function deleteDraftDigit(draft: ScoreDraft): ScoreDraft {
  return setSideScore(draft, draft.activeSide, Math.floor(draft.scores[draft.activeSide] / 10), true);
}

export function toggleDraftForfeit(draft: ScoreDraft, side: Side, reason: ForfeitReason): ScoreDraft {
  const nextReason = draft.forfeitReasons[side] === reason ? undefined : reason;
  return { ...draft, forfeitReasons: { ...draft.forfeitReasons, [side]: nextReason }, isTyping: false };
}

export function getDraftScore({ scores }: ScoreDraft): Score {
  return { scoreA: scores.A, scoreB: scores.B };
}

export function getDraftEntry(draft: ScoreDraft): ScoreEntry {
  const forfeitSides = SIDES.filter((side) => draft.forfeitReasons[side]);
  if (forfeitSides.length === 0) return { result: getDraftScore(draft), absentSides: [] };
  return {
    result: { forfeit: forfeitSides.length === 1 ? forfeitSides[0] : "both" },
    absentSides: forfeitSides.filter((side) => draft.forfeitReasons[side] === "absent")
  };
}
