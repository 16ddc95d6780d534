import type { MatchResult } from "../../score";
import { deriveTournament } from "../derive/deriveTournament";
import { chooseRepechageTargets } from "../derive/repechageTargets";
import { resolvePlan, type Pairing, type ResolvedPlan } from "../derive/resolvePlan";
import { listWithdrawnFlags } from "../entrants";
import { createAbsenceOutcome } from "../outcomes";
import { buildPlan } from "../plan/buildPlan";
import type { Tournament } from "../types";

/**
 * The final phase with an outcome for every unplayed match, for the ranking only: a withdrawn player
 * forfeits, a play-in goes to the holder of the slot, and any other match to the better seed.
 */
export function projectResults(tournament: Tournament): ResolvedPlan {
  const { plan } = deriveTournament(tournament);
  const withdrawnFlags = listWithdrawnFlags(tournament);

  function projectOutcome({ node, entrantIndexA, entrantIndexB }: Pairing): MatchResult {
    const isPlayIn = node.phase === "repechage" && node.round === 2;
    const isWinnerA = isPlayIn || plan.seedIndexes[entrantIndexA] < plan.seedIndexes[entrantIndexB];
    const absence = createAbsenceOutcome(withdrawnFlags[entrantIndexA], withdrawnFlags[entrantIndexB]);
    return absence ?? { forfeit: isWinnerA ? "B" : "A" };
  }

  const projection = resolvePlan(tournament, plan, { projectOutcome });
  if (!plan.repechage || tournament.repechageTargets) return projection;
  const targetedTournament = { ...tournament, repechageTargets: chooseRepechageTargets(projection) };
  return resolvePlan(targetedTournament, buildPlan(targetedTournament), { projectOutcome });
}
