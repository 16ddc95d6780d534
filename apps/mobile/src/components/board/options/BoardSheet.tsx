import type { ReactElement } from "react";

import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { CourtSettingsSheet } from "../../courts/CourtSettingsSheet";
import { FindPlayerSheet } from "../../courts/FindPlayerSheet";
import { ExportSheet } from "../../export";
import { AttendanceSheet } from "./AttendanceSheet";
import type { BoardSheetName } from "./BoardSheetName";
import { DeleteSheet } from "./DeleteSheet";
import { FinishSheet } from "./FinishSheet";
import { LateArrivalSheet } from "./LateArrivalSheet";
import { OptionsSheet } from "./OptionsSheet";
import { RenameSheet } from "./RenameSheet";

interface BoardSheetProps extends TournamentSheetProps {
  sheetName: BoardSheetName;
  onOpenSheet(sheetName: BoardSheetName): void;
  onOpenMatch(tournamentId: string, matchId: string): void;
}

export function BoardSheet({
  sheetName,
  onOpenSheet,
  onOpenMatch,
  ...sheetProps
}: BoardSheetProps): ReactElement {
  const { tournament, onClose } = sheetProps;
  const { id: tournamentId, groupId } = tournament;
  switch (sheetName) {
    case "options":
      return <OptionsSheet {...sheetProps} onOpenSheet={onOpenSheet} />;
    case "findPlayer":
      return <FindPlayerSheet {...sheetProps} onOpenMatch={onOpenMatch} />;
    case "finish":
      return <FinishSheet {...sheetProps} />;
    case "lateArrival":
      return <LateArrivalSheet {...sheetProps} />;
    case "attendance":
      return <AttendanceSheet {...sheetProps} />;
    case "courts":
      return <CourtSettingsSheet {...sheetProps} />;
    case "export":
      return <ExportSheet subject={{ kind: "tournament", groupId, tournamentId }} onClose={onClose} />;
    case "rename":
      return <RenameSheet {...sheetProps} />;
    case "delete":
      return <DeleteSheet {...sheetProps} />;
  }
}
