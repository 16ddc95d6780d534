import type { TournamentContext } from "../../../hooks/common/useTournament";

export interface OptionSheetProps extends TournamentContext {
  onClose(): void;
}

export type BoardSheetName =
  | "options"
  | "findPlayer"
  | "finish"
  | "lateArrival"
  | "attendance"
  | "courts"
  | "export"
  | "rename"
  | "delete";
