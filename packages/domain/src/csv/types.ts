import type { PlayerInput } from "../roster/schema";

export const ROSTER_FIELDS = ["lastName", "firstName", "fullName", "gender", "level"] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The column index of each mapped field. */
export type ColumnMapping = Partial<Record<RosterField, number>>;

export interface TextLine {
  /** Starts at 1 and counts blank lines. */
  lineNumber: number;
  text: string;
}

export interface TableRecord {
  /** The line on which the record starts. */
  lineNumber: number;
  cells: string[];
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
}

export interface RosterColumn {
  index: number;
  /** "" when the column has none. */
  header: string;
  /** The non-empty cells, in input order. */
  values: string[];
}

export interface RowError {
  reason: "missingFirstName" | "nameTooLong" | "unreadableGender" | "unreadableLevel" | "unbalancedQuote";
  /** The offending cell. */
  value: string;
}

export interface InvalidRosterRow {
  lineNumber: number;
  status: "invalid";
  player?: undefined;
  /** As much of the name as could be read. */
  name: string;
  error: RowError;
}

export interface PlayerRosterRow {
  lineNumber: number;
  status: "valid" | "duplicate";
  player: PlayerInput;
  /** Letter case did not tell the last name from the first name. */
  isNameOrderGuessed: boolean;
  hasDefaultGender: boolean;
  hasDefaultLevel: boolean;
  /** The earlier line with the same names. Undefined for the duplicate of an existing player. */
  originalLineNumber?: number;
}

export type RosterRow = InvalidRosterRow | PlayerRosterRow;
export type PlayerName = Pick<PlayerInput, "firstName" | "lastName">;

export interface ParseRosterOptions {
  /** Replaces the proposed mapping. */
  mapping?: ColumnMapping;
  /** The players of the destination group, for duplicate detection. */
  existingPlayers?: readonly PlayerName[];
  /** The lines whose guessed name order is reversed. */
  swappedLineNumbers?: ReadonlySet<number>;
}

export interface ParsedRoster extends Pick<RosterTable, "ignoredLineNumbers" | "isTypedList"> {
  columns: RosterColumn[];
  mapping: ColumnMapping;
  rows: RosterRow[];
}
