import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { decodeSnapshot } from "../../src/storage/snapshot";
import { createMemoryStore } from "../support/memoryStore";
import { summarizeGroup } from "../support/summarizeGroup";
import { createTestServices, startApp } from "../support/testServices";

// Each directory holds data as a release stored it. Its files are never edited or regenerated.
const FIXTURES_DIRECTORY = path.resolve(require.resolve("../fixtures/format1/store.json"), "../..");

describe.each(readdirSync(FIXTURES_DIRECTORY))("%s", (directoryName) => {
  const readFixture = (fileName) =>
    readFileSync(path.join(FIXTURES_DIRECTORY, directoryName, fileName), "utf8");
  const expectedSummaries = JSON.parse(readFixture("expected.json"));

  test("the stored data gives the same matches, rankings and statistics", async () => {
    const app = await startApp(
      createTestServices([], { store: createMemoryStore(JSON.parse(readFixture("store.json"))) })
    );
    const { groups, settings, unreadableRecords } = app.state.getState();
    expect(unreadableRecords).toEqual([]);
    expect(groups.map(summarizeGroup)).toEqual(expectedSummaries);
    expect(decodeSnapshot(readFixture("backup.json"))).toMatchObject({ groups, settings });
  });

  test("the backup gives the same matches, rankings and statistics, and loses no field", () => {
    const snapshot = decodeSnapshot(readFixture("backup.json"));
    const { groups, settings } = JSON.parse(readFixture("backup.json"));
    expect(snapshot.groups.map(summarizeGroup)).toEqual(expectedSummaries);
    expect(snapshot).toMatchObject({ groups, settings });
  });
});
