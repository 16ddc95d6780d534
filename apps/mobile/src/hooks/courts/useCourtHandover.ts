import { findCourtHandover, listLinkedTournaments, type CourtHandover } from "@classcourt/domain";

import { formatCourts } from "../../messages/courtMessages";
import { acceptCourtHandover } from "../../state/courtCommands";
import type { TournamentContext } from "../common/useTournament";
import { useCourtCommand } from "./useCourtCommand";

export interface HandoverOffer extends CourtHandover {
  /** "Give courts 1 and 2 to Lower". */
  label: string;
  acceptOffer(): void;
}

/** The offer of a finished side's courts to the other side, while there is one. */
export function useCourtHandover({ group, tournament, names }: TournamentContext): HandoverOffer | undefined {
  const { runCommand } = useCourtCommand(names);
  const handover = findCourtHandover(listLinkedTournaments(group, tournament));
  if (!handover) return undefined;
  const courts = formatCourts(handover.finishedSide.courtPlan.courtNumbers);
  const { name } = handover.runningSide;
  return {
    ...handover,
    label: `Give ${courts} to ${name}`,
    acceptOffer: () =>
      runCommand(`${name} now also has ${courts}`, (app) => acceptCourtHandover(app, tournament))
  };
}
