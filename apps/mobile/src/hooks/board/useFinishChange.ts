import type { Tournament } from "@classcourt/domain";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

/**
 * Calls `onChange` once when one of `tournaments` finishes or is reopened. A change that happens while the
 * calling screen is not focused is never reported.
 */
export function useFinishChange(
  tournaments: readonly Tournament[],
  onChange: (tournament: Tournament) => void
): void {
  const isFocused = useIsFocused();
  const previousRef = useRef(tournaments);
  const reportChange = useEffectEvent((tournament: Tournament) => {
    if (isFocused) onChange(tournament);
  });

  useEffect(() => {
    const previousTournaments = previousRef.current;
    previousRef.current = tournaments;
    const changedTournament = tournaments.find(({ id, status }) =>
      previousTournaments.some(
        (previous) => previous.id === id && (previous.status === "done") !== (status === "done")
      )
    );
    if (changedTournament) reportChange(changedTournament);
  }, [tournaments]);
}
