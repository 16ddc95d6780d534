import { shareReferees } from "../courts/shareCourts";
import { estimateLesson } from "../estimate";
import type { Group } from "../group/schema";
import { putTournament } from "../group/tournaments";
import { setAttendance } from "../roster/attendance";
import { drawTournament } from "../tournament";
import { previewPools } from "./previewPools";
import { resolveSetup } from "./resolveSetup";
import { getSetupPreferences, type SetupDraft } from "./setupDraft";

/** Adds the tournament or the linked pair of `draft` to `group`, with its attendance and its preferences. */
export function generateTournaments(
  group: Group,
  draft: SetupDraft,
  createdAt: string,
  defaultPointsToWin: number
): Group {
  const { sides, refereeOnlyIds, lessonPlan, error } = resolveSetup(group, draft, createdAt);
  if (error) throw error;
  const estimate = estimateLesson(lessonPlan);
  const refereeIdsBySide = shareReferees(refereeOnlyIds, sides.length);
  const tournaments = sides.map((side) => {
    const { sideIndex, tournamentId, name, players, scoring, matchDurationMin, randomSeed } = side;
    return drawTournament({
      id: tournamentId,
      groupId: group.id,
      name,
      createdAt,
      players,
      formula: lessonPlan.sides[sideIndex].formula,
      scoring,
      matchDurationMin,
      changeoverMin: draft.changeoverMin,
      randomSeed,
      courtNumbers: estimate.sides[sideIndex].courtNumbers,
      isCourtPerPool: draft.isCourtPerPool && estimate.canUseCourtPerPool,
      hasReferees: draft.hasReferees,
      refereeOnlyIds: refereeIdsBySide[sideIndex],
      ...(draft.kind === "full" && {
        poolPlayerIds: previewPools(side).pools.map((pool) => pool.map(({ id }) => id))
      }),
      ...(draft.splitCriterion !== "none" && {
        split: { criterion: draft.splitCriterion, sideIndex },
        linkedTournamentId: sides[1 - sideIndex].tournamentId
      })
    });
  });
  return tournaments.reduce((nextGroup: Group, tournament) => putTournament(nextGroup, tournament), {
    ...setAttendance(group, draft.attendance.absentPlayerIds, createdAt),
    lastSetup: { ...group.lastSetup, ...getSetupPreferences(draft, defaultPointsToWin) }
  });
}
