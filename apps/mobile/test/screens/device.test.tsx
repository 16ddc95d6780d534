import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { hideAsync } from "expo-splash-screen";
import { AccessibilityInfo, Appearance, Keyboard } from "react-native";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournament } from "../../../../dev/demo/createTournament";
import { LESSON_TIMESTAMP } from "../../../../dev/demo/lessonTimestamp";
import { paths } from "../../src/navigation/paths";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined)
}));

beforeEach(() => jest.clearAllMocks());

function countWakeLocks() {
  return activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
}

test("the splash screen stays until the data has loaded", async () => {
  let grantLock;
  const instanceLock = { acquireLock: () => new Promise((resolve) => (grantLock = resolve)) };
  await renderApp(createTestServices([], { instanceLock }));
  expect(hideAsync).not.toHaveBeenCalled();
  await act(async () => grantLock());
  expect(hideAsync).toHaveBeenCalledTimes(1);
});

test("system views follow the theme setting", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp(createTestServices(), paths.settings);
  await pressControl("Dark");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  await pressControl("System");
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("a sheet dismisses the keyboard and is modal for VoiceOver", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderApp(createTestServices(), paths.newGroup);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Group name"), "5B"));
  await pressControl("Go back");
  expect(screen.getByLabelText("Discard your changes?")).toHaveProp("accessibilityViewIsModal", true);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  await pressControl("Keep editing");
});

test("a field error is announced, and text scales up to 200%", async () => {
  await renderApp(createTestServices(), paths.settings);
  const input = screen.getByLabelText("Points to win");
  await act(async () => fireEvent.changeText(input, "100"));
  const message = "Enter a whole number from 1 to 99";
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
  expect(screen.getByText(message)).toHaveProp("maxFontSizeMultiplier", 2);
  expect(input).toHaveProp("maxFontSizeMultiplier", 2);
});

test("a dashed border returns to an explicit solid style", async () => {
  await renderApp(createTestServices([createClass()]), paths.toQuickSetup());
  await pressControl("Léa M.");
  expect(screen.getByLabelText("Léa M.")).toHaveStyle({ borderStyle: "dashed" });
  await pressControl("Léa M.");
  expect(screen.getByLabelText("Léa M.")).toHaveStyle({ borderStyle: "solid" });
});

test("a running timer holds a wake lock on Home until its deadline", async () => {
  const group = addTournament(createClass({ playerCount: 6 }), { scoring: { timeLimitMin: 2 } });
  let nowMs = Date.parse(LESSON_TIMESTAMP);
  const services = createTestServices([group], { clock: { getNow: () => new Date(nowMs) } });
  await renderApp(services, paths.toBoard(group.tournamentEntries[0].id));
  await pressControl("Start timer");
  await pressControl("Go back");
  expect(countWakeLocks()).toBe(1);
  nowMs += 120_000;
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(countWakeLocks()).toBe(0);
});
