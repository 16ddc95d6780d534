import { paths } from "../../../apps/mobile/src/navigation/paths";
import { getGroupKey, INITIAL_GENERATION } from "../../../apps/mobile/src/storage/records";
import { getNextTournamentId } from "../../../dev/demo/createTournament";
import { seedStorage } from "../storage";
import { createHistoryGroup, createTournamentGroup, emptyGroup, rosterGroup } from "./groups";
import { GROUP_SCENARIOS } from "./groupScenarios";
import { closeSheet, fillTextbox, loadApp, pressButton, visitPath, type Scenario } from "./steps";
import { TOURNAMENT_SCENARIOS } from "./tournamentScenarios";

function createCorruptGroup() {
  const group = createTournamentGroup({ resultCount: Infinity });
  return { ...group, tournamentEntries: [{ ...group.tournamentEntries[0], body: "{}" }] };
}

/** Every screen, tab, sheet and notable state of the app. A new one belongs in this list. */
export const SCENARIOS: Record<string, Scenario> = {
  "empty install": {
    home: [loadApp(paths.home)],
    "no group": [pressButton("Cycles")],
    "new group error": [pressButton("New group"), pressButton("Create group")],
    "no players": [fillTextbox("Group name", "5B"), pressButton("Create group")],
    "not found": [visitPath("/missing")]
  },
  ...GROUP_SCENARIOS,
  ...TOURNAMENT_SCENARIOS,
  settings: {
    form: [loadApp(paths.settings, createHistoryGroup)],
    "ATP scale error": [
      pressButton("Edit scale"),
      fillTextbox("Points for 2nd", "200"),
      pressButton("Save scale")
    ]
  },
  backups: {
    "no backup": [loadApp(paths.backups, createHistoryGroup)],
    list: [pressButton("Save now")],
    restore: [pressButton(/^Restore the backup/)],
    "old tournaments": [closeSheet, pressButton("Delete old tournaments")],
    "offer on Home": [
      (page) => page.evaluate(() => localStorage.clear()),
      visitPath(paths.home),
      (page) => page.getByText("This device has a backup").waitFor()
    ]
  },
  "corrupt data": {
    "crash page": [loadApp(paths.toBoard(getNextTournamentId(rosterGroup)), createCorruptGroup)],
    "unreadable group": [
      (page) => seedStorage(page, { [getGroupKey(INITIAL_GENERATION, emptyGroup.id)]: "{" }),
      visitPath(paths.home)
    ]
  }
};
