import type { CourtOptions, CourtPlan, MatchTimer } from "../courts/schema";
import type { Formula, SplitCriterion } from "../draw/schema";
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

export interface RankingEntry {
  playerId: string;
  position: number;
}

export interface FinalRanking {
  tournamentId: string;
  entries: RankingEntry[];
}

/** One side of a split class. In a split by level, side 0 is the upper side. */
export interface TournamentSplit {
  criterion: SplitCriterion;
  sideIndex: 0 | 1;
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
  /** ISO timestamp of the latest attendance after the draw. */
  attendanceAt?: string;
  /** Present when `status` is "done", best position first. */
  finalRanking?: RankingEntry[];
}

export interface Match {
  id: string;
  tournamentId: string;
  phase: MatchPhase;
  poolId?: string;
  /** Starts at 1. */
  round: number;
  slot: number;
  playerAId?: string;
  playerBId?: string;
  scoreA?: number;
  scoreB?: number;
  forfeit: Forfeit | null;
  status: MatchStatus;
  court?: number;
  refereeId?: string;
  liveScore?: Score;
  nextMatchId?: string;
  nextSlot?: Side;
  loserNextMatchId?: string;
}

export interface TournamentChange {
  tournament: Tournament;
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
    > {
  /** Absent and deleted players are left out. */
  players: readonly Player[];
  courtNumbers?: number[];
  /** The edited preview: player ids by pool, used in place of the drawn pools. */
  poolPlayerIds?: readonly (readonly string[])[];
}
