import type { ReactElement } from "react";

import { CourtSettingsSheet } from "../../courts/CourtSettingsSheet";
import { FindPlayerSheet } from "../../courts/FindPlayerSheet";
import { ExportSheet } from "../../export";
import { AttendanceSheet } from "./AttendanceSheet";
import { DeleteSheet } from "./DeleteSheet";
import { FinishSheet } from "./FinishSheet";
import { LateArrivalSheet } from "./LateArrivalSheet";
import { OptionsSheet } from "./OptionsSheet";
import { RenameSheet } from "./RenameSheet";
import type { BoardSheetName, OptionSheetProps } from "./types";

interface BoardSheetProps extends OptionSheetProps {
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
      return <FindPlayerSheet tournamentId={tournamentId} onOpenMatch={onOpenMatch} onClose={onClose} />;
    case "finish":
      return <FinishSheet {...sheetProps} />;
    case "lateArrival":
      return <LateArrivalSheet {...sheetProps} />;
    case "attendance":
      return <AttendanceSheet {...sheetProps} />;
    case "courts":
      return <CourtSettingsSheet tournamentId={tournamentId} onClose={onClose} />;
    case "export":
      return <ExportSheet subject={{ kind: "tournament", groupId, tournamentId }} onClose={onClose} />;
    case "rename":
      return <RenameSheet {...sheetProps} />;
    case "delete":
      return <DeleteSheet {...sheetProps} />;
  }
}
