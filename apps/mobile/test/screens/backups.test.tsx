import { act, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { eraseAndRestoreSnapshot } from "../../src/state/restoreCommands";
import { DEFAULT_SETTINGS } from "../../src/storage/settings";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, startApp } from "../support/testServices";

test("a saved backup is restored after confirmation", async () => {
  const services = createTestServices([createClass()]);
  await renderApp(services);
  for (const label of ["Backups", "Save now", /^Restore the backup/, "Restore"]) await pressControl(label);
  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect(screen.getByText("5B · 12")).toBeOnTheScreen();
  expect(await services.backupStore.listFiles()).toHaveLength(2);
});

test("a slow write shows a pending state until it completes", async () => {
  const services = createTestServices([createClass()]);
  let resolveWrite;
  services.backupStore.writeFile = () => new Promise((resolve) => (resolveWrite = resolve));
  await renderApp(services, "/backups");
  await pressControl("Save now");
  expect(await screen.findByText("Saving…")).toBeOnTheScreen();
  await act(async () => resolveWrite());
  expect(screen.queryByText("Saving…")).toBeNull();
});

const snapshot = { settings: DEFAULT_SETTINGS, groups: [createClass({ name: "4A" }, 1)] };

test("after a kill during erase and restore, Home says so and leads to the earlier data", async () => {
  const services = createTestServices([createClass()]);
  const app = await startApp(services);
  const { set } = services.store;
  await new Promise((resolveKill) => {
    services.store.set = (key, value) =>
      key.endsWith("/settings") ? new Promise(() => resolveKill()) : set(key, value);
    void eraseAndRestoreSnapshot(app, snapshot);
  });
  services.store.set = set;

  await renderApp(services);
  await screen.findByText("A restore did not finish");
  expect(screen.getByText(/backup of 8 Jan 2027, 09:00 \(1 group · 12 players/)).toBeOnTheScreen();
  for (const label of ["Open Backups", /^Restore the backup/, "Restore"]) await pressControl(label);
  expect(screen.getByText("5B · 12")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Open Backups")).toBeNull();
});

test("after a completed restore, a Home without groups reports no interruption", async () => {
  const app = await startApp(createTestServices([createClass()]));
  await eraseAndRestoreSnapshot(app, snapshot);
  await app.removeGroup(snapshot.groups[0].id);
  await renderApp(app.services);
  expect(await screen.findByText("This device has a backup")).toBeOnTheScreen();
});

test("when the system has reset the Store, Home offers the backup until it is deleted", async () => {
  const services = createTestServices([createClass()]);
  await eraseAndRestoreSnapshot(await startApp(services), snapshot);
  services.store.values.clear();
  await renderApp(services);
  await screen.findByText("This device has a backup");
  for (const label of ["Open Backups", /^Delete the backup/, "Delete backup", "Go back"])
    await pressControl(label);
  expect(screen.getByText("Create your first group")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Open Backups")).toBeNull();
});
