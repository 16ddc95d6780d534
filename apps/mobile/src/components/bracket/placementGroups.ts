import type { BracketView, Match } from "@classcourt/domain";

interface PlacementGroup {
  /** The positions that the group decides: "3rd place", "5th–8th". */
  title: string;
  matches: Match[];
}

/** One group per tier, which also holds the brackets that its own losers go on to. Those in play come first. */
export function listPlacementGroups(views: readonly BracketView[]): PlacementGroup[] {
  const groups: PlacementGroup[] = [];
  for (const { title, rounds } of views.filter(({ phase }) => phase === "placement")) {
    const matches = rounds.flatMap(({ slots }) => slots.flatMap(({ match }) => match ?? []));
    const matchIds = new Set<string | undefined>(matches.map(({ id }) => id));
    const parentGroup = groups.at(-1);
    if (parentGroup?.matches.some(({ loserNextMatchId }) => matchIds.has(loserNextMatchId)))
      parentGroup.matches.push(...matches);
    else groups.push({ title, matches });
  }
  const hasReadyMatch = ({ matches }: PlacementGroup): boolean =>
    matches.some(({ status }) => status === "ready");
  return [...groups.filter(hasReadyMatch), ...groups.filter((group) => !hasReadyMatch(group))];
}
