import {
  SIDE_INDEXES,
  type Formula,
  type FullFormula,
  type SideIndex,
  type SplitCriterion
} from "../draw/schema";
import type { SetupPreferences } from "../draw/setupPreferences";
import { DEFAULT_CHANGEOVER_MIN, DEFAULT_WARM_UP_MIN } from "../estimate/matchDuration";
import type { Group } from "../group/schema";
import { listRosterPlayers } from "../roster/names";
import type { Scoring } from "../score/schema";
import type { Attendance } from "./attendanceDraft";

export interface SideDraft {
  /** Fixed for the draft's lifetime, so that generating twice replaces the tournament. */
  tournamentId: string;
  /** "" selects the default name. */
  name: string;
  /** A quick setup ignores it. */
  formula: FullFormula;
  scoring: Scoring;
  matchDurationMin?: number;
  randomSeed: number;
  /** The edited preview. It applies only while the draw's inputs still give `drawKey`. */
  editedPools?: { drawKey: string; poolPlayerIds: string[][] };
}

/** The form values of a setup. */
export interface SetupDraft {
  kind: Formula["kind"];
  attendance: Attendance;
  splitCriterion: SplitCriterion | "none";
  /** Separate from the sides' seeds, so that a redraw moves nobody to the other tournament. */
  splitSeed: number;
  /** The side of each player who was moved across, by player id. */
  sideOverrides: Record<string, SideIndex>;
  /** The second is used only in a split. */
  sides: SideDraft[];
  /** 0 means no courts. */
  courtCount: number;
  isCourtPerPool: boolean;
  hasReferees: boolean;
  lessonMin: number;
  warmUpMin: number;
  changeoverMin: number;
}

interface SetupEnvironment {
  defaultPointsToWin: number;
  createId(): string;
  createRandomSeed(): number;
}

const DEFAULT_LESSON_MIN = 55;

const DEFAULT_FORMULA: FullFormula = {
  kind: "full",
  poolSize: 4,
  seeding: "snake",
  mixedBalancing: false,
  qualifiersPerPool: 2,
  repechage: false,
  consolation: false,
  placement: "third"
};

/** A draft with the group's absences and its last settings. */
export function createSetupDraft(
  group: Group,
  kind: Formula["kind"],
  environment: SetupEnvironment
): SetupDraft {
  const { quickSettings, fullSettings, ...preferences } = group.lastSetup ?? {};
  const absentPlayers = listRosterPlayers(group.players).filter((player) => player.absent);
  return {
    kind,
    attendance: { absentPlayerIds: absentPlayers.map(({ id }) => id), refereeOnlyIds: [] },
    splitCriterion: kind === "quick" ? "none" : (preferences.splitCriterion ?? "none"),
    splitSeed: environment.createRandomSeed(),
    sideOverrides: {},
    sides: SIDE_INDEXES.map((sideIndex) => {
      const settings = kind === "quick" ? quickSettings : fullSettings?.at(sideIndex);
      return {
        tournamentId: environment.createId(),
        name: "",
        formula: fullSettings?.at(sideIndex)?.formula ?? DEFAULT_FORMULA,
        scoring: settings?.scoring ?? { pointsToWin: environment.defaultPointsToWin },
        matchDurationMin: settings?.matchDurationMin,
        randomSeed: environment.createRandomSeed()
      };
    }),
    courtCount: preferences.courtCount ?? 0,
    isCourtPerPool: preferences.isCourtPerPool ?? false,
    hasReferees: preferences.hasReferees ?? false,
    lessonMin: preferences.lessonMin ?? DEFAULT_LESSON_MIN,
    warmUpMin: preferences.warmUpMin ?? DEFAULT_WARM_UP_MIN,
    changeoverMin: preferences.changeoverMin ?? DEFAULT_CHANGEOVER_MIN
  };
}

/** The preferences that `draft` sets. Those of the other kind of setup are left out. */
export function getSetupPreferences(draft: SetupDraft, defaultPointsToWin: number): SetupPreferences {
  const {
    kind,
    sides,
    splitCriterion,
    courtCount,
    isCourtPerPool,
    hasReferees,
    lessonMin,
    warmUpMin,
    changeoverMin
  } = draft;
  const getMatchSettings = ({ scoring, matchDurationMin }: SideDraft): SetupPreferences["quickSettings"] => ({
    scoring: "pointsToWin" in scoring && scoring.pointsToWin === defaultPointsToWin ? undefined : scoring,
    matchDurationMin
  });
  const sharedPreferences = { courtCount, isCourtPerPool, hasReferees, lessonMin, warmUpMin, changeoverMin };
  if (kind === "quick") return { ...sharedPreferences, quickSettings: getMatchSettings(sides[0]) };
  const fullSettings = sides.map((side) => ({ ...getMatchSettings(side), formula: side.formula }));
  return { ...sharedPreferences, fullSettings, splitCriterion };
}
