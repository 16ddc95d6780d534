import { listTournaments, type MatchResult } from "@classcourt/domain";
import type { Page } from "@playwright/test";

import { createClass } from "../../dev/demo/createClass";
import { addTournament, type TournamentOptions } from "../../dev/demo/createTournament";
import { openApp, readStoredGroups } from "./storage";

/** Opens the board of a new group's only tournament. */
export async function openBoard(page: Page, options: TournamentOptions = {}, playerCount = 4): Promise<void> {
  const group = addTournament(createClass({ playerCount }), options);
  await openApp(page, [group], `/tournaments/${group.tournamentEntries[0].id}`);
}

/** The stored outcomes of that tournament, in their order of entry. */
export async function readOutcomes(page: Page): Promise<MatchResult[]> {
  const [group] = await readStoredGroups(page);
  return listTournaments(group)[0].results.map(({ outcome }) => outcome);
}
