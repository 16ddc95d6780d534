import * as v from "valibot";

import { DomainError } from "../common";
import type { Group } from "../group/schema";
import type { Tournament } from "../tournament/types";
import { getTournamentProgress } from "../tournament/views/progress";
import { courtPlanSchema } from "./schema";
import { listCourtNumbers, shareCourts } from "./shareCourts";
import { updateCourtPlans } from "./updateCourtPlans";

/** The courts of one tournament or of a pair. Sides are in the order of `listLinkedTournaments`. */
export interface CourtSettings {
  /** The courts in the gym, numbered from 1. A court that no side lists is unused. */
  courtCount: number;
  courtNumbersBySide: number[][];
  isCourtPerPool: boolean;
  hasReferees: boolean;
}

export function getCourtSettings(sides: readonly Tournament[]): CourtSettings {
  const plans = sides.map(({ courtPlan }) => courtPlan);
  const courtNumbersBySide = plans.map(({ courtNumbers }) => courtNumbers);
  return {
    courtCount: Math.max(0, ...courtNumbersBySide.flat()),
    courtNumbersBySide,
    isCourtPerPool: plans.some(({ isCourtPerPool }) => isCourtPerPool),
    hasReferees: plans.some(({ hasReferees }) => hasReferees)
  };
}

function countRemainingMatches(side: Tournament): number {
  const { totalCount, doneCount } = getTournamentProgress(side);
  return side.status === "done" ? 0 : totalCount - doneCount;
}

/**
 * Sets `courtCount`. Courts that are in use keep their side, so that no match is interrupted, and each added
 * court goes to the side with the most remaining matches per court. The courts are shared anew when none was
 * in use, or when a running side would be left without one.
 */
export function resizeCourts(
  sides: readonly Tournament[],
  settings: CourtSettings,
  courtCount: number
): CourtSettings {
  if (courtCount === settings.courtCount) return settings;
  const matchCounts = sides.map(countRemainingMatches);
  const keptCourts = settings.courtNumbersBySide.map((courts) =>
    courts.filter((court) => court <= courtCount)
  );
  for (const court of listCourtNumbers(courtCount).slice(settings.courtCount)) {
    const loads = matchCounts.map((matchCount, index) => matchCount && matchCount / keptCourts[index].length);
    keptCourts[loads.indexOf(Math.max(...loads))].push(court);
  }
  const canShare = courtCount >= sides.length && !matchCounts.includes(0);
  const needsSharing = settings.courtCount === 0 || keptCourts.some(({ length }) => length === 0);
  const courtNumbersBySide = canShare && needsSharing ? shareCourts(courtCount, matchCounts) : keptCourts;
  return { ...settings, courtCount, courtNumbersBySide };
}

/** Gives `court` to the side at `sideIndex` alone, or leaves it unused when that side has it. */
export function toggleCourt(settings: CourtSettings, sideIndex: number, court: number): CourtSettings {
  const courtNumbersBySide = settings.courtNumbersBySide.map((courts, index) =>
    index === sideIndex && !courts.includes(court)
      ? [...courts, court]
      : courts.filter((other) => other !== court)
  );
  return { ...settings, courtNumbersBySide };
}

/** A match whose court leaves its side returns to the queue, with its live score. */
export function applyCourtSettings(group: Group, tournamentId: string, settings: CourtSettings): Group {
  const { courtNumbersBySide, isCourtPerPool, hasReferees } = settings;
  const court = courtNumbersBySide.flat().find((other, index, courts) => courts.indexOf(other) !== index);
  if (court !== undefined) {
    throw new DomainError("courtDuplicated", { court }, `courtNumbersBySide lists court ${court} twice`);
  }
  return updateCourtPlans(group, tournamentId, (_, sideIndex) => ({
    courtNumbers: v.parse(courtPlanSchema.entries.courtNumbers, courtNumbersBySide[sideIndex]),
    isCourtPerPool,
    hasReferees
  }));
}
