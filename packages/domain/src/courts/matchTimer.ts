import type { Group } from "../group/schema";
import { getTournament, listSides, putTournament } from "../group/tournaments";
import type { Tournament } from "../tournament/types";
import type { MatchTimer } from "./schema";

export const MS_PER_MINUTE = 60_000;

/** "start" also resumes a paused timer, and restarts an expired one. */
export type TimerAction = "start" | "pause" | "reset";

export interface TimerState {
  status: "idle" | "running" | "paused" | "expired";
  elapsedMs: number;
  remainingMs: number;
}

/** 0 in points mode. */
function getTimeLimitMs({ scoring }: Tournament): number {
  return "timeLimitMin" in scoring ? scoring.timeLimitMin * MS_PER_MINUTE : 0;
}

/** The running sides in time mode, one per timer: sides with the same limit share theirs. */
export function listTimedSides(sides: readonly Tournament[]): Tournament[] {
  const timedSides = sides.filter((side) => side.status !== "done" && getTimeLimitMs(side) > 0);
  const limits = timedSides.map(getTimeLimitMs);
  return timedSides.filter((_, index) => limits.indexOf(limits[index]) === index);
}

export function getTimerState(tournament: Tournament, nowMs: number): TimerState {
  const { timer } = tournament;
  const limitMs = getTimeLimitMs(tournament);
  if (!timer) return { status: "idle", elapsedMs: 0, remainingMs: limitMs };
  // The clock can be set back to before `startedAtMs`.
  const runningMs = Math.max(0, nowMs - (timer.startedAtMs ?? nowMs));
  const elapsedMs = Math.min(limitMs, timer.elapsedMs + runningMs);
  const activeStatus = timer.startedAtMs === undefined ? "paused" : "running";
  return {
    status: elapsedMs < limitMs ? activeStatus : "expired",
    elapsedMs,
    remainingMs: limitMs - elapsedMs
  };
}

/** The epoch time at which a started timer expires, or expired. Undefined when it is idle or paused. */
export function getTimerDeadlineMs(tournament: Tournament): number | undefined {
  const { timer } = tournament;
  if (timer?.startedAtMs === undefined) return undefined;
  return timer.startedAtMs + getTimeLimitMs(tournament) - timer.elapsedMs;
}

function reduceTimer(
  { status, elapsedMs }: TimerState,
  action: TimerAction,
  nowMs: number
): MatchTimer | undefined {
  if (action === "start") return { elapsedMs: status === "expired" ? 0 : elapsedMs, startedAtMs: nowMs };
  return action === "pause" && status !== "idle" ? { elapsedMs } : undefined;
}

/** Applies `action` to the timer of `tournamentId`, and of a linked side with the same limit. */
export function applyTimerAction(
  group: Group,
  tournamentId: string,
  action: TimerAction,
  nowMs: number
): Group {
  const tournament = getTournament(group, tournamentId);
  const limitMs = getTimeLimitMs(tournament);
  const timer = reduceTimer(getTimerState(tournament, nowMs), action, nowMs);
  return listSides(group, tournamentId)
    .filter((side) => limitMs > 0 && getTimeLimitMs(side) === limitMs)
    .map((side) => ({ ...side, timer }))
    .reduce(putTournament, group);
}
