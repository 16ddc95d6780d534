import {
  formatCount,
  getAtpTable,
  listCycleSessions,
  type Cycle,
  type Group,
  type RankingBasis
} from "@classcourt/domain";
import { getCycleSchoolList } from "@classcourt/domain/report";
import { useState, type ReactElement } from "react";

import { RankingBasisToggle } from "../cycles/RankingBasisToggle";
import { Notice } from "../ui";
import { RunningTournamentNotice } from "./RunningTournamentNotice";
import { SchoolExportSheet } from "./SchoolExportSheet";

interface CycleSchoolSheetProps {
  group: Group;
  cycle: Cycle;
  initialBasis?: RankingBasis;
  onClose(): void;
}

export function CycleSchoolSheet({
  group,
  cycle,
  initialBasis = "total",
  onClose
}: CycleSchoolSheetProps): ReactElement {
  const [basis, setBasis] = useState(initialBasis);
  const list = getCycleSchoolList(group, cycle, basis);
  const flaggedCount = list.rows.filter(({ missedSessionCount }) => missedSessionCount).length;
  const tournaments = listCycleSessions(group, cycle).flatMap((session) => session.tournaments);
  return (
    <SchoolExportSheet list={list} onClose={onClose}>
      <RunningTournamentNotice tournaments={tournaments} />
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(flaggedCount, "player")} missed at least one session. See the preview.`}
        />
      )}
      <RankingBasisToggle table={getAtpTable(group, cycle)} basis={basis} onChange={setBasis} />
    </SchoolExportSheet>
  );
}
