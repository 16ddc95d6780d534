import {
  recordResult,
  withdrawPlayers,
  type CorrectionOptions,
  type Match,
  type Tournament,
  type TournamentChange
} from "../tournament";
import type { MatchResult, Side } from "./schema";
import type { ScoreEntry } from "./scoreDraft";

/** Undefined while that side is undecided. */
export function getSidePlayerId(match: Match, side: Side): string | undefined {
  return side === "A" ? match.playerAId : match.playerBId;
}

/** Undefined until `match` is done. */
export function getMatchResult({ forfeit, scoreA, scoreB }: Match): MatchResult | undefined {
  if (forfeit) return { forfeit };
  return scoreA === undefined || scoreB === undefined ? undefined : { scoreA, scoreB };
}

/** The players who are still withdrawn and whose absence decided `match`. They lock its result. */
export function listAbsentPlayerIds({ withdrawnPlayerIds }: Tournament, match: Match): string[] {
  const { isAbsence, forfeit, playerAId, playerBId } = match;
  if (!isAbsence) return [];
  return withdrawnPlayerIds.filter(
    (playerId) => (playerId === playerAId && forfeit !== "B") || (playerId === playerBId && forfeit !== "A")
  );
}

/** Records the result of `entry` and withdraws its absent players, as one change. */
export function applyScoreEntry(
  tournament: Tournament,
  match: Match,
  { result, absentSides }: ScoreEntry,
  options?: CorrectionOptions
): TournamentChange {
  if (absentSides.length === 0) return recordResult(tournament, match.id, result, options);
  const withdrawal = withdrawPlayers(
    tournament,
    absentSides.flatMap((side) => getSidePlayerId(match, side) ?? [])
  );
  const hasPlainForfeit = absentSides.length === 1 && "forfeit" in result && result.forfeit === "both";
  if (!hasPlainForfeit) return withdrawal;
  // The withdrawal alone would give the match to the opponent. It must still precede the result, which can
  // generate the final phase, where a withdrawn player ranks last in their pool.
  const { withdrawnPlayerIds } = withdrawal.tournament;
  return recordResult({ ...tournament, withdrawnPlayerIds }, match.id, result);
}
