import { findCycle } from "../cycle/cycles";
import { getCycleStatus } from "../cycle/period";
import type { Cycle } from "../cycle/schema";
import { listCycleSessions } from "../cycle/sessions";
import type { Group } from "../group/schema";
import { findTournament, listTournaments } from "../group/tournaments";
import type { Challenge } from "../ladder/schema";
import type { Tournament } from "../tournament/types";

/** One tournament, one cycle, or all time when neither id names a record of the group. */
export interface StatsScope {
  cycleId?: string;
  tournamentId?: string;
}

interface ResolvedScope {
  /** "All time", or the name of the cycle or tournament. */
  name: string;
  cycle?: Cycle;
  tournament?: Tournament;
  tournaments: Tournament[];
  challenges: Challenge[];
}

/** A cycle covers its own tournaments and the challenges played while it was current. */
export function resolveScope(group: Group, { cycleId, tournamentId }: StatsScope = {}): ResolvedScope {
  const tournament = findTournament(group, tournamentId);
  if (tournament) return { name: tournament.name, tournament, tournaments: [tournament], challenges: [] };
  const cycle = findCycle(group, cycleId);
  if (!cycle) return { name: "All time", tournaments: listTournaments(group), challenges: group.challenges };
  return {
    name: cycle.name,
    cycle,
    tournaments: listCycleSessions(group, cycle).flatMap(({ tournaments }) => tournaments),
    challenges: group.challenges.filter(({ date }) => getCycleStatus(group, cycle, date) === "current")
  };
}
