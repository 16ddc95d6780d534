import { listCourtNumbers, listTournaments, putTournament, type Group } from "@classcourt/domain";
import type { Locator, Page } from "@playwright/test";

import { createClass, type ClassOptions } from "../../dev/demo/createClass";
import { addTournamentPair, simulateResults, type TournamentOptions } from "../../dev/demo/createTournament";
import { getButton } from "./locators";

/** A class of 30 in two tournaments, on courts 1–4 and 5–7. */
export function createGymGroup(options: TournamentOptions = {}, classOptions: ClassOptions = {}): Group {
  return addTournamentPair(createClass({ playerCount: 30, ...classOptions }), {
    courtNumbers: listCourtNumbers(7),
    ...options
  });
}

export function finishFirstSide(group: Group): Group {
  return putTournament(group, simulateResults(listTournaments(group)[0]));
}

/** The match on `court`, or on every court, in the Courts tab or the gym display. */
export function getCourt(page: Page, court?: number): Locator {
  return getButton(page, new RegExp(`^Court ${court ?? "\\d+"}: .+ – `));
}

/** "Léa M. – Noé B.", from a court or a row of the queue. */
export async function readPairing(match: Locator): Promise<string> {
  return /: (.+? – .+?),/.exec(await match.getAttribute("aria-label"))[1];
}
