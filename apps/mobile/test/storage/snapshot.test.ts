import { createRandomSource } from "@classcourt/domain";

import { createClass } from "../../../../dev/demo/createClass";
import { addChallenges, addFinishedCycle } from "../../../../dev/demo/createHistory";
import { addTournament, addTournamentPair, HEAVIEST_FORMULA } from "../../../../dev/demo/createTournament";
import { pickBackupFile, restoreSnapshot } from "../../src/state/restoreCommands";
import { DEFAULT_SETTINGS } from "../../src/storage/settings";
import { decodeSnapshot, encodeSnapshot } from "../../src/storage/snapshot";
import { StorageError } from "../../src/storage/StorageError";
import { summarizeGroup } from "../support/summarizeGroup";
import { createTestServices, readAppData, startApp } from "../support/testServices";

const MUTATION_COUNT = 600;
const REPLACEMENT_TOKENS = ["0", "1", "2", "7", "-1", "99", "4000", "1e99", "null", "true", "x", "", "done"];

const historyGroup = addChallenges(addFinishedCycle(createClass({ playerCount: 9 }), 1), 3);
const pairGroup = addTournamentPair(createClass({ name: "4A", playerCount: 8 }, 1), {
  courtNumbers: [1, 2],
  hasReferees: true,
  resultCount: 2
});
const snapshot = {
  createdAt: "2027-01-05T10:00:00.000Z",
  settings: DEFAULT_SETTINGS,
  groups: [addTournament(historyGroup, { formula: HEAVIEST_FORMULA, resultCount: 14 }), pairGroup]
};
const text = encodeSnapshot(snapshot);

test.each([
  ["unchanged", text],
  ["with a byte order mark", `\uFEFF${text}`],
  ["indented with CRLF", JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n")]
])("a backup %s decodes to the same data", (_, fileText) => {
  expect(decodeSnapshot(fileText)).toEqual(snapshot);
});

function encodeGroups(...groups) {
  return encodeSnapshot({ ...snapshot, groups });
}

test.each([
  ["empty", "", "backupTruncated"],
  ["truncated", text.slice(0, -1), "backupTruncated"],
  ["another app's JSON", '{"groups":[]}', "backupForeign"],
  ["null", "null", "backupForeign"],
  ["a newer format", text.replace('"formatVersion":1', '"formatVersion":2'), "backupNewer"],
  ["a repeated group", encodeGroups(pairGroup, pairGroup), "backupInconsistent"],
  [
    "a missing player",
    encodeGroups({ ...pairGroup, players: pairGroup.players.slice(1) }),
    "backupInconsistent"
  ],
  [
    "a missing linked side",
    encodeGroups({ ...pairGroup, tournamentEntries: pairGroup.tournamentEntries.slice(1) }),
    "backupInconsistent"
  ],
  ["a missing session", encodeGroups({ ...historyGroup, tournamentEntries: [] }), "backupInconsistent"],
  [
    "a foreign challenge",
    encodeGroups({ ...pairGroup, challenges: historyGroup.challenges }),
    "backupInconsistent"
  ]
])("%s is refused", (_, fileText, code) => {
  expect(() => decodeSnapshot(fileText)).toThrow(expect.objectContaining({ code }));
});

/** Replaces one token by a constant or by another token, or deletes the text between two tokens. */
function mutateText(getRandomInteger) {
  const tokens = [...text.matchAll(/\w+/g)];
  const tokenIndex = getRandomInteger(tokens.length);
  const { index, 0: token } = tokens[tokenIndex];
  const kind = getRandomInteger(4);
  if (kind === 0)
    return (
      text.slice(0, index) + text.slice(tokens[tokenIndex + 1 + getRandomInteger(16)]?.index ?? text.length)
    );
  const replacement =
    kind === 1
      ? tokens[getRandomInteger(tokens.length)][0]
      : REPLACEMENT_TOKENS[getRandomInteger(REPLACEMENT_TOKENS.length)];
  return text.slice(0, index) + replacement + text.slice(index + token.length);
}

test("a mutated backup is refused with a cause, or restores whole and opens", async () => {
  const getRandomInteger = createRandomSource(1);
  let restoreCount = 0;
  for (let mutationIndex = 0; mutationIndex < MUTATION_COUNT; mutationIndex++) {
    const app = await startApp(createTestServices([createClass({ playerCount: 2 }, 2)]));
    const mutatedText = mutateText(getRandomInteger);
    app.services.files.pickFile.mockResolvedValue({
      byteCount: mutatedText.length,
      readText: async () => mutatedText
    });
    const pickedSnapshot = await pickBackupFile(app).catch((error) =>
      expect(error).toBeInstanceOf(StorageError)
    );
    if (!pickedSnapshot) continue;
    await restoreSnapshot(app, pickedSnapshot);
    const restartedApp = await startApp(app.services);
    expect(readAppData(restartedApp)).toEqual(readAppData(app));
    expect(restartedApp.state.getState().groups.map(summarizeGroup)).toHaveLength(
      pickedSnapshot.groups.length
    );
    restoreCount++;
  }
  expect(restoreCount).toBeGreaterThan(0);
  expect(restoreCount).toBeLessThan(MUTATION_COUNT / 2);
});
