import { hasFullAttendance, type AtpTable, type RankingBasis } from "@classcourt/domain";
import type { ReactElement } from "react";

import { ToggleRow } from "../ui";

interface RankingBasisToggleProps {
  table: AtpTable;
  basis: RankingBasis;
  onChange(basis: RankingBasis): void;
}

/** Renders nothing while the basis makes no difference. */
export function RankingBasisToggle({ table, basis, onChange }: RankingBasisToggleProps): ReactElement | null {
  if (hasFullAttendance(table)) return null;
  return (
    <ToggleRow
      label="Rank by mean points"
      description="Leave out missed sessions"
      value={basis === "mean"}
      onChange={(isMean) => onChange(isMean ? "mean" : "total")}
    />
  );
}
