import { getAtpTable, type Cycle, type Group, type RankingBasis } from "@classcourt/domain";
import { getCycleSchoolList } from "@classcourt/domain/report";
import { useState, type ReactElement } from "react";

import { RankingBasisToggle } from "../cycles/RankingBasisToggle";
import { SchoolExportSheet } from "./SchoolExportSheet";

interface CycleSchoolSheetProps {
  group: Group;
  cycle: Cycle;
  onClose(): void;
}

export function CycleSchoolSheet({ group, cycle, onClose }: CycleSchoolSheetProps): ReactElement {
  const [basis, setBasis] = useState<RankingBasis>("total");
  return (
    <SchoolExportSheet list={getCycleSchoolList(group, cycle, basis)} onClose={onClose}>
      <RankingBasisToggle table={getAtpTable(group, cycle)} basis={basis} onChange={setBasis} />
    </SchoolExportSheet>
  );
}
