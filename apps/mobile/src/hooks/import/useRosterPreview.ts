import type { Group } from "@classcourt/domain";
import type { PlayerRosterRow, RosterRow } from "@classcourt/domain/csv";

import { useLineBoundState } from "./useLineBoundState";
import { useParsedRoster, type EditableRoster } from "./useParsedRoster";

export interface RosterPreview extends EditableRoster {
  selectedRows: ReadonlySet<PlayerRosterRow>;
  selectRows(rows: readonly RosterRow[], isSelected: boolean): void;
}

export function isSelectedByDefault({ status, isDoubtful }: PlayerRosterRow): boolean {
  return status === "valid" && !isDoubtful;
}

/** Adds the selection to `useParsedRoster`. */
export function useRosterPreview(input: Uint8Array | string, group: Group | undefined): RosterPreview {
  const roster = useParsedRoster(input, group);
  const [selectionByRowId, setSelection] = useLineBoundState<Record<string, boolean>>(input);

  function selectRows(rows: readonly RosterRow[], isSelected: boolean): void {
    const changes = Object.fromEntries(rows.map(({ id }) => [id, isSelected]));
    setSelection({ ...selectionByRowId, ...changes });
  }

  const selectedRows = roster.rows
    .filter((row) => row.status !== "invalid")
    .filter((row) => selectionByRowId?.[row.id] ?? isSelectedByDefault(row));
  return { ...roster, selectedRows: new Set(selectedRows), selectRows };
}
