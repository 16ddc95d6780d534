import { formatOrdinal, memoizeByIdentity } from "../../common";
import { deriveTournament } from "../derive/deriveTournament";
import { resolveSource, type MatchState, type ResolvedPlan } from "../derive/resolvePlan";
import { hasFinalPhase } from "../plan/buildPlan";
import type { Tier } from "../plan/types";
import { getPoolLetter } from "../pools";
import type { FinalRanking, RankingEntry, Seed, Tournament } from "../types";
import { projectResults } from "./projectResults";
import { getMeanPoolPoints } from "./rankPool";
import { rankSeeds } from "./rankSeeds";

export interface RankingRow extends RankingEntry {
  /** True when another player has, or will have, the same position. */
  isShared: boolean;
  /** How the position was reached: "won the 5th-place match", "3rd in pool B". */
  reason: string;
}

function describePoolRank(
  { formula, entrants, pools }: Tournament,
  { entrantIndex, poolRank }: Seed
): string {
  const poolIndex = pools.findIndex(({ playerIds }) => playerIds.includes(entrants[entrantIndex].playerId));
  const poolName = formula.kind === "quick" ? "the round robin" : `pool ${getPoolLetter(poolIndex)}`;
  return `${formatOrdinal(poolRank)} in ${poolName}`;
}

function describeLastMatch({ node, storedResult }: MatchState, isWinner: boolean): string {
  const { description } = node.names;
  if (!storedResult) return `placed without playing ${description}`;
  const forfeit = "forfeit" in storedResult.outcome ? storedResult.outcome.forfeit : undefined;
  if (forfeit === "both") return `double forfeit in ${description}`;
  if (isWinner && node.phase === "repechage") return `won ${description}, by too little for a play-in`;
  return `${isWinner ? "won" : "lost"} ${description}${forfeit ? " by forfeit" : ""}`;
}

function listTierRows(tournament: Tournament, { plan, states }: ResolvedPlan, tier: Tier): RankingRow[] {
  const seeds = tournament.seedOrder?.seeds ?? [];
  return tier.sources
    .flatMap((source) => {
      const entrantIndex = resolveSource(states, source);
      return entrantIndex === undefined
        ? []
        : { source, entrantIndex, seedIndex: plan.seedIndexes[entrantIndex] };
    })
    .sort((first, second) => first.seedIndex - second.seedIndex)
    .map(({ source, entrantIndex, seedIndex }) => ({
      playerId: tournament.entrants[entrantIndex].playerId,
      position: tier.position,
      isShared: tier.sources.length > 1,
      reason:
        "node" in source
          ? describeLastMatch(states[source.node.index], source.kind === "winner")
          : describePoolRank(tournament, seeds[seedIndex])
    }));
}

/** No final phase was generated, so a withdrawn player is not demoted: their results alone rank them. */
function listPoolPhaseRows(tournament: Tournament): RankingRow[] {
  return rankSeeds(tournament, deriveTournament(tournament), [], getMeanPoolPoints).map((seed, index) => ({
    playerId: tournament.entrants[seed.entrantIndex].playerId,
    position: index + 1,
    isShared: false,
    reason: describePoolRank(tournament, seed) + (tournament.isFinishedEarly ? ", on points per match" : "")
  }));
}

/** The positions that are decided so far, best first. A finished tournament has one row per entrant. */
export const listRankingRows = memoizeByIdentity((tournament: Tournament): RankingRow[] => {
  const derivation = deriveTournament(tournament);
  const isDone = tournament.status === "done";
  if (!hasFinalPhase(derivation.plan)) return isDone ? listPoolPhaseRows(tournament) : [];
  const resolvedPlan = tournament.isFinishedEarly ? projectResults(tournament) : derivation;
  // A double forfeit can still move the repechage losers up until the targets are known.
  const hasTargets = isDone || tournament.repechageTargets !== undefined;
  const undecidedCount = hasTargets ? 0 : countRepechagePlayers(derivation);
  return resolvedPlan.plan.tiers
    .filter(({ position }) => position > undecidedCount)
    .flatMap((tier) => listTierRows(tournament, resolvedPlan, tier));
});

/** The number of qualifiers when the plan has a repechage, otherwise 0. */
function countRepechagePlayers({ plan: { repechage } }: ResolvedPlan): number {
  return repechage
    ? repechage.holders.length + repechage.nodes.filter(({ phase }) => phase === "main").length
    : 0;
}

export function listRankingEntries(tournament: Tournament): RankingEntry[] {
  return listRankingRows(tournament).map(({ playerId, position }) => ({ playerId, position }));
}

/** The stored ranking of a finished tournament, or the positions decided so far in a running one. */
export function getFinalRanking(tournament: Tournament): FinalRanking {
  return { tournamentId: tournament.id, entries: tournament.finalRanking ?? listRankingEntries(tournament) };
}
