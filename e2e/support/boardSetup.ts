import { getPlayerNames, listTournaments, type Group } from "@classcourt/domain";
import { expect, type Page } from "@playwright/test";

import { paths } from "../../apps/mobile/src/navigation/paths";
import { createClass } from "../../dev/demo/createClass";
import { addTournament, type TournamentOptions } from "../../dev/demo/createTournament";
import { getButton } from "./locators";
import { enterWin } from "./score";
import { openApp } from "./storage";

/** Stores `group` and opens the board of the tournament at `tournamentIndex`. */
export async function openBoard(page: Page, group: Group, tournamentIndex = 0): Promise<void> {
  await openApp(page, [group], paths.toBoard(group.tournamentEntries[tournamentIndex].id));
  await expect(getButton(page, "Options")).toBeVisible();
}

/** Opens the board of a new group's only tournament. */
export function openNewBoard(page: Page, options: TournamentOptions = {}, playerCount = 4): Promise<void> {
  return openBoard(page, addTournament(createClass({ playerCount }), options));
}

/** The short names in a pool of the group's first tournament, in draw order. */
export function listPoolNames(group: Group, poolIndex = 0): string[] {
  return listTournaments(group)[0].pools[poolIndex].playerIds.map(getPlayerNames(group.players).getShortName);
}

/** An `enterResult` for `playBoardMatches`: the name that sorts first wins. */
export function enterAlphabeticalWin(page: Page, [nameA, nameB]: string[]): Promise<void> {
  return enterWin(page, nameA < nameB ? "A" : "B");
}
