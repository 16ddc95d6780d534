import { act, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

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
