import type { Player, PlayerInput } from "../roster/schema";

export const ROSTER_FIELDS = ["lastName", "firstName", "fullName", "gender", "level"] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The column index of each mapped field. */
export type ColumnMapping = Partial<Record<RosterField, number>>;

export interface TextLine {
  /** Starts at 1 and counts blank lines. */
  lineNumber: number;
  text: string;
  /** The label that opened the line: "Filles" in "Filles : Léa, Zoé". */
  heading?: string;
}

export interface TableRecord {
  /** The line on which the record starts. */
  lineNumber: number;
  cells: string[];
  /** The label of the line or the column, or else the nearest annotation above. */
  heading?: string;
  hasQuoteError?: boolean;
}

export interface RosterTable {
  /** Empty when the input has no header row. */
  headers: string[];
  records: TableRecord[];
  /** Titles, totals and repeated headers. */
  ignoredLineNumbers: number[];
  /** True when the cells were cut from free text by `splitTypedLines`. */
  isTypedList: boolean;
  /** The leading lines that are unlike the others, and may be titles. */
  outlierLineNumbers?: number[];
}

export interface RosterColumn {
  index: number;
  /** "" when the column has none. */
  header: string;
  /** The non-empty cells, in input order. */
  values: string[];
}

export interface RowError {
  reason:
    | "missingFirstName"
    | "severalNames"
    | "nameTooLong"
    | "unreadableGender"
    | "unreadableLevel"
    | "unbalancedQuote";
  /** The offending cell. */
  value: string;
}

interface RowOrigin {
  /** Unique in the roster, unlike `lineNumber`, which the players of one line share. */
  id: string;
  lineNumber: number;
}

export interface InvalidRosterRow extends RowOrigin {
  status: "invalid";
  player?: undefined;
  /** As much of the name as could be read. */
  name: string;
  error: RowError;
}

export interface PlayerRosterRow extends RowOrigin {
  status: "valid" | "duplicate";
  player: PlayerInput;
  /** Letter case did not tell the last name from the first name. */
  isNameOrderGuessed: boolean;
  hasDefaultGender: boolean;
  hasDefaultLevel: boolean;
  hasDamagedLetter: boolean;
  /** The row may be a title or a remark, so it is imported only when the teacher selects it. */
  isDoubtful?: boolean;
  /** Text of the line that is not imported, and may name another player. */
  unreadText?: string;
  /** The earlier line with the same names. Undefined for the duplicate of an existing player. */
  originalLineNumber?: number;
}

export type RosterRow = InvalidRosterRow | PlayerRosterRow;
export type PlayerName = Pick<PlayerInput, "firstName" | "lastName">;

export interface ParseRosterOptions {
  /** Replaces the proposed mapping. */
  mapping?: ColumnMapping;
  /** The players of the destination group, for duplicate detection. */
  existingPlayers?: readonly Pick<Player, "firstName" | "lastName">[];
  /** The rows whose guessed name order is reversed. */
  swappedRowIds?: ReadonlySet<string>;
}

export interface ParsedRoster extends Pick<RosterTable, "ignoredLineNumbers" | "isTypedList"> {
  columns: RosterColumn[];
  mapping: ColumnMapping;
  rows: RosterRow[];
}
