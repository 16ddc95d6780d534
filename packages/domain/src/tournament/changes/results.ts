import * as v from "valibot";

import { DomainError, throwIfError } from "../../common";
import { findScoreError, getEntryScoring } from "../../score/findScoreError";
import type { MatchResult, Score } from "../../score/schema";
import { deriveTournament, getMatchState } from "../derive/deriveTournament";
import { listTargetPairs, type TargetPair } from "../derive/repechageTargets";
import { createResult, type MatchState } from "../derive/resolvePlan";
import { getWinnerSide, isPlayed } from "../outcomes";
import type { StoredResult, Tournament, TournamentChange } from "../types";
import { createNotReadyError, findAbsenceError, findFinishedError } from "./guards";
import { parseInput } from "./parseInput";
import { settleChange } from "./settleChange";

export interface CorrectionOptions {
  /** "Keep the bracket": the seed order stays fixed through this pool correction and every later one. */
  keepsBracket?: boolean;
}

/** `forfeit` is null beside the scores of a `Match`. `findScoreError` checks the scores. */
const outcomeSchema = v.object({ forfeit: v.nullish(v.picklist(["A", "B", "both"])) });

function createPlayedResult(tournament: Tournament, state: MatchState, outcome: MatchResult): StoredResult {
  throwIfError(state.result ? findAbsenceError(tournament, state) : findFinishedError(tournament));
  if (state.status === "pending") throw createNotReadyError(state);
  const { forfeit } = parseInput(outcomeSchema, outcome, "outcome");
  if (forfeit) return createResult(state, { forfeit });
  const { scoreA, scoreB } = outcome as Score;
  throwIfError(
    findScoreError({ scoreA, scoreB }, getEntryScoring(tournament.scoring, state.result?.outcome))
  );
  return createResult(state, { scoreA, scoreB });
}

/** Once a play-in or a later main match is played, a correction that keeps its winner keeps the targets. */
function listKeptTargetPairs(tournament: Tournament, state: MatchState, result?: StoredResult): TargetPair[] {
  if (!state.result || !result || getWinnerSide(state.result.outcome) !== getWinnerSide(result.outcome))
    return [];
  const derivation = deriveTournament(tournament);
  const isFrozen = derivation.states.some(
    ({ node: { phase, round }, result }) =>
      (phase === "main" || phase === "repechage") && round > 1 && isPlayed(result)
  );
  return isFrozen ? listTargetPairs(derivation, tournament.repechageTargets) : [];
}

/** Replaces the result of `state` in its order of entry, or removes it when `result` is undefined. */
function correctResult(
  tournament: Tournament,
  state: MatchState,
  result: StoredResult | undefined,
  { keepsBracket }: CorrectionOptions
): TournamentChange {
  const results = tournament.results.flatMap((other) =>
    other === state.storedResult ? (result ?? []) : other
  );
  const draft = { ...tournament, results };
  if (keepsBracket && state.node.phase === "pool") draft.seedOrder &&= { ...draft.seedOrder, isLocked: true };
  return settleChange(tournament, draft, listKeptTargetPairs(tournament, state, result));
}

/** Enters the result of a ready match, or corrects that of a done one. Throws on an invalid `outcome`. */
export function recordResult(
  tournament: Tournament,
  matchId: string,
  outcome: MatchResult,
  options: CorrectionOptions = {}
): TournamentChange {
  const state = getMatchState(tournament, matchId);
  const result = createPlayedResult(tournament, state, outcome);
  if (state.result) return correctResult(tournament, state, result, options);
  return settleChange(tournament, { ...tournament, results: [...tournament.results, result] });
}

/** Enters the results of several ready matches with one derivation. */
export function recordResults(
  tournament: Tournament,
  outcomesByMatchId: ReadonlyMap<string, MatchResult>
): TournamentChange {
  const results = [...tournament.results];
  for (const [matchId, outcome] of outcomesByMatchId) {
    const state = getMatchState(tournament, matchId);
    if (state.result) throw createNotReadyError(state);
    results.push(createPlayedResult(tournament, state, outcome));
  }
  return settleChange(tournament, { ...tournament, results });
}

export function clearResult(
  tournament: Tournament,
  matchId: string,
  options: CorrectionOptions = {}
): TournamentChange {
  const state = getMatchState(tournament, matchId);
  if (!state.result) throw new DomainError("matchNotPlayed", { matchId }, `matchId ${matchId} has no result`);
  throwIfError(findAbsenceError(tournament, state));
  return correctResult(tournament, state, undefined, options);
}
