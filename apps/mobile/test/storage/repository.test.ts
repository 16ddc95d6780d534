import { createClass } from "../../../../dev/demo/createClass";
import { addTournament } from "../../../../dev/demo/createTournament";
import { eraseAllData, restoreSnapshot } from "../../src/state/restoreCommands";
import { encodeRecord, getGroupKey, getSettingsKey, INITIAL_GENERATION } from "../../src/storage/records";
import { DEFAULT_SETTINGS } from "../../src/storage/settings";
import { createTestServices, readAppData, startApp } from "../support/testServices";

const group = addTournament(createClass());
const otherGroup = createClass({ name: "4A" }, 1);
const groupKey = getGroupKey(INITIAL_GENERATION, group.id);
const snapshot = { createdAt: "2027-01-05T10:00:00.000Z", settings: DEFAULT_SETTINGS, groups: [group] };
const recordText = encodeRecord(group);

test.each([
  ["truncated", recordText.slice(0, 300), "corrupt"],
  ["invalid", recordText.replace('"level":4', '"level":5'), "corrupt"],
  ["undecodable", recordText.replace("entrants", "x"), "corrupt"],
  ["newer", recordText.replace('"formatVersion":1', '"formatVersion":2'), "newerVersion"]
])("a %s record is reported, and only Erase all data removes it", async (_, text, cause) => {
  const services = createTestServices([group, otherGroup]);
  await services.store.set(groupKey, text);
  const app = await startApp(services);
  expect(readAppData(app)).toMatchObject({
    groups: [otherGroup],
    unreadableRecords: [{ key: groupKey, cause, groupName: "5B" }]
  });

  await restoreSnapshot(app, snapshot);
  expect(readAppData(await startApp(services))).toEqual({
    settings: DEFAULT_SETTINGS,
    groups: [group],
    unreadableRecords: []
  });
  expect(await services.store.get(groupKey)).toBe(text);
  await eraseAllData(app);
  expect(await services.store.listKeys()).toEqual(["generation"]);
});

test("unreadable settings are not overwritten", async () => {
  const services = createTestServices([group]);
  const key = getSettingsKey(INITIAL_GENERATION);
  await services.store.set(key, "{");
  const app = await startApp(services);
  await expect(app.updateSettings({ theme: "dark" })).rejects.toMatchObject({ code: "settingsUnreadable" });
  expect(await services.store.get(key)).toBe("{");
});

test.each([null, "", "corrupt"])("restored data opens when the generation key reads %p", async (value) => {
  const services = createTestServices([otherGroup]);
  await restoreSnapshot(await startApp(services), snapshot);
  await (value === null ? services.store.remove("generation") : services.store.set("generation", value));
  for (let startCount = 0; startCount < 2; startCount++)
    expect(readAppData(await startApp(services)).groups).toEqual([group]);
});

test("a Store that cannot be listed gives a failed start and no write", async () => {
  const services = createTestServices([group]);
  const setSpy = jest.spyOn(services.store, "set");
  jest.spyOn(services.store, "listKeys").mockRejectedValueOnce(new Error("database is locked"));
  const app = await startApp(services);
  expect(app.state.getState().loadStatus).toBe("failed");
  await app.loadData();
  expect(readAppData(app).groups).toEqual([group]);
  expect(setSpy).not.toHaveBeenCalled();
});
