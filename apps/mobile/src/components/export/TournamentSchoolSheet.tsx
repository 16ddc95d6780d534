import {
  getPairScale,
  listLinkedTournaments,
  listTournamentCycles,
  type Group,
  type Tournament
} from "@classcourt/domain";
import { getTournamentSchoolList } from "@classcourt/domain/report";
import { useState, type ReactElement } from "react";

import { useAppState } from "../../providers/AppProvider";
import { PairScaleChoice } from "../cycles/PairScaleChoice";
import { RunningTournamentNotice } from "./RunningTournamentNotice";
import { SchoolExportSheet } from "./SchoolExportSheet";

interface TournamentSchoolSheetProps {
  group: Group;
  tournament: Tournament;
  onClose(): void;
}

/** A tournament that belongs to a cycle starts from that cycle's scales, so that the two exports agree. */
export function TournamentSchoolSheet({
  group,
  tournament,
  onClose
}: TournamentSchoolSheetProps): ReactElement {
  const cycle = listTournamentCycles(group, tournament.id).at(0);
  const atpScale = useAppState(({ settings }) => cycle?.atpScale ?? settings.atpScale);
  const [pairScale, setPairScale] = useState(getPairScale(cycle, tournament.id));
  return (
    <SchoolExportSheet
      list={getTournamentSchoolList(group, tournament, pairScale, atpScale)}
      onClose={onClose}
    >
      <RunningTournamentNotice tournaments={listLinkedTournaments(group, tournament)} />
      <PairScaleChoice group={group} tournament={tournament} value={pairScale} onChange={setPairScale} />
    </SchoolExportSheet>
  );
}
