import assert from "node:assert/strict";
import { test } from "node:test";

import { estimateLineCount, estimateTextWidth, estimateTwoLineWidth, findFontSize } from "../../src";

const FONT_RANGE = { minFontSize: 8, maxFontSize: 40, lineHeightRatio: 1.25 };

test("estimateTextWidth orders narrow, average, capital and full-width characters", () => {
  const [narrow, average, capital, fullWidth] = ["ili", "aéo", "AÉO", "李小龍"].map((text) =>
    estimateTextWidth(text, 10)
  );
  assert.ok(narrow < average && average < capital && capital < fullWidth);
  assert.equal(fullWidth, 30);
});

test("estimateTwoLineWidth is that of the longer line of the most even break", () => {
  for (const [text, longerLine] of [
    ["Clémentine", "Clémentine"],
    ["Mohamed B.", "Mohamed"],
    ["Léa-Amira Dominique M.", "Dominique M."],
    ["Jean-Baptiste\u00a0M.", "Baptiste M."]
  ])
    assert.equal(estimateTwoLineWidth(text, 14).toFixed(3), estimateTextWidth(longerLine, 14).toFixed(3));
});

test("estimateLineCount breaks after a space or a hyphen, and inside a word that is wider than a line", () => {
  assert.deepEqual(
    ["", "Léa M.", "Léa Martin", "Anne-Laure", "李".repeat(12)].map((text) =>
      estimateLineCount(text, 40, 10)
    ),
    [1, 1, 2, 2, 4]
  );
});

test("findFontSize is limited by the range, the height, the longest word and the line count", () => {
  assert.equal(findFontSize("Léa", { width: 500, height: 500 }, FONT_RANGE), 40);
  assert.equal(findFontSize("Léa", { width: 500, height: 25 }, FONT_RANGE), 20);
  assert.equal(findFontSize("李小龍", { width: 45, height: 500 }, FONT_RANGE), 15);
  assert.equal(findFontSize("李小龍 李小龍", { width: 90, height: 50 }, FONT_RANGE), 20);
  assert.equal(findFontSize("Léa", { width: 0, height: 0 }, FONT_RANGE), 8);
});
