import {
  getAtpTable,
  isSplitByLevel,
  listLinkedTournaments,
  proposeCycleLevels,
  proposeTournamentLevels,
  type RankingBasis
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useTournament } from "../../hooks/common/useTournament";
import { useCycle } from "../../hooks/cycles/useCycle";
import { RankingBasisToggle } from "../cycles/RankingBasisToggle";
import { Notice } from "../ui";
import { LevelPreviewSheet } from "./LevelPreviewSheet";

interface TournamentLevelsProps {
  tournamentId: string;
  onClose(): void;
}

interface CycleLevelsProps {
  cycleId: string;
  initialBasis: RankingBasis;
  onClose(): void;
}

/** An editable preview of the levels that a final ranking or an ATP table suggests. */
export function UpdateLevelsSheet(props: TournamentLevelsProps | CycleLevelsProps): ReactElement {
  return "cycleId" in props ? <CycleLevelsSheet {...props} /> : <TournamentLevelsSheet {...props} />;
}

function TournamentLevelsSheet({ tournamentId, onClose }: TournamentLevelsProps): ReactElement | null {
  const context = useTournament(tournamentId);
  if (!context) return null;
  const { group, tournament } = context;
  const tournaments = listLinkedTournaments(group, tournament);
  return (
    <LevelPreviewSheet group={group} proposals={proposeTournamentLevels(group, tournament)} onClose={onClose}>
      {tournaments.length > 1 && (
        <Notice
          message={
            isSplitByLevel(tournaments)
              ? `The class counts as one ranking: ${tournaments[1].name} continues after ${tournaments[0].name}.`
              : `${tournaments[0].name} and ${tournaments[1].name} are each ranked by themselves.`
          }
        />
      )}
    </LevelPreviewSheet>
  );
}

function CycleLevelsSheet({ cycleId, initialBasis, onClose }: CycleLevelsProps): ReactElement | null {
  const context = useCycle(cycleId);
  const [basis, setBasis] = useState(initialBasis);
  if (!context) return null;
  const table = getAtpTable(context.group, context.cycle, basis);
  return (
    <LevelPreviewSheet group={context.group} proposals={proposeCycleLevels(table)} onClose={onClose}>
      <RankingBasisToggle table={table} basis={basis} onChange={setBasis} />
    </LevelPreviewSheet>
  );
}
