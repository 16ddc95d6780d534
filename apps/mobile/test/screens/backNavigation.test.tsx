import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";

import { createClass } from "../../../../dev/demo/createClass";
import { paths } from "../../src/navigation/paths";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

function getTopScreenProps() {
  return screen.UNSAFE_root.findAllByType("RNSScreen").at(-1).props;
}

if (Platform.OS === "android") {
  test("Back closes the top sheet only, then the screen", async () => {
    const group = createClass();
    await renderApp(createTestServices([group]), paths.toGroup(group.id));
    await pressControl("Add player");
    fireEvent.changeText(screen.getByLabelText("First name"), "Ana");
    await pressHardwareBack();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.getByDisplayValue("Ana")).toBeOnTheScreen();

    await pressHardwareBack();
    await pressControl("Discard");
    expect(screen.getPathname()).toBe(paths.toGroup(group.id));
    await pressHardwareBack();
    expect(screen.getPathname()).toBe(paths.home);
  });

  test("Back on a screen above an import keeps the picked file", async () => {
    const services = createTestServices();
    const bytes = new TextEncoder().encode("First name\nAna");
    services.files.pickFile.mockResolvedValue({
      fileName: "5B.csv",
      byteCount: bytes.length,
      readBytes: async () => bytes
    });
    await renderApp(services, paths.toImportExport());
    await pressControl("Choose a CSV file");
    await act(async () => router.navigate(paths.backups));
    await pressHardwareBack();
    expect(screen.getByText("5B.csv")).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.getByLabelText("Choose a CSV file")).toBeOnTheScreen();
  });
} else {
  test("the back swipe is disabled after the wizard's first step", async () => {
    await renderApp(createTestServices([createClass()]), paths.toFullSetup());
    await pressControl("Next");
    expect(getTopScreenProps().gestureEnabled).toBe(false);
    await pressControl("Back");
    expect(getTopScreenProps().gestureEnabled).toBe(true);
  });

  test("the back swipe cannot dismiss a form with unsaved text", async () => {
    await renderApp(createTestServices(), paths.newGroup);
    await act(async () => fireEvent.changeText(screen.getByLabelText("Group name"), "5B"));
    expect(getTopScreenProps().preventNativeDismiss).toBe(true);
  });
}
