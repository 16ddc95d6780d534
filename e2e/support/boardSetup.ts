import { getPlayerNames, listTournaments, type Group } from "@classcourt/domain";
import { expect, type Page } from "@playwright/test";

import { getButton } from "./locators";
import { enterWin } from "./score";
import { openApp } from "./storage";

/** Stores `group` and opens the board of its first tournament. */
export async function openBoard(page: Page, group: Group): Promise<void> {
  await openApp(page, [group], `/tournaments/${group.tournamentEntries[0].id}`);
  await expect(getButton(page, "Options")).toBeVisible();
}

/** The short names in a pool of the group's first tournament, in draw order. */
export function listPoolNames(group: Group, poolIndex = 0): string[] {
  return listTournaments(group)[0].pools[poolIndex].playerIds.map(getPlayerNames(group.players).getShortName);
}

/** An `enterResult` for `playBoardMatches`: the name that sorts first wins. */
export function enterAlphabeticalWin(page: Page, [nameA, nameB]: string[]): Promise<void> {
  return enterWin(page, nameA < nameB ? "A" : "B");
}
