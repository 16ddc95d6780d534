import { createInputCache, DomainError, sumBy } from "../../common";
import { buildPlan, hasFinalPhase } from "../plan/buildPlan";
import type { Plan } from "../plan/types";
import type { Match, Tournament } from "../types";
import { createMatch, getMatchStatus } from "./createMatch";
import { resolvePlan, type MatchState, type ResolvedPlan } from "./resolvePlan";

export interface Derivation extends ResolvedPlan {
  /** By node index, so it includes the matches of a final phase that is not generated yet. */
  matches: Match[];
  /** `listMatches` without courts, referees and live scores. */
  generatedMatches: Match[];
}

const cachePlan = createInputCache<Plan>();
const cacheDerivation = createInputCache<Derivation>();

export function findMatchState({ plan, states }: ResolvedPlan, matchId: string): MatchState | undefined {
  const node = plan.nodesById.get(matchId);
  return node && states[node.index];
}

function reuseMatch(tournament: Tournament, state: MatchState, base: Derivation): Match {
  const { node } = state;
  if (
    state === base.states[node.index] &&
    base.matches[node.index].status === getMatchStatus(tournament, state)
  ) {
    return base.matches[node.index];
  }
  // A new plan has new nodes, although most of its matches are unchanged.
  const match = createMatch(tournament, state);
  const baseNode = base.plan.nodesById.get(node.id);
  if (!baseNode) return match;
  const baseMatch = base.matches[baseNode.index];
  let field: keyof Match;
  for (field in match) if (match[field] !== baseMatch[field]) return match;
  return baseMatch;
}

/** Each match that is equal to its counterpart in `base` is that same object. */
export function deriveTournament(tournament: Tournament, base?: Derivation): Derivation {
  const { id, formula, entrants, pools, seedOrder, repechageTargets, results } = tournament;
  const planKey = repechageTargets ?? seedOrder ?? pools;
  const plan = cachePlan([planKey, seedOrder, pools, entrants, formula, id], () => buildPlan(tournament));
  return cacheDerivation([results, plan, tournament.isFinishedEarly], (staleDerivation) => {
    const reusable = base ?? staleDerivation;
    const { states } = resolvePlan(tournament, plan, { baseStates: reusable?.states });
    const matches = states.map((state) =>
      reusable ? reuseMatch(tournament, state, reusable) : createMatch(tournament, state)
    );
    const generatedCount = hasFinalPhase(plan)
      ? matches.length
      : sumBy(plan.poolNodes, (nodes) => nodes.length);
    return { plan, states, matches, generatedMatches: matches.slice(0, generatedCount) };
  });
}

export function getMatchState(tournament: Tournament, matchId: string): MatchState {
  const state = findMatchState(deriveTournament(tournament), matchId);
  if (state) return state;
  throw new DomainError(
    "matchNotFound",
    { matchId },
    `tournament ${tournament.id} has no matchId ${matchId}`
  );
}
