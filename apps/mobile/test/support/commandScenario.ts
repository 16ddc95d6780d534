import {
  createSetupDraft,
  getCourtSettings,
  listMatches,
  listRankedPlayerIds,
  listTournaments
} from "@classcourt/domain";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournament } from "../../../../dev/demo/createTournament";
import * as backups from "../../src/state/backupCommands";
import * as courts from "../../src/state/courtCommands";
import * as cycles from "../../src/state/cycleCommands";
import * as groups from "../../src/state/groupCommands";
import * as ladder from "../../src/state/ladderCommands";
import * as restore from "../../src/state/restoreCommands";
import * as results from "../../src/state/resultCommands";
import * as roster from "../../src/state/rosterCommands";
import * as setup from "../../src/state/setupCommands";
import * as timer from "../../src/state/timerCommands";
import * as tournaments from "../../src/state/tournamentCommands";
import { DEFAULT_SETTINGS } from "../../src/storage/settings";

const SCORE = { scoreA: 11, scoreB: 7 };
const SCORE_ENTRY = { result: SCORE, absentSides: [] };
const CYCLE_INPUT = { name: "Autumn", startDate: "2027-01-04" };
const SNAPSHOT = {
  createdAt: "2027-01-05T10:00:00.000Z",
  settings: { ...DEFAULT_SETTINGS, defaultPointsToWin: 15 },
  groups: [addTournament(createClass({ name: "3A" }, 1), { resultCount: 5 }), createClass({ name: "3B" }, 2)]
};

function updateSettings(app, changes) {
  return app.updateSettings(changes);
}

function removeGroup(app, groupId) {
  return app.removeGroup(groupId);
}

function createPairDraft(group) {
  const ids = ["upper", "lower"];
  const draft = createSetupDraft(group, "full", {
    defaultPointsToWin: 11,
    createId: () => ids.shift(),
    createRandomSeed: () => 1
  });
  return {
    ...draft,
    splitCriterion: "level",
    courtCount: 2,
    hasReferees: true,
    sides: draft.sides.map((side) => ({ ...side, scoring: { timeLimitMin: 5 } }))
  };
}

/** What a step's arguments are built from: the app's state, and the value of the previous step. */
export function getStepContext(app, previousValue) {
  const [group] = app.state.getState().groups;
  if (!group) return {};
  const [upper, lower] = listTournaments(group);
  const [defenderId, challengerId] = listRankedPlayerIds(group);
  return {
    group,
    upper,
    lower,
    previousValue,
    match: upper && listMatches(upper).find(({ court }) => court !== undefined),
    queuedMatch: upper && listMatches(upper).find(({ status, court }) => status === "ready" && !court),
    cycle: group.cycles[0],
    challenge: { id: "challenge", challengerId, defenderId }
  };
}

/** Every command that writes to the Store, as [command, getArguments], in an order in which each applies. */
export const COMMAND_STEPS = [
  [groups.saveNewGroup, () => [{ name: "5B", activity: "" }, createClass({ playerCount: 8 }).players]],
  [groups.saveGroupDetails, ({ group }) => [group.id, { name: "5C", activity: "Badminton" }]],
  [updateSettings, () => [{ theme: "dark" }]],
  [roster.editPlayer, ({ group }) => [group.players[0], () => ({ firstName: "Ana" })]],
  [setup.startTournaments, ({ group }) => [group.id, createPairDraft(group)]],
  [timer.updateTimer, ({ upper }) => [upper, "start"]],
  [courts.requeueMatch, ({ upper, match }) => [upper, match.id]],
  [courts.moveMatch, ({ upper, queuedMatch }) => [upper, queuedMatch.id, 1]],
  [
    courts.saveCourtSettings,
    ({ upper, lower }) => [
      upper,
      { ...getCourtSettings([upper, lower]), courtCount: 3, courtNumbersBySide: [[1], [2, 3]] }
    ]
  ],
  [results.saveLiveScore, ({ upper, match }) => [upper, match.id, { scoreA: 3, scoreB: 2 }]],
  [results.saveMatchResult, ({ upper, match }) => [upper, match, SCORE_ENTRY]],
  [results.undoMatchResult, ({ previousValue }) => [previousValue]],
  [results.saveMatchResult, ({ upper, match }) => [upper, match, SCORE_ENTRY]],
  [tournaments.skipAttendance, ({ upper }) => [upper]],
  [
    tournaments.saveAttendance,
    ({ upper }) => [upper, { absentPlayerIds: [upper.entrants[0].playerId], refereeOnlyIds: [] }]
  ],
  [results.returnAbsentPlayer, ({ upper }) => [upper, upper.entrants[0].playerId]],
  [
    roster.saveNewPlayers,
    ({ group }) => [group.id, [{ firstName: "Eli", lastName: "", gender: "X", level: 2 }]]
  ],
  [
    tournaments.saveLateArrival,
    ({ group, upper }) => [group.id, { tournamentId: upper.id, playerId: group.players.at(-1).id }]
  ],
  [tournaments.renameTournament, ({ upper }) => [upper, "Cup"]],
  [tournaments.finishTournament, ({ upper }) => [upper, {}]],
  [courts.acceptCourtHandover, ({ lower }) => [lower]],
  [cycles.createCycle, ({ group }) => [group.id, CYCLE_INPUT]],
  [cycles.addSessionsToCycle, ({ cycle, upper }) => [cycle, [{ tournamentId: upper.id }]]],
  [cycles.changePairScale, ({ cycle, upper }) => [cycle, { tournamentId: upper.id, pairScale: "separate" }]],
  [cycles.changeCycleScale, ({ cycle }) => [cycle, [50, 40, 30]]],
  [cycles.editCycle, ({ cycle }) => [cycle, { ...CYCLE_INPUT, name: "Winter" }]],
  [cycles.updateLevels, ({ group }) => [group.id, { [group.players[0].id]: 1 }]],
  [tournaments.resumeTournament, ({ upper }) => [upper]],
  [ladder.saveLadderScoring, ({ group }) => [group.id, { timeLimitMin: 4 }]],
  [ladder.saveStartingOrder, ({ group }) => [group.id, { kind: "random", randomSeed: 1 }]],
  [ladder.saveOpenChallenge, ({ group, challenge }) => [group.id, challenge]],
  [ladder.cancelOpenChallenge, ({ group, challenge }) => [group.id, challenge.id]],
  [ladder.saveChallengeResult, ({ group, challenge }) => [group.id, { ...challenge, ...SCORE }]],
  [ladder.undoChallengeResult, ({ group, challenge }) => [group.id, challenge.id]],
  [roster.savePlayerDeletion, ({ group }) => [group.players[1]]],
  [tournaments.deleteTournaments, ({ group, lower }) => [group.id, [lower.id]]],
  [cycles.removeSessionFromCycle, ({ cycle, upper }) => [cycle, upper.id]],
  [cycles.deleteCycle, ({ cycle }) => [cycle]],
  [backups.shareCurrentData, () => []],
  [restore.restoreSnapshot, () => [SNAPSHOT]],
  [removeGroup, ({ group }) => [group.id]],
  [restore.eraseAllData, () => []]
];
