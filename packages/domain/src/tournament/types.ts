import type { CourtOptions, CourtPlan, MatchTimer } from "../courts/schema";
import type { Formula, SideIndex, SplitCriterion } from "../draw/schema";
import type { Level, Player } from "../roster/schema";
import type { Forfeit, MatchResult, Score, Scoring, Side } from "../score";

export type TournamentStatus = "pools" | "final" | "done";
export type MatchPhase = "pool" | "main" | "repechage" | "consolation" | "placement";
export type MatchStatus = "pending" | "ready" | "done";

/** A player with their level at the draw. The index in `Tournament.entrants` is the draw order. */
export interface Entrant {
  playerId: string;
  level: Level;
}

export interface Pool {
  id: string;
  tournamentId: string;
  index: number;
  playerIds: string[];
}

/** A result that stands by itself. The index in `Tournament.results` is the order of entry. */
export interface StoredResult {
  matchId: string;
  entrantIndexA: number;
  entrantIndexB: number;
  outcome: MatchResult;
  /** True for a forfeit that a withdrawal caused, false for a played match. */
  isAbsence: boolean;
}

export interface Seed {
  entrantIndex: number;
  /** Starts at 1. */
  poolRank: number;
}

/** The order in which the pools feed the final phase. */
interface SeedOrder {
  /** Every entrant, best first. */
  seeds: Seed[];
  /** The entrants who were withdrawn when the final phase was generated. They rank last in their pool. */
  demotedEntrantIndexes: number[];
  /** Set by "Keep the bracket": pool results no longer change `seeds`. */
  isLocked: boolean;
}

/** A repechage player's claim on a round-2 slot of the main bracket. */
export interface RepechageTarget {
  /** The slot of repechage round 1 that the player comes from. */
  challengerIndex: number;
  /** The slot of main round 1 that the targeted player comes from. */
  holderIndex: number;
  /** True when a double forfeit left the slot, which is then filled without a play-in. */
  isVacant: boolean;
}

export interface RankingEntry {
  playerId: string;
  position: number;
}

export interface FinalRanking {
  tournamentId: string;
  entries: RankingEntry[];
}

/** One side of a split class. In a split by level, side 0 is the upper side. */
interface TournamentSplit {
  criterion: SplitCriterion;
  sideIndex: SideIndex;
}

/** Immutable inputs of a tournament. Matches and standings are derived from them. */
export interface Tournament {
  id: string;
  groupId: string;
  name: string;
  createdAt: string;
  status: TournamentStatus;
  formula: Formula;
  scoring: Scoring;
  randomSeed: number;
  linkedTournamentId?: string;
  split?: TournamentSplit;
  entrants: Entrant[];
  pools: Pool[];
  results: StoredResult[];
  withdrawnPlayerIds: string[];
  /** Unfinished scores by match id. */
  liveScores: Record<string, Score>;
  courtPlan: CourtPlan;
  timer?: MatchTimer;
  /** Expected minutes per match in points mode, when the teacher has edited the estimate. */
  matchDurationMin?: number;
  /** Expected minutes between two rotations. */
  changeoverMin?: number;
  /** ISO timestamp of the latest attendance after the draw. */
  attendanceAt?: string;
  /** Present once the pools of a full tournament have generated its final phase. */
  seedOrder?: SeedOrder;
  /** Present once round 1 of the main bracket and of the repechage are done, best challenger first. */
  repechageTargets?: RepechageTarget[];
  /** True when "Finish now" ended the tournament with matches left. */
  isFinishedEarly?: boolean;
  /** Present when `status` is "done", best position first. */
  finalRanking?: RankingEntry[];
}

export interface Match {
  id: string;
  tournamentId: string;
  phase: MatchPhase;
  poolId?: string;
  /** Present on every match outside the pools. */
  bracketId?: string;
  /** Starts at 1. */
  round: number;
  /** The index in the round, byes included. */
  slot: number;
  /** "Pool A", "Quarter-final 2", "5th–8th", "7th place", "Play-in". */
  label: string;
  /** "QF 2". */
  shortLabel: string;
  playerAId?: string;
  playerBId?: string;
  /** Present while the side is undecided: "Winner of QF 2". */
  placeholderA?: string;
  placeholderB?: string;
  scoreA?: number;
  scoreB?: number;
  forfeit: Forfeit | null;
  /** True when a withdrawal caused `forfeit`. Such a match is done, but not played. */
  isAbsence: boolean;
  /** The player who takes the winner's path. After a double forfeit: the better seed, or nobody in a pool. */
  winnerId?: string;
  /** A match with two players is still pending while it waits for the repechage, or after "Finish now". */
  status: MatchStatus;
  court?: number;
  refereeId?: string;
  liveScore?: Score;
  nextMatchId?: string;
  nextSlot?: Side;
  loserNextMatchId?: string;
  /** Outside the pools, the next match or the final position: "Semi-final 1", "3rd-place match", "Joint 5th". */
  winnerDestination?: string;
  loserDestination?: string;
}

export interface TournamentChange {
  tournament: Tournament;
  /** The played matches that lost their result, as they were before the change. */
  discardedMatches: Match[];
}

export interface DrawTournamentInput
  extends
    CourtOptions,
    Pick<
      Tournament,
      | "id"
      | "groupId"
      | "name"
      | "createdAt"
      | "formula"
      | "scoring"
      | "randomSeed"
      | "linkedTournamentId"
      | "split"
      | "matchDurationMin"
      | "changeoverMin"
    > {
  /** Absent and deleted players are left out. */
  players: readonly Player[];
  courtNumbers?: number[];
  /** The edited preview: player ids by pool, used in place of the drawn pools. */
  poolPlayerIds?: readonly (readonly string[])[];
}
