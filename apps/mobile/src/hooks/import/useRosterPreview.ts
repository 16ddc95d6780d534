import type { Group } from "@classcourt/domain";
import type { PlayerRosterRow, RosterRow } from "@classcourt/domain/csv";

import { useLineBoundState } from "./useLineBoundState";
import { useParsedRoster, type EditableRoster } from "./useParsedRoster";

export interface RosterPreview extends EditableRoster {
  selectedRows: ReadonlySet<PlayerRosterRow>;
  selectRows(rows: readonly RosterRow[], isSelected: boolean): void;
}

/** Adds the selection to `useParsedRoster`. Valid rows start selected, and duplicates unselected. */
export function useRosterPreview(input: Uint8Array | string, group: Group | undefined): RosterPreview {
  const roster = useParsedRoster(input, group);
  const [selectionByLineNumber, setSelection] = useLineBoundState<Record<number, boolean>>(input);

  function selectRows(rows: readonly RosterRow[], isSelected: boolean): void {
    const changes = Object.fromEntries(rows.map(({ lineNumber }) => [lineNumber, isSelected]));
    setSelection({ ...selectionByLineNumber, ...changes });
  }

  const selectedRows = roster.rows
    .filter((row) => row.status !== "invalid")
    .filter(({ lineNumber, status }) => selectionByLineNumber?.[lineNumber] ?? status === "valid");
  return { ...roster, selectedRows: new Set(selectedRows), selectRows };
}
