import type { ReactElement } from "react";

import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useCourtHandover } from "../../hooks/courts/useCourtHandover";
import { Notice } from "../ui";

function HandoverNotice(context: TournamentContext): ReactElement | null {
  const offer = useCourtHandover(context);
  return offer ? (
    <Notice
      tone="accent"
      icon="swap-horizontal"
      message={`${offer.finishedSide.name} has finished.`}
      action={{ label: offer.label, onPress: offer.acceptOffer }}
    />
  ) : null;
}

/** Offers the courts of a finished side to the other side of its pair. Otherwise it renders nothing. */
export function CourtHandoverNotice({ tournamentId }: { tournamentId: string }): ReactElement | null {
  const context = useTournament(tournamentId);
  return context ? <HandoverNotice {...context} /> : null;
}
