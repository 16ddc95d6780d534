import type { Group } from "../../group";
import { DELETED_PLAYER_NAME, getPlayerNames, listRosterPlayers } from "../../roster";
import type { ColumnDefinition } from "../table";

/** The full name in a PDF; the last and first names in a CSV, where they serve as sort keys. */
export function createPlayerColumns(group: Group): ColumnDefinition<{ playerId: string }>[] {
  const names = getPlayerNames(group.players);
  const playersById = new Map(listRosterPlayers(group.players).map((player) => [player.id, player]));
  return [
    { label: "Player", format: "pdf", style: "name", getCell: ({ playerId }) => names.getFullName(playerId) },
    { label: "Last name", format: "csv", getCell: ({ playerId }) => playersById.get(playerId)?.lastName },
    {
      label: "First name",
      format: "csv",
      getCell: ({ playerId }) => playersById.get(playerId)?.firstName ?? DELETED_PLAYER_NAME
    }
  ];
}
