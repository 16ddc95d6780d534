import * as v from "valibot";

import { DomainError, optionalTitleSchema } from "../common";
import { getDrawOrder } from "../draw/drawOrder";
import { findPlayerCountError } from "../draw/playerCount";
import { SIDE_INDEXES, type SideIndex } from "../draw/schema";
import { findSplitError, partitionDrawOrder, type SplitSides } from "../draw/splitPlayers";
import type { LessonPlan } from "../estimate";
import type { Group } from "../group/schema";
import { listRosterPlayers } from "../roster/names";
import type { Player } from "../roster/schema";
import { getAttendanceStatus, type AttendanceStatus } from "./attendanceDraft";
import { listDefaultNames, listNamePrefixes } from "./defaultNames";
import type { SetupDraft, SideDraft } from "./setupDraft";

/** One tournament of a setup. `name` is never empty. */
export interface SetupSide extends SideDraft {
  sideIndex: SideIndex;
  /** `name`, without the date of a default name. */
  shortName: string;
  players: Player[];
}

export interface ResolvedSetup {
  /** One, or two in a split. */
  sides: SetupSide[];
  refereeOnlyIds: string[];
  lessonPlan: LessonPlan;
  /** Why the players or the names prevent generation. */
  sidesError?: Error;
  /** `sidesError`, or else why the courts do. `lessonPlan` can be estimated only without it. */
  error?: Error;
}

function listSidePlayers(players: Player[], { splitCriterion, sideOverrides }: SetupDraft): Player[][] {
  if (splitCriterion === "none") return [players];
  const sides: SplitSides = [[], []];
  partitionDrawOrder(players, splitCriterion).forEach((sidePlayers, sideIndex) => {
    for (const player of sidePlayers) sides[sideOverrides[player.id] ?? sideIndex].push(player);
  });
  return sides;
}

function findSidesError({ kind, splitCriterion }: SetupDraft, sides: SetupSide[]): Error | undefined {
  const countError =
    splitCriterion === "none"
      ? findPlayerCountError(sides[0].players.length, kind)
      : findSplitError([sides[0].players, sides[1].players], splitCriterion);
  const nameIssues = sides.map(({ name }) => v.safeParse(optionalTitleSchema, name).issues).find(Boolean);
  return countError ?? (nameIssues && new v.ValiError(nameIssues));
}

function findCourtError(courtCount: number, sideCount: number): Error | undefined {
  if (courtCount === 0 || courtCount >= sideCount) return undefined;
  return new DomainError(
    "tooFewCourts",
    { courtCount },
    `courtCount ${courtCount} is below sideCount ${sideCount}`
  );
}

/** Applies `draft` to the current roster of `group`. The draft's attendance overrides the absent flags. */
export function resolveSetup(group: Group, draft: SetupDraft, timestamp: string): ResolvedSetup {
  const { kind, attendance, courtCount, isCourtPerPool, lessonMin, warmUpMin, changeoverMin } = draft;
  // Ordering the whole roster keeps the sides stable while the attendance changes.
  const rosterOrder = getDrawOrder(
    listRosterPlayers(group.players).map((player) => (player.absent ? { ...player, absent: false } : player)),
    draft.splitSeed
  );
  const listPlayers = (status: AttendanceStatus): Player[] =>
    rosterOrder.filter(({ id }) => getAttendanceStatus(attendance, id) === status);
  const defaultNames = listDefaultNames(group, draft, timestamp);
  const sides = listSidePlayers(listPlayers("present"), draft).map((players, index) => ({
    ...draft.sides[index],
    name: draft.sides[index].name.trim() || defaultNames[index],
    shortName: draft.sides[index].name.trim() || listNamePrefixes(group, draft)[index],
    sideIndex: SIDE_INDEXES[index],
    players
  }));
  const lessonSides = sides.map(({ players, formula, scoring, matchDurationMin }) => ({
    playerCount: players.length,
    formula: kind === "quick" ? { kind } : formula,
    scoring,
    matchDurationMin
  }));
  const sidesError = findSidesError(draft, sides);
  return {
    sides,
    refereeOnlyIds: listPlayers("refereeOnly").map(({ id }) => id),
    lessonPlan: { sides: lessonSides, courtCount, isCourtPerPool, lessonMin, warmUpMin, changeoverMin },
    sidesError,
    error: sidesError ?? findCourtError(courtCount, sides.length)
  };
}
