import type { Tournament } from "../tournament/types";
import { listBookings } from "./queue";
import type { ReadyMatch } from "./readyMatches";

export interface GymCourt {
  court: number;
  /** The side that the court belongs to. */
  tournament: Tournament;
  /** Absent on a free court. */
  match?: ReadyMatch;
}

export function hasCourts({ courtPlan }: Tournament): boolean {
  return courtPlan.courtNumbers.length > 0;
}

/** Every court of `sides`, free ones included, by court number. */
export function listGymCourts(sides: readonly Tournament[]): GymCourt[] {
  return sides
    .flatMap((tournament) => {
      const matchesByCourt = new Map(listBookings(tournament).map(({ court, match }) => [court, match]));
      return tournament.courtPlan.courtNumbers.map((court) => ({
        court,
        tournament,
        match: matchesByCourt.get(court)
      }));
    })
    .sort((first, second) => first.court - second.court);
}
