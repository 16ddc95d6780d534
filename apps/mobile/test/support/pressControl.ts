import { act, fireEvent, screen } from "expo-router/testing-library";

/** Presses the first visible control whose accessibility label matches, and lets its command settle. */
export async function pressControl(label: string | RegExp) {
  const [control] = await screen.findAllByLabelText(label);
  await pressElement(control);
}

export async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}
