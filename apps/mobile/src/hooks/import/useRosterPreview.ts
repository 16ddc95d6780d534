import { listRosterPlayers, type Group } from "@classcourt/domain";
import {
  parseRoster,
  type ColumnMapping,
  type ParsedRoster,
  type PlayerRosterRow,
  type RosterRow
} from "@classcourt/domain/csv";
import { useState } from "react";

/** The teacher's corrections to the proposal. */
interface Overrides {
  /** Overrides refer to line numbers, so they expire when pasted text gains or loses a line. */
  lineCount?: number;
  mapping?: ColumnMapping;
  swappedLineNumbers?: ReadonlySet<number>;
  selectionByLineNumber?: Readonly<Record<number, boolean>>;
}

export interface RosterPreview extends ParsedRoster {
  /** Why `input` could not be read at all. */
  error?: unknown;
  selectedRows: ReadonlySet<PlayerRosterRow>;
  setMapping(mapping: ColumnMapping): void;
  selectRows(rows: readonly RosterRow[], isSelected: boolean): void;
  swapNames(rows: readonly RosterRow[]): void;
}

const EMPTY_ROSTER: ParsedRoster = {
  rows: [],
  columns: [],
  mapping: {},
  ignoredLineNumbers: [],
  isTypedList: true
};

function tryParseRoster(...parameters: Parameters<typeof parseRoster>): ParsedRoster & { error?: unknown } {
  try {
    return parseRoster(...parameters);
  } catch (error) {
    return { ...EMPTY_ROSTER, error };
  }
}

/** Parses `input` for import into `group`, or into a new group. Duplicates start unselected. */
export function useRosterPreview(input: Uint8Array | string, group: Group | undefined): RosterPreview {
  const lineCount = typeof input === "string" ? input.split("\n").length : 0;
  const [storedOverrides, setOverrides] = useState<Overrides>({});
  const overrides: Overrides = storedOverrides.lineCount === lineCount ? storedOverrides : { lineCount };
  const { mapping, swappedLineNumbers, selectionByLineNumber } = overrides;
  const existingPlayers = group && listRosterPlayers(group.players);
  const roster = tryParseRoster(input, { mapping, swappedLineNumbers, existingPlayers });

  return {
    ...roster,
    selectedRows: new Set(
      roster.rows
        .filter((row) => row.status !== "invalid")
        .filter(({ lineNumber, status }) => selectionByLineNumber?.[lineNumber] ?? status === "valid")
    ),
    setMapping: (nextMapping) =>
      setOverrides({ ...overrides, mapping: nextMapping, swappedLineNumbers: undefined }),
    selectRows(rows, isSelected) {
      const changes = Object.fromEntries(rows.map(({ lineNumber }) => [lineNumber, isSelected]));
      setOverrides({ ...overrides, selectionByLineNumber: { ...selectionByLineNumber, ...changes } });
    },
    swapNames(rows) {
      const lineNumbers = new Set(swappedLineNumbers);
      for (const { lineNumber } of rows) if (!lineNumbers.delete(lineNumber)) lineNumbers.add(lineNumber);
      setOverrides({ ...overrides, swappedLineNumbers: lineNumbers });
    }
  };
}
