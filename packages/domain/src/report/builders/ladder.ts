import { formatDate, getCalendarDate } from "../../common";
import type { Group } from "../../group";
import { getChallengeMovement, listLadderRows, MAX_CHALLENGE_DISTANCE } from "../../ladder";
import { getPlayerNames } from "../../roster";
import { createTable } from "../table";
import type { Report } from "../types";
import { createPlayerColumns } from "./playerColumns";

export function buildLadderReport(group: Group): Report {
  const rows = listLadderRows(group).map((row) => ({ ...row, playerId: row.player.id }));
  return {
    title: "Ladder",
    groupName: group.name,
    note: `Challenge a player up to ${MAX_CHALLENGE_DISTANCE} ranks above you. If you win, you swap ranks.`,
    sections: [
      createTable(rows, [
        { label: "Rank", style: "keyNumber", width: 60, getCell: ({ rank }) => rank },
        ...createPlayerColumns(group),
        { label: "Wins", width: 72, getCell: ({ winCount }) => winCount },
        { label: "Losses", width: 72, getCell: ({ lossCount }) => lossCount }
      ])
    ]
  };
}

export function buildChallengesReport(group: Group): Report {
  const { getFullName } = getPlayerNames(group.players);
  const scoreBox = { shortLabel: "Score", style: "scoreBox", width: 64 } as const;
  return {
    title: "Challenges",
    groupName: group.name,
    sections: [
      createTable(group.challenges, [
        { label: "Date", format: "pdf", style: "note", width: 96, getCell: ({ date }) => formatDate(date) },
        { label: "Date", format: "csv", getCell: ({ date }) => getCalendarDate(date) },
        { label: "Challenger", style: "rightAlignedName", getCell: (row) => getFullName(row.challengerId) },
        { ...scoreBox, label: "Challenger score", getCell: ({ scoreA }) => scoreA },
        { ...scoreBox, label: "Opponent score", getCell: ({ scoreB }) => scoreB },
        { label: "Opponent", style: "name", getCell: ({ defenderId }) => getFullName(defenderId) },
        { label: "Ranks gained", style: "signedNumber", width: 84, getCell: getChallengeMovement }
      ])
    ]
  };
}
