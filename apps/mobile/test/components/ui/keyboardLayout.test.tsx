import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { KeyboardAvoidingLayer, KeyboardAwareFooter } from "../../../src/components/ui/keyboardLayout";

const WINDOW_HEIGHT = Dimensions.get("window").height;

function setKeyboardHeight(height) {
  const event = { endCoordinates: { height, screenY: WINDOW_HEIGHT - height } };
  const change = height > 0 ? "Show" : "Hide";
  return act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });
}

test("the keyboard padding excludes the bottom inset", async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <KeyboardAvoidingLayer testID="layer" />
    </SafeAreaInsetsContext>
  );
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } } };
  await act(async () => fireEvent(screen.getByTestId("layer"), "layout", layoutEvent));
  await setKeyboardHeight(300);
  expect(screen.getByTestId("layer")).toHaveStyle({ paddingBottom: 266 });
});

test("the footer is hidden only while the keyboard leaves no height for a field", async () => {
  render(<KeyboardAwareFooter testID="footer" />);
  await setKeyboardHeight(WINDOW_HEIGHT - 400);
  expect(screen.getByTestId("footer")).toBeVisible();
  await setKeyboardHeight(WINDOW_HEIGHT - 180);
  expect(screen.queryByTestId("footer")).toBeNull();
  await setKeyboardHeight(0);
  expect(screen.getByTestId("footer")).toBeVisible();
});
