import type { ReactElement } from "react";

import { Chip, Row, Sheet } from "../ui";
import { STATS_COLUMNS, type StatsColumn, type StatsSort } from "./statsColumns";

interface SortSheetProps {
  sort: StatsSort;
  onSort(column: StatsColumn): void;
  onClose(): void;
}

/** Reaches the columns that the table has no width for. */
export function SortSheet({ sort, onSort, onClose }: SortSheetProps): ReactElement {
  const directionIcon = sort.isDescending ? "arrow-down" : "arrow-up";
  return (
    <Sheet title="Sort by" subtitle="Choose the same figure again to reverse the order" onClose={onClose}>
      <Row wrap role="radiogroup" aria-label="Sort by">
        {STATS_COLUMNS.map((column) => (
          <Chip
            key={column.label}
            label={column.fullLabel}
            icon={column === sort.column ? directionIcon : undefined}
            isSelected={column === sort.column}
            blocksDoubleTap
            onPress={() => {
              onSort(column);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
