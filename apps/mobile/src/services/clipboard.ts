import { getStringAsync, setStringAsync } from "expo-clipboard";

import type { Clipboard } from "./Services";

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error(`clipboard rejected a text of length ${text.length}`);
  }
};
