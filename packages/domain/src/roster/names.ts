import { foldText, memoizeByIdentity, sortByKeys } from "../common";
import type { Player } from "./schema";

export const DELETED_PLAYER_NAME = "deleted player";

/** Name lookup by player id. A deleted or unknown id reads as `DELETED_PLAYER_NAME`. */
export interface PlayerNames {
  /** "Léa M.", with as much of the last name as it takes to tell two players apart. */
  getShortName(playerId: string): string;
  /** "Léa MARTIN". */
  getFullName(playerId: string): string;
}

export function formatFullName(
  player: Pick<Player, "firstName" | "lastName"> & { deleted?: boolean }
): string {
  return player.deleted ? DELETED_PLAYER_NAME : `${player.firstName} ${player.lastName ?? ""}`.trim();
}

function foldLastName({ lastName = "" }: Player): string {
  return foldText(lastName);
}

function formatShortName(player: Player, sameFirstNamePlayers: readonly Player[]): string {
  const otherLastNames = sameFirstNamePlayers.filter((other) => other !== player).map(foldLastName);
  const characters = [...(player.lastName ?? "")];
  for (let length = 1; length < characters.length - 1; length++) {
    const prefix = characters.slice(0, length).join("");
    if (!otherLastNames.some((lastName) => lastName.startsWith(foldText(prefix)))) {
      return `${player.firstName} ${prefix}.`;
    }
  }
  const fullName = formatFullName(player);
  const duplicates = sameFirstNamePlayers.filter((other) => foldLastName(other) === foldLastName(player));
  return duplicates.length > 1 ? `${fullName} (${duplicates.indexOf(player) + 1})` : fullName;
}

function createPlayerNames(players: readonly Player[]): PlayerNames {
  const playersByFirstName = new Map<string, Player[]>();
  for (const player of players.filter(({ deleted }) => !deleted)) {
    const key = foldText(player.firstName);
    playersByFirstName.set(key, [...(playersByFirstName.get(key) ?? []), player]);
  }
  const namesById = new Map<string, { shortName: string; fullName: string }>();
  for (const sameFirstNamePlayers of playersByFirstName.values()) {
    for (const player of sameFirstNamePlayers) {
      namesById.set(player.id, {
        shortName: formatShortName(player, sameFirstNamePlayers),
        fullName: formatFullName(player)
      });
    }
  }
  return {
    getShortName: (playerId) => namesById.get(playerId)?.shortName ?? DELETED_PLAYER_NAME,
    getFullName: (playerId) => namesById.get(playerId)?.fullName ?? DELETED_PLAYER_NAME
  };
}

/** Memoized on the identity of `players`. */
export const getPlayerNames = memoizeByIdentity(createPlayerNames);

/** `foldText` in which a hyphen or an apostrophe, however it is typed, is a space. */
function foldName(name: string): string {
  return foldText(name.replace(/[-‐‑–'’ʼ]/g, " "));
}

/** The players who are not deleted, by last name, then first name. Memoized on the identity of `players`. */
export const listRosterPlayers = memoizeByIdentity((players: readonly Player[]): readonly Player[] =>
  sortByKeys(
    players.filter((player) => !player.deleted),
    ({ firstName, lastName }) => [foldName(lastName || firstName), foldName(firstName)]
  )
);

/** Equal for two spellings of a name that differ in case, accents, ligatures, hyphens or apostrophes. */
export function getNameKey({ firstName, lastName = "" }: Pick<Player, "firstName" | "lastName">): string {
  return foldName(`${firstName} ${lastName}`);
}
