export type ReportFormat = "pdf" | "csv";

/** Undefined is an empty cell. */
export type Cell = string | number | undefined;

/** How a PDF draws the cells of a column. A CSV ignores it. */
export type CellStyle =
  | "name"
  | "rightAlignedName"
  | "note"
  | "number"
  | "minorNumber"
  | "signedNumber"
  | "keyNumber"
  | "scoreBox"
  | "grid"
  | "bar";

export interface ReportColumn {
  label: string;
  /** Replaces `label` in a PDF. */
  shortLabel?: string;
  /** Restricts the column to one format. */
  format?: ReportFormat;
  /** Defaults to "number". */
  style?: CellStyle;
  /** In CSS pixels. The columns without it share the remaining width. */
  width?: number;
}

export interface TableSection {
  kind: "table";
  title?: string;
  startsPage?: boolean;
  columns: ReportColumn[];
  rows: Cell[][];
}

export interface PodiumSection {
  kind: "podium";
  /** The names at positions 1, 2 and 3. */
  namesByPosition: string[][];
}

export interface FiguresSection {
  kind: "figures";
  figures: { label: string; value: string }[];
}

export interface TreeSide {
  text: string;
  /** True for a bye and for an undecided side. */
  isPlaceholder: boolean;
  isWinner: boolean;
  score: Cell;
}

export type ConnectorStyle = "solid" | "dashed";

export interface TreeSlot {
  /** Absent when one side is a bye. */
  label?: string;
  sides: TreeSide[];
  /** The line from the slot at index i to the slot at floor(i / 2) of the next round. */
  connector?: ConnectorStyle;
}

export interface TreeSection {
  kind: "tree";
  title: string;
  rounds: { name: string; slots: TreeSlot[] }[];
}

export type ReportSection = TableSection | PodiumSection | FiguresSection | TreeSection;

/** The content of an export. A PDF draws every section; a CSV holds the first table. */
export interface Report {
  title: string;
  groupName: string;
  /** The tournament, cycle or player. Absent for a report on the whole group. */
  subjectName?: string;
  /** ISO timestamp of the event. Without it, the report is dated by its export. */
  date?: string;
  /** The legend in the footer of each page. */
  note?: string;
  sections: ReportSection[];
}
