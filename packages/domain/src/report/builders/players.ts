import type { Group } from "../../group";
import { listRosterPlayers } from "../../roster";
import { createTable } from "../table";
import type { Report } from "../types";

/** Its CSV imports back as the same players. */
export function buildPlayersReport(group: Group): Report {
  return {
    title: "Players",
    groupName: group.name,
    sections: [
      createTable(listRosterPlayers(group.players), [
        { label: "No.", format: "pdf", width: 48, getCell: (_, index) => index + 1 },
        { label: "Last name", style: "name", getCell: ({ lastName }) => lastName },
        { label: "First name", style: "name", getCell: ({ firstName }) => firstName },
        { label: "Gender", width: 80, getCell: ({ gender }) => gender },
        { label: "Level", width: 80, getCell: ({ level }) => level }
      ])
    ]
  };
}
