import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getReportFileStem } from "../../src/report";
import { EXPORTED_AT } from "../support/reports";

function getFileStem(overrides) {
  return getReportFileStem({ title: "Final ranking", groupName: "5B", ...overrides }, EXPORTED_AT);
}

test("a file is named after its group, subject, report and date", () => {
  assert.equal(getFileStem({}), "5B_Final-ranking_2027-01-07");
  assert.equal(
    getFileStem({ groupName: "6ème 二班", subjectName: "Coupe d'été!", date: "2026-06-30T12:00" }),
    "6ème-二班_Coupe-d-été_Final-ranking_2026-06-30"
  );
});

test("path separators, dots and symbols are removed", () => {
  assert.equal(getFileStem({ groupName: "5B/../x" }), "5B-x_Final-ranking_2027-01-07");
  assert.equal(getFileStem({ groupName: '..\\:*?"<>|%#[]🏸\u202e' }), "Final-ranking_2027-01-07");
});

test("any names give one path segment of at most 255 bytes", () => {
  const name = fc.oneof(
    fc.string({ unit: "binary", maxLength: 121, size: "max" }),
    fc.string(),
    fc.constant("𠀀".repeat(60)),
    fc.constant("x".repeat(121))
  );
  fc.assert(
    fc.property(name, name, name, (groupName, subjectName, title) => {
      const fileStem = getFileStem({ groupName, subjectName, title });
      assert.match(fileStem, /^(?!-)[\p{L}\p{M}\p{N}_-]+$/u);
      assert.ok(Buffer.byteLength(`${fileStem}.pdf`) <= 255);
    }),
    { seed: 1, numRuns: 500 }
  );
});
