import { getEntrantIndex } from "../entrants";
import { getPoolName } from "../pools";
import type { Tournament } from "../types";
import { addFinalPhase, listUndecidedSeeds } from "./finalPhase";
import { createEmptyPlan } from "./nodes";
import { addRoundRobin } from "./roundRobin";
import type { Plan, Source } from "./types";

/** Without a `seedOrder`, the final phase of a full tournament is planned with undecided seeds. */
export function buildPlan(tournament: Tournament): Plan {
  const { formula, entrants, pools, seedOrder, repechageTargets } = tournament;
  const plan = createEmptyPlan();
  const poolIndexes: (number | undefined)[] = entrants.map(() => undefined);

  for (const pool of pools) {
    const members = pool.playerIds.map((playerId): Source => {
      const entrantIndex = getEntrantIndex(tournament, playerId);
      poolIndexes[entrantIndex] = pool.index;
      return { kind: "entrant", entrantIndex };
    });
    addRoundRobin(plan, pool, getPoolName(tournament, pool.index), members);
  }

  // A quick bracket has no pools, and is seeded by the draw order.
  const seeds =
    pools.length > 0 ? seedOrder?.seeds : entrants.map((_, entrantIndex) => ({ entrantIndex, poolRank: 1 }));
  if (seeds) {
    const planSeeds = seeds.map(({ entrantIndex, poolRank }, seedIndex) => {
      plan.seedIndexes[entrantIndex] = seedIndex;
      return {
        source: { kind: "entrant", entrantIndex } as const,
        poolRank,
        poolIndex: poolIndexes[entrantIndex]
      };
    });
    addFinalPhase(plan, formula, planSeeds, repechageTargets);
  } else if (formula.kind === "full") {
    addFinalPhase(plan, formula, listUndecidedSeeds(pools.map(({ playerIds }) => playerIds.length)));
  }
  return plan;
}

export function hasFinalPhase(plan: Plan): boolean {
  return plan.seedIndexes.length > 0;
}
