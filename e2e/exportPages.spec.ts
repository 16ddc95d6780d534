import { addLatePlayer, listTournaments } from "@classcourt/domain";
import { buildBracketsReport, buildPoolSheetsReport, renderPdfDocument } from "@classcourt/domain/report";

import { createClass } from "../dev/demo/createClass";
import { addChallenges, addFinishedCycle } from "../dev/demo/createHistory";
import { addTournament, HEAVIEST_FORMULA, simulateResults } from "../dev/demo/createTournament";
import { buildAllReports, EXPORTED_AT } from "../packages/domain/test/support/reports";
import { PHONE_VIEWPORT } from "./support/browser";
import { expect, test } from "./support/test";

const A4_SIZES_PT = { portrait: [595, 842], landscape: [842, 595] };

test.skip(
  ({ viewport }) => viewport.width === PHONE_VIEWPORT.width,
  "Printed pages do not depend on the viewport"
);

/** Runs in the page. The text of each element that extends past the box that must contain it. */
function listOverflowingTexts() {
  const containerSelectors = {
    ".row": "main",
    ".tree": "main",
    ".row span": ".row > div",
    ".side span": ".side",
    ".podium span": ".podium",
    "header span": "h1, strong, p",
    "footer p": "footer"
  };
  return Object.entries(containerSelectors).flatMap(([selector, containerSelector]) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => {
        const inner = element.getBoundingClientRect();
        const outer = element.closest(containerSelector).getBoundingClientRect();
        return (
          Math.max(
            outer.top - inner.top,
            outer.left - inner.left,
            inner.bottom - outer.bottom,
            inner.right - outer.right,
            element.scrollWidth - element.clientWidth
          ) > 1
        );
      })
      .map((element) => `${selector}: ${element.textContent}`)
  );
}

async function expectIntactPages(page, report) {
  const { html, orientation } = renderPdfDocument(report, EXPORTED_AT);
  await page.setContent(html);
  expect(await page.evaluate(listOverflowingTexts), report.title).toEqual([]);
  const pdfSource = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  const pageSizes = [...pdfSource.matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(([, ...size]) =>
    size.map(Math.round)
  );
  expect(pageSizes, report.title).toEqual(
    Array(await page.locator(".page").count()).fill(A4_SIZES_PT[orientation])
  );
}

function addHistory(group) {
  return addTournament(addChallenges(addFinishedCycle(group, 9), 50), {
    formula: HEAVIEST_FORMULA,
    resultCount: Infinity
  });
}

for (const classOptions of [
  { playerCount: 12 },
  { playerCount: 30, hasLongNames: true, name: "W".repeat(40) }
]) {
  test(`every report of ${classOptions.playerCount} players prints on A4 with nothing cut`, async ({
    page
  }) => {
    for (const report of Object.values(buildAllReports(addHistory(createClass(classOptions))))) {
      await expectIntactPages(page, report);
    }
  });
}

test("a bracket of 64 prints on five pages with nothing cut", async ({ page }) => {
  const group = addTournament(createClass({ playerCount: 64 }), {
    formula: { kind: "quick" },
    resultCount: 50
  });
  await expectIntactPages(page, buildBracketsReport(group, listTournaments(group)[0]));
  await expect(page.locator(".page")).toHaveCount(5);
});

test("a round robin that late arrivals enlarge prints with nothing cut", async ({ page }) => {
  const baseGroup = createClass({ hasLongNames: true });
  const group = addTournament(baseGroup, {
    formula: { kind: "quick" },
    players: baseGroup.players.slice(0, 5)
  });
  let [tournament] = listTournaments(group);
  for (const player of group.players.slice(5)) {
    tournament = addLatePlayer(tournament, player).tournament;
    await expectIntactPages(page, buildPoolSheetsReport(group, simulateResults(tournament)));
  }
});

function listReportsWithNames(names) {
  const group = createClass();
  const players = group.players.map((player) => ({ ...player, ...names }));
  return Object.values(buildAllReports(addHistory({ ...group, players })));
}

test("names of the maximum length stay inside their boxes", async ({ page }) => {
  for (const report of listReportsWithNames({
    firstName: "Maximilian".repeat(6),
    lastName: "WOLF-MONTAGU".repeat(5)
  })) {
    await expectIntactPages(page, report);
  }
});

test("HTML in a name prints as text", async ({ page }) => {
  const firstName = "<img src=x onerror=alert(1)>";
  for (const report of listReportsWithNames({ firstName })) {
    await expectIntactPages(page, report);
    await expect(page.locator("main").first()).toContainText(firstName);
    await expect(page.locator("img")).toHaveCount(0);
  }
});
