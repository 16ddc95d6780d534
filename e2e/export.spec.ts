import { readFile } from "node:fs/promises";

import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { addTournament, addTournamentPair } from "../dev/demo/createTournament";
import { createReportGroup } from "../packages/domain/test/support/reports";
import { getButton, getSheet, getText, getToast } from "./support/locators";
import { fillStorageQuota, openApp } from "./support/storage";
import { expect, test } from "./support/test";

const SCHOOL_EXPORT_LABEL = /^School software format/;

async function downloadCsv(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, buttonName).click()]);
  const text = await readFile(await download.path(), "utf8");
  return { fileName: download.suggestedFilename(), lines: text.split("\r\n").slice(0, -1) };
}

/** Replaces the print dialog, which headless Chromium lacks. Its first `failureCount` calls throw. */
async function recordPrintCalls(page, failureCount = 0) {
  await page.evaluate((count) => {
    window.printCalls = [];
    function stubPrint({ target: { contentWindow, contentDocument } }) {
      if (!contentWindow) return;
      contentWindow.print = () => {
        if (count-- > 0) throw new Error("print failed");
        window.printCalls.push({ title: document.title, text: contentDocument.body.textContent });
      };
    }
    document.addEventListener("load", stubPrint, { capture: true });
  }, failureCount);
  return () => page.evaluate(() => window.printCalls);
}

test("a CSV downloads under a safe name, even while the storage is full", async ({ page }) => {
  await openApp(page, [createClass({ name: "5B/../x" })], paths.toImportExport());
  await expect(getButton(page, "Challenges as CSV")).toBeDisabled();
  await fillStorageQuota(page);
  const { fileName, lines } = await downloadCsv(page, "Players as CSV");
  expect(fileName).toMatch(/^5B-x_Players_\d{4}-\d\d-\d\d\.csv$/);
  expect(lines).toHaveLength(13);
  expect(lines.slice(0, 2)).toEqual(["\uFEFFLast name;First name;Gender;Level", "Bernard;Noé;M;4"]);
});

test("a touch device shares the file, and downloads it only when sharing is refused", async ({ page }) => {
  await openApp(page, [createClass()], paths.toImportExport());
  await page.evaluate(() => {
    const errorNames = [undefined, "AbortError", "NotAllowedError"];
    window.sharedFileNames = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      const errorName = errorNames.shift();
      if (errorName) throw new DOMException("share failed", errorName);
      window.sharedFileNames.push(files[0].name);
    };
  });
  const firstDownload = page.waitForEvent("download");
  for (const title of ["Players", "Statistics", "Ladder"]) await getButton(page, `${title} as CSV`).click();
  expect((await firstDownload).suggestedFilename()).toContain("Ladder");
  expect(await page.evaluate(() => window.sharedFileNames)).toEqual([expect.stringContaining("Players")]);
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a failed PDF offers a retry, which prints the report under its file name", async ({ page }) => {
  await openApp(page, [createReportGroup()], paths.toCycle("cycle"));
  await getButton(page, "Export").click();
  const appTitle = await page.title();
  const readPrintCalls = await recordPrintCalls(page, 1);
  await getButton(page, "ATP ranking as PDF").click();
  await expect(page.getByRole("alert")).toContainText("The PDF could not be exported.");
  await getButton(page, "Retry").click();
  await expect.poll(readPrintCalls).toEqual([
    {
      title: expect.stringMatching(/^5B_Winter_ATP-ranking_/),
      text: expect.stringContaining("First3 LAST3")
    }
  ]);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(page).toHaveTitle(appTitle);
});

test("a running tournament prints its pool sheets, and an earlier one can be chosen", async ({ page }) => {
  await openApp(
    page,
    [addTournament(addTournament(createClass(), { resultCount: Infinity }))],
    paths.toImportExport()
  );
  await expect(getButton(page, "Final ranking as CSV")).toBeDisabled();
  await expect(getButton(page, SCHOOL_EXPORT_LABEL)).toBeDisabled();
  const readPrintCalls = await recordPrintCalls(page);
  await getButton(page, "Pool sheets as PDF").click();
  await expect
    .poll(readPrintCalls)
    .toEqual([
      { title: expect.stringContaining("Lesson-2"), text: expect.stringContaining("Pool C matches") }
    ]);

  await getButton(page, "Change tournament").click();
  await page.getByRole("radio", { name: "Lesson 1" }).click();
  const { fileName, lines } = await downloadCsv(page, "Final ranking as CSV");
  expect(fileName).toContain("5B_Lesson-1_Final-ranking_");
  expect(lines).toHaveLength(13);
});

test("a cycle's grades are previewed, downloaded and copied", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, [createReportGroup()], paths.toCycle("cycle"));
  await getButton(page, "Export").click();
  await getButton(page, SCHOOL_EXPORT_LABEL).click();
  await expect(page.getByLabel("LAST1, First1, Note 5, Missed 1")).toBeVisible();
  await expect(getText(page, "5 players, 1 without a value")).toBeVisible();
  expect((await downloadCsv(page, "Export CSV")).lines).toEqual([
    "\uFEFFNom;Prénom;Note",
    "LAST1;First1;5",
    "LAST2;First2;15",
    "LAST3;First3;20",
    "LAST4;First4;10",
    "LAST5;First5;"
  ]);

  await page.getByRole("radio", { name: "ATP points" }).click();
  await getSheet(page).getByRole("switch", { name: "Rank by mean points" }).click();
  const expectedTexts = {
    "Values only": "100\n80\n82,5\n60\n",
    "Names and values":
      "LAST1 First1\t100\nLAST2 First2\t80\nLAST3 First3\t82,5\nLAST4 First4\t60\nLAST5 First5\t"
  };
  for (const [formName, expectedText] of Object.entries(expectedTexts)) {
    await getButton(page, "Copy").click();
    await page.getByRole("button", { name: formName }).click();
    await expect(getToast(page)).toContainText("5 lines copied");
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
  }

  for (const name of ["Header line", "Decimal point"]) await page.getByRole("switch", { name }).click();
  expect((await downloadCsv(page, "Export CSV")).lines[2]).toBe("LAST3;First3;82.5");
});

test("a pair split by level exports one class list, on the chosen scale", async ({ page }) => {
  await openApp(page, [addTournamentPair(createClass(), { resultCount: Infinity })], paths.toImportExport());
  await getButton(page, SCHOOL_EXPORT_LABEL).click();
  async function countTopGrades() {
    const { lines } = await downloadCsv(page, "Export CSV");
    expect(lines.filter((line) => /\d$/.test(line))).toHaveLength(12);
    return lines.filter((line) => line.endsWith(";20")).length;
  }
  expect(await countTopGrades()).toBe(1);
  await page.getByRole("radio", { name: "Each tournament by itself" }).click();
  expect(await countTopGrades()).toBe(2);
});
