import { paths } from "../../../apps/mobile/src/navigation/paths";
import { chooseRosterFile } from "../roster";
import { createHistoryGroup, createTournamentGroup, emptyGroup, rosterGroup } from "./groups";
import {
  closeSheet,
  fillTextbox,
  loadApp,
  pressButton,
  pressRadio,
  pressTab,
  restrictToPhone,
  visitPath,
  type Scenario
} from "./steps";

const groupId = rosterGroup.id;
const playerId = rosterGroup.players[0].id;

export const GROUP_SCENARIOS: Record<string, Scenario> = {
  group: {
    home: [loadApp(paths.home, createHistoryGroup, () => emptyGroup)],
    players: [visitPath(paths.toGroup(groupId))],
    "add player error": [pressButton("Add player"), pressButton("Add")],
    overview: [closeSheet, restrictToPhone(pressTab("Play and results"))],
    edit: [pressButton("Edit group")],
    "delete confirmation": [pressButton("Delete group")],
    "player editor": [visitPath(paths.toPlayerEditor(groupId, playerId))]
  },
  "import and export": {
    reports: [loadApp(paths.toImportExport(groupId), createHistoryGroup, () => emptyGroup)],
    "subject picker": [pressButton("Change tournament")],
    columns: [closeSheet, (page) => chooseRosterFile(page, "invalid_rows_and_duplicates.csv")],
    "column picker": [pressButton(/^First name: /)],
    preview: [closeSheet, restrictToPhone(pressButton("Preview"))],
    "empty paste": [visitPath(paths.toPasteList(groupId))],
    "pasted list": [fillTextbox("Names, one per line", "MARTIN Léa F 3\nNoé Diallo\nInès\nInès")]
  },
  challenges: {
    ladder: [loadApp(paths.toChallenges(groupId), createHistoryGroup, () => emptyGroup)],
    challenger: [pressButton(/^Rank 5,/)],
    refusal: [pressButton(/^Rank 1,/)],
    "score entry": [pressButton(/^Court 1/)],
    scoring: [closeSheet, pressButton("Scoring")],
    history: [closeSheet, restrictToPhone(pressTab("History"))],
    filter: [pressButton(/^Filter/)],
    "no players": [visitPath(paths.toChallenges(emptyGroup.id))]
  },
  "no results": {
    ladder: [loadApp(paths.toChallenges(), () => rosterGroup)],
    "starting order": [pressButton(/^Starting order/)],
    statistics: [visitPath(paths.toGroupStats(groupId))]
  },
  "new cycle": {
    "no cycle": [loadApp(paths.toCycles(), () => createTournamentGroup({ resultCount: Infinity }))],
    calendar: [pressButton("New cycle"), pressButton(/^Start date/)],
    "no session": [pressButton("Create cycle"), (page) => page.getByText("No ranking yet").first().waitFor()],
    "add sessions": [pressButton("Add sessions")]
  },
  cycles: {
    list: [loadApp(paths.toCycles(groupId), createHistoryGroup, () => emptyGroup)],
    ranking: [pressButton(/^Badminton cycle/)],
    help: [pressButton("How the ranking works")],
    grades: [closeSheet, pressButton("Export grades")],
    edit: [closeSheet, pressButton("Edit cycle")],
    sessions: [closeSheet, pressTab("Sessions")],
    "pair scale": [pressButton(/^Split by level/)]
  },
  statistics: {
    table: [loadApp(paths.toGroupStats(groupId), createHistoryGroup)],
    sort: [pressButton("Sort")],
    "tournament picker": [closeSheet, pressRadio("One tournament")],
    player: [visitPath(paths.toPlayerStats(groupId, playerId))],
    "player in a tournament": [pressRadio("One tournament"), pressButton(/^Lesson 3/)]
  }
};
