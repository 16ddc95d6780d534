import type { Source } from "../plan/types";
import type { Match, MatchStatus, Tournament } from "../types";
import type { MatchState } from "./resolvePlan";

/** The text of a side whose player is not known yet. */
export function formatPlaceholder(source: Source): string | undefined {
  if (source.kind === "entrant") return undefined;
  if (source.kind === "undecided") return source.placeholder;
  return `${source.kind === "winner" ? "Winner" : "Loser"} of ${source.node.names.shortLabel}`;
}

function getPlayerId({ entrants }: Tournament, entrantIndex: number | undefined): string | undefined {
  return entrantIndex === undefined ? undefined : entrants[entrantIndex].playerId;
}

export function getMatchStatus({ isFinishedEarly }: Tournament, { status }: MatchState): MatchStatus {
  return isFinishedEarly && status === "ready" ? "pending" : status;
}

/** The match of `state`, without its court, referee and live score. */
export function createMatch(tournament: Tournament, state: MatchState): Match {
  const { node, entrantIndexA, entrantIndexB, result } = state;
  const outcome = result?.outcome;
  const score = outcome && "scoreA" in outcome ? outcome : undefined;
  return {
    id: node.id,
    tournamentId: tournament.id,
    phase: node.phase,
    poolId: node.poolId,
    bracketId: node.bracketId,
    round: node.round,
    slot: node.slot,
    label: node.names.label,
    shortLabel: node.names.shortLabel,
    playerAId: getPlayerId(tournament, entrantIndexA),
    playerBId: getPlayerId(tournament, entrantIndexB),
    placeholderA: entrantIndexA === undefined ? formatPlaceholder(node.sourceA) : undefined,
    placeholderB: entrantIndexB === undefined ? formatPlaceholder(node.sourceB) : undefined,
    scoreA: score?.scoreA,
    scoreB: score?.scoreB,
    forfeit: outcome && "forfeit" in outcome ? outcome.forfeit : null,
    isAbsence: result?.isAbsence ?? false,
    winnerId: getPlayerId(tournament, state.winnerIndex),
    status: getMatchStatus(tournament, state),
    nextMatchId: node.exits.winner?.matchId,
    nextSlot: node.exits.winner?.side,
    loserNextMatchId: node.exits.loser?.matchId,
    winnerDestination: node.exits.winner?.text,
    loserDestination: node.exits.loser?.text
  };
}
