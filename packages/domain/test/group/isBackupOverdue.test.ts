import assert from "node:assert/strict";
import { test } from "node:test";

import { createGroup, isBackupOverdue } from "../../src";

const group = createGroup("group", "2027-01-01T08:00:00.000Z", { name: "5B", activity: "" });

for (const [lastResultAt, snapshotAt, expected] of [
  [undefined, undefined, false],
  ["2027-01-15T08:00:00.000Z", undefined, false],
  ["2027-01-15T08:00:01.000Z", undefined, true],
  ["2027-03-15T08:00:00.000Z", "2027-03-01T08:00:00.000Z", false],
  ["2027-03-15T08:00:01.000Z", "2027-03-01T08:00:00.000Z", true]
]) {
  test(`isBackupOverdue is ${expected} for lastResultAt ${lastResultAt} and snapshotAt ${snapshotAt}`, () => {
    assert.equal(isBackupOverdue([{ ...group, lastResultAt }], snapshotAt), expected);
  });
}
