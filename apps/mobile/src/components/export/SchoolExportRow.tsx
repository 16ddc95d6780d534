import type { Group } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { ListRow } from "../ui";
import { CycleSchoolSheet } from "./CycleSchoolSheet";
import type { SchoolExportSource } from "./exportMenu";
import { findEmptyCycleReason, UNFINISHED_TOURNAMENT_REASON } from "./reportOptions";
import { SCHOOL_EXPORT_TITLE } from "./SchoolExportSheet";
import { TournamentSchoolSheet } from "./TournamentSchoolSheet";

interface SchoolExportRowProps {
  group: Group;
  source: SchoolExportSource;
}

function findDisabledReason(group: Group, source: SchoolExportSource): string | undefined {
  if ("cycle" in source) return findEmptyCycleReason(group, source.cycle);
  return source.tournament.status === "done" ? undefined : UNFINISHED_TOURNAMENT_REASON;
}

export function SchoolExportRow({ group, source }: SchoolExportRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const disabledReason = findDisabledReason(group, source);
  const sheetProps = { group, onClose: () => setIsOpen(false) };
  return (
    <>
      <ListRow
        title={SCHOOL_EXPORT_TITLE}
        description={disabledReason ?? "Grades to import or paste"}
        isDisabled={disabledReason !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && "cycle" in source && (
        <CycleSchoolSheet {...sheetProps} cycle={source.cycle} initialBasis={source.basis} />
      )}
      {isOpen && "tournament" in source && (
        <TournamentSchoolSheet {...sheetProps} tournament={source.tournament} />
      )}
    </>
  );
}
