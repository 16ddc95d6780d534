import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

function listStackAnimations() {
  return screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").map(
    ({ props }) => props.stackAnimation
  );
}

test("reduced motion turns off the stack's transitions", async () => {
  await renderApp(createTestServices(), "/settings");
  expect(listStackAnimations()).toEqual(["default", "default"]);
  const [, onChange] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.find(([eventName]) => eventName === "reduceMotionChanged");
  act(() => onChange(true));
  expect(listStackAnimations()).toEqual(["none", "none"]);
});
