import type { AtpTable, RankingBasis } from "@classcourt/domain";
import type { ReactElement } from "react";

import { ToggleRow } from "../ui";

interface RankingBasisToggleProps {
  table: AtpTable;
  basis: RankingBasis;
  onChange(basis: RankingBasis): void;
}

/** Renders nothing when every ranked player attended every session: both bases then give one order. */
export function RankingBasisToggle({ table, basis, onChange }: RankingBasisToggleProps): ReactElement | null {
  if (table.rows.every(({ attendedCount }) => attendedCount === table.sessions.length)) return null;
  return (
    <ToggleRow
      label="Rank by mean points"
      description="Leave out missed sessions"
      value={basis === "mean"}
      onChange={(isMean) => onChange(isMean ? "mean" : "total")}
    />
  );
}
