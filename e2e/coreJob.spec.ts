import { getRankingHeading, playBoardMatches, readPositions } from "./support/board";
import { openBoardFromHome } from "./support/home";
import { getButton, getSheet, getText, getToast } from "./support/locators";
import { createGroupFromHome, pastePlayers, readStoredPlayers, summarizePlayers } from "./support/roster";
import { enterWin } from "./support/score";
import {
  dragWithMouse,
  getPreviewPool,
  openSetup,
  openStep,
  readPoolNames,
  selectOptions,
  submitSetup
} from "./support/setup";
import { expect, test } from "./support/test";

/** Pasted line, first name, last name, gender and level. A player beats every later one. */
const PLAYERS = (
  [
    ["BEN ZAHROUK Mohamed Ilyes M 3", "Mohamed Ilyes", "BEN ZAHROUK", "M", 3],
    ["D'ORVANCEL Maëlys F 2", "Maëlys", "D'ORVANCEL", "F", 2],
    ["DE LA VERNOUZE Jean-Baptiste M 4", "Jean-Baptiste", "DE LA VERNOUZE", "M", 4],
    ["ÉTRAVON Éléa F 1", "Éléa", "ÉTRAVON", "F", 1],
    ["LE GUERVAZEC Loïc G 2", "Loïc", "LE GUERVAZEC", "M", 2],
    ["ARVOLLIN Zoé f 3", "Zoé", "ARVOLLIN", "F", 3],
    ["IZAMBREL Charlie X 1", "Charlie", "IZAMBREL", "X", 1],
    ["CALVENOUX Anaïs F", "Anaïs", "CALVENOUX", "F", 2],
    ["FAUDRINOT Gaël 3", "Gaël", "FAUDRINOT", "X", 3],
    ["Inès F 1", "Inès", "", "F", 1],
    ["1. JOUVRAND--PELTRAC Lou-Anne", "Lou-Anne", "JOUVRAND--PELTRAC"],
    ["2. O'BRALLEN Kylian", "Kylian", "O'BRALLEN"],
    ["3) DU PRAZEL Marie-Lys", "Marie-Lys", "DU PRAZEL"],
    ["4) ÉVRANOT Émile", "Émile", "ÉVRANOT"],
    ["5 - KERVOUZAN Youna", "Youna", "KERVOUZAN"],
    ["6 - EL MAZRIOUI Rayan", "Rayan", "EL MAZRIOUI"],
    ["7.MORZELIN - TAVRIOT Anne Charlotte", "Anne Charlotte", "MORZELIN - TAVRIOT"],
    ["8 N'DOUMBRÉ Sékou", "Sékou", "N'DOUMBRÉ"],
    ["09. QUILLAVET-ROSNAC Océane", "Océane", "QUILLAVET-ROSNAC"],
    ["10.\tVAN DER KLOUVEN Timéo", "Timéo", "VAN DER KLOUVEN"],
    ["SAINT-ORVEL Noé", "Noé", "SAINT-ORVEL"],
    ["Basile LE TRAVENEC", "Basile", "LE TRAVENEC"],
    ["  HOURZAL   Capucine ", "Capucine", "HOURZAL"],
    ["de ROUVELZAC Apolline", "Apolline", "de ROUVELZAC"],
    ["Fatou", "Fatou", ""],
    ["Hugo Pradivel", "Hugo", "Pradivel"],
    ["TRAN VOUZY Linh", "Linh", "TRAN VOUZY"],
    ["URVALLE Victor", "Victor", "URVALLE"],
    ["WEZEMBAL Pénélope", "Pénélope", "WEZEMBAL"]
  ] as const
).map(([line, firstName, lastName, gender = "X", level = 2]) => ({
  line,
  firstName,
  lastName,
  gender,
  level
}));
const LINES_PER_PASTE = 10;
/** 5 pools of 4 and 3 pools of 3, a bracket of 16, and the third-place match. */
const MATCH_COUNT = 5 * 6 + 3 * 3 + 15 + 1;
const MATCH_COUNT_BEFORE_RELOAD = 27;

/** `name` is a short or a full name. */
function getPlayerIndex(name) {
  return PLAYERS.findIndex(({ firstName }) => `${name} `.startsWith(`${firstName} `));
}

/** The expected position of each player index, derived from `pools` and `results` alone. */
function listExpectedPositions(pools, results) {
  const loserPositions = { Final: 2, "3rd place": 4, "Quarter-final": 5, "Round-of-16 match": 9 };
  const winnerPositions = { Final: 1, "3rd place": 3 };
  const positions = [];
  for (const pool of pools) {
    const [, , thirdIndex, fourthIndex] = pool.map(getPlayerIndex).sort((first, second) => first - second);
    positions[thirdIndex] = 17;
    if (fourthIndex !== undefined) positions[fourthIndex] = 25;
  }
  for (const { stage, winnerIndex, loserIndex } of results) {
    positions[winnerIndex] ??= winnerPositions[stage];
    positions[loserIndex] ??= loserPositions[stage];
  }
  return positions;
}

test("a pasted class of 29 plays a full tournament through a reload, to the ranking that its results imply", async ({
  page
}) => {
  test.slow();
  await page.goto("/");
  await createGroupFromHome(page, "5B");
  for (let index = 0; index < PLAYERS.length; index += LINES_PER_PASTE) {
    const lines = PLAYERS.slice(index, index + LINES_PER_PASTE).map(({ line }) => line);
    await pastePlayers(page, lines.join("\n"));
  }
  expect(await readStoredPlayers(page)).toEqual(summarizePlayers(PLAYERS));

  await getButton(page, "Go back").click();
  await expect(getText(page, "5B · 29")).toBeVisible();
  await openSetup(page, "Full");
  await openStep(page, "Pools");
  await selectOptions(page, "Mixed balancing");
  await openStep(page, "Preview");
  const readPools = () =>
    Promise.all([..."ABCDEFGH"].map((letter) => readPoolNames(getPreviewPool(page, letter))));
  const [[draggedName], [targetName]] = await readPools();
  const getFirstRow = (letter) => getPreviewPool(page, letter).getByRole("checkbox").first();
  await dragWithMouse(page, getFirstRow("A"), getFirstRow("B"));
  await expect(getToast(page)).toContainText(`${draggedName} swapped with ${targetName}`);
  const pools = await readPools();
  expect(pools[0]).toContain(targetName);
  expect(pools[1]).toContain(draggedName);
  await submitSetup(page);

  const results = [];
  async function enterResult(names) {
    const [indexA, indexB] = names.map(getPlayerIndex);
    const title = await getSheet(page).getByRole("heading").first().innerText();
    results.push({
      stage: title.replace(/ \d+$/, ""),
      winnerIndex: Math.min(indexA, indexB),
      loserIndex: Math.max(indexA, indexB)
    });
    await enterWin(page, indexA < indexB ? "A" : "B", results.length % 10);
  }
  await playBoardMatches(page, { maxMatchCount: MATCH_COUNT_BEFORE_RELOAD, enterResult });
  await page.reload();
  await expect(getText(page, `${MATCH_COUNT_BEFORE_RELOAD} of ${MATCH_COUNT} matches`)).toBeVisible();
  await getButton(page, "Go back").click();
  await openBoardFromHome(page);
  await playBoardMatches(page, { enterResult });
  await expect(getRankingHeading(page)).toBeVisible();

  expect(results).toHaveLength(MATCH_COUNT);
  const poolBIndexes = results
    .filter(({ stage }) => stage === "Pool B")
    .flatMap(({ winnerIndex, loserIndex }) => [winnerIndex, loserIndex]);
  expect(new Set(poolBIndexes)).toEqual(new Set(pools[1].map(getPlayerIndex)));

  const rows = await readPositions(page);
  const expectedPositions = listExpectedPositions(pools, results);
  expect(rows[0]).toMatchObject({ name: "Mohamed Ilyes BEN ZAHROUK", reason: "won the final" });
  expect(rows.map(({ position }) => position)).toEqual(
    [...expectedPositions].sort((first, second) => first - second)
  );
  expect(new Map(rows.map(({ name, position }) => [getPlayerIndex(name), position]))).toEqual(
    new Map(expectedPositions.entries())
  );
});
