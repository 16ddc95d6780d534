import { listMatches, type Tournament } from "@classcourt/domain";

/** How Finish now ranks `tournament`, whether it is still running or was finished early. */
export function describeFinishRule(tournament: Tournament): string {
  return listMatches(tournament).some(({ phase, status }) => phase === "pool" && status !== "done")
    ? "Rank in the pool counts first, then points per match."
    : "An unplayed match goes to the better seed.";
}
