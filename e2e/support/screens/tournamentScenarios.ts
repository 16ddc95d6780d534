import { paths } from "../../../apps/mobile/src/navigation/paths";
import { getNextTournamentId } from "../../../dev/demo/createTournament";
import { getSideButton } from "../board";
import { enterWin, toggleForfeit, typeScore } from "../score";
import { fillStorageQuota } from "../storage";
import {
  createPairGroup,
  createResumedGroup,
  createTournamentGroup,
  emptyGroup,
  rosterGroup
} from "./groups";
import {
  closeSheet,
  fillTextbox,
  loadApp,
  pressButton,
  pressMatch,
  pressRadio,
  pressTab,
  restrictToWidths,
  visitPath,
  type Scenario,
  type Step
} from "./steps";

const tournamentId = getNextTournamentId(rosterGroup);
const boardPath = paths.toBoard(tournamentId);

function openOption(title: string): Step[] {
  return [pressButton("Options"), pressButton(new RegExp(`^${title}(,|$)`))];
}

export const TOURNAMENT_SCENARIOS: Record<string, Scenario> = {
  "quick setup": {
    form: [
      loadApp(
        paths.toQuickSetup(rosterGroup.id),
        () => rosterGroup,
        () => emptyGroup
      )
    ],
    "no players": [pressRadio(emptyGroup.name)]
  },
  "full setup": {
    players: [loadApp(paths.toFullSetup(), () => rosterGroup)],
    split: [pressRadio("By level")],
    pools: [pressTab("Pools")],
    qualifiers: [pressTab("Qualifiers")],
    "final phase": [pressTab("Final phase")],
    scoring: [pressTab("Scoring"), pressRadio("Time limit"), fillTextbox("Courts", "5")],
    preview: [pressTab("Preview")],
    "preview selection": [(page) => page.getByRole("checkbox").first().click()]
  },
  pools: {
    "first tab": [loadApp(boardPath, () => createTournamentGroup({ resultCount: 17 }))],
    pool: [pressTab("Pool A")],
    "standings help": [pressButton("How standings work")],
    "bracket preview": [closeSheet, pressTab("Main bracket")],
    options: [pressButton("Options")],
    "late arrival": [pressButton(/^Late arrival/), pressRadio(/^Rose/)],
    attendance: [closeSheet, ...openOption("Absence and return")],
    export: [closeSheet, ...openOption("Export")],
    rename: [closeSheet, ...openOption("Rename")],
    "gym display without courts": [closeSheet, ...openOption("Gym display")],
    home: [visitPath(paths.home)]
  },
  "score entry": {
    "new day": [loadApp(boardPath, createResumedGroup), pressTab("Pool A")],
    absence: [pressMatch("done")],
    "losing scores": [closeSheet, pressMatch("ready")],
    refusal: [(page) => typeScore(page, 9, 7), pressButton("Validate")],
    forfeit: [(page) => toggleForfeit(page, "B", "Absent")],
    "storage full": [fillStorageQuota, pressButton("Validate")]
  },
  "final phase": {
    "main bracket": [
      loadApp(boardPath, () => createTournamentGroup({ resultCount: 80 })),
      pressTab("Main bracket")
    ],
    repechage: [pressTab("Repechage")],
    consolation: [pressTab("Consolation")],
    placement: [pressTab("Placement")],
    positions: [pressTab("Positions")],
    correction: [pressTab("Pool A"), pressMatch("done")],
    "correction warning": [pressButton("Clear result")],
    "partial ranking": [visitPath(paths.toRanking(tournamentId))],
    home: [visitPath(paths.home)]
  },
  pair: {
    home: [loadApp(paths.home, createPairGroup, () => emptyGroup)],
    courts: [visitPath(boardPath)],
    "move match": [pressButton(/^Put .* on a court/)],
    "court settings": [closeSheet, ...openOption("Courts")],
    "find player": [closeSheet, pressButton("Find a player")],
    "player schedule": [pressButton(/^Léa/)],
    "finish now": [closeSheet, ...openOption("Finish now")],
    delete: [closeSheet, ...openOption("Delete")],
    "result toast": [closeSheet, pressButton(/^Court 2: /), enterWin],
    "second side": [
      pressButton("Dismiss"),
      (page) => getSideButton(page, 1).click(),
      pressTab("Pool A"),
      restrictToWidths({ min: 1024 }, pressButton("Both boards"))
    ],
    "gym display": openOption("Gym display")
  },
  "time mode": {
    timer: [loadApp(boardPath, () => createPairGroup({ scoring: { timeLimitMin: 4 } }))],
    keypad: [pressButton(/^Court 1: /)],
    "gym display": [closeSheet, pressButton("Start timer"), ...openOption("Gym display")]
  },
  "final ranking": {
    podium: [loadApp(paths.toRanking(tournamentId), () => createPairGroup({ resultCount: Infinity }))],
    "add to cycle": [pressButton("Add to cycle")],
    "update levels": [closeSheet, pressButton(/^Update levels/)],
    export: [closeSheet, pressButton("Export")],
    "school format": [pressButton(/^School software format/)],
    "copy lines": [pressButton("Copy")]
  }
};
