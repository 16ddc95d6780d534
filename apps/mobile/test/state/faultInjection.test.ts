import { findGroupInconsistency } from "@classcourt/domain";

import { StorageFull } from "../../src/storage/Store";
import { COMMAND_STEPS, getStepContext } from "../support/commandScenario";
import { createMemoryStore, encodeStoreEntries } from "../support/memoryStore";
import { createTestServices, readAppData, startApp } from "../support/testServices";

const { ids } = createTestServices();

function startAppOn(entries) {
  return startApp(createTestServices([], { store: createMemoryStore(entries), ids }));
}

function readEntries(app) {
  return Object.fromEntries(app.services.store.values);
}

/**
 * Runs one command with a fault at the write `faultIndex`. "reject" fails that write only; "crash" never
 * settles it, as when the process is killed.
 */
async function runStep(entries, [command, getArguments], previousValue, faultIndex = -1, fault = "reject") {
  const app = await startAppOn(entries);
  const { store } = app.services;
  let writeCount = 0;
  const value = await new Promise((resolve, reject) => {
    for (const method of ["set", "remove"]) {
      const write = store[method];
      store[method] = (key, text) => {
        if (writeCount++ !== faultIndex) return write(key, text);
        return fault === "reject"
          ? Promise.reject(new StorageFull(key))
          : new Promise(() => resolve(undefined));
      };
    }
    command(app, ...getArguments(getStepContext(app, previousValue))).then(resolve, (error) =>
      (error instanceof StorageFull ? resolve : reject)(error)
    );
  });
  return { app, value, writeCount };
}

test("a fault at any write of any command leaves the data before it or the data after it", async () => {
  let entries = encodeStoreEntries([]);
  let previousValue;
  for (const step of COMMAND_STEPS) {
    const commandName = step[0].name;
    const dataBefore = readAppData(await startAppOn(entries));
    const { app, value, writeCount } = await runStep(entries, step, previousValue);
    const dataAfter = readAppData(app);
    expect([commandName, dataAfter]).not.toEqual([commandName, dataBefore]);
    expect(readAppData(await startAppOn(readEntries(app)))).toEqual(dataAfter);
    expect(app.state.getState().groups.flatMap((group) => findGroupInconsistency(group) ?? [])).toEqual([]);
    const replacesGeneration = ["restoreSnapshot", "eraseAllData"].includes(commandName);
    expect([commandName, writeCount > 1]).toEqual([commandName, replacesGeneration]);

    for (const fault of ["reject", "crash"]) {
      for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
        const faultyRun = await runStep(entries, step, previousValue, faultIndex, fault);
        const restartedApp = await startAppOn(readEntries(faultyRun.app));
        const { generation, ...records } = readEntries(restartedApp);
        const expectedData = generation === entries.generation ? dataBefore : dataAfter;
        const caseName = `${commandName}: ${fault} at write ${faultIndex}`;
        expect([caseName, readAppData(restartedApp)]).toEqual([caseName, expectedData]);
        expect(Object.keys(records).filter((key) => !key.startsWith(generation))).toEqual([]);
        if (fault === "reject")
          expect([caseName, readAppData(faultyRun.app)]).toEqual([caseName, expectedData]);
      }
    }
    entries = readEntries(app);
    previousValue = value;
  }
});
