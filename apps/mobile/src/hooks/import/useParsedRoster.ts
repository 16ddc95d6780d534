import { listRosterPlayers, type Group } from "@classcourt/domain";
import {
  parseRoster,
  type ColumnMapping,
  type ParsedRoster,
  type ParseRosterOptions,
  type RosterRow
} from "@classcourt/domain/csv";

import { useLineBoundState } from "./useLineBoundState";

interface ParseOutcome extends ParsedRoster {
  /** Why the input could not be read at all. */
  error?: unknown;
}

export interface EditableRoster extends ParseOutcome {
  setMapping(mapping: ColumnMapping): void;
  swapNames(rows: readonly RosterRow[]): void;
}

function tryParseRoster(input: Uint8Array | string, options: ParseRosterOptions): ParseOutcome {
  try {
    return parseRoster(input, options);
  } catch (error) {
    return { rows: [], columns: [], mapping: {}, ignoredLineNumbers: [], isTypedList: true, error };
  }
}

/** Parses `input` for import into `group`, or into a new group, with the teacher's corrections. */
export function useParsedRoster(input: Uint8Array | string, group: Group | undefined): EditableRoster {
  const [options, setOptions] = useLineBoundState<ParseRosterOptions>(input);

  function swapNames(rows: readonly RosterRow[]): void {
    const swappedRowIds = new Set(options?.swappedRowIds);
    for (const { id } of rows) {
      if (!swappedRowIds.delete(id)) swappedRowIds.add(id);
    }
    setOptions({ ...options, swappedRowIds });
  }

  return {
    ...tryParseRoster(input, { ...options, existingPlayers: group && listRosterPlayers(group.players) }),
    setMapping: (mapping) => setOptions({ ...options, mapping }),
    swapNames
  };
}
