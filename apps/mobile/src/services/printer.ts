import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { prepareExportFile } from "./exportCache";
import type { Printer } from "./Services";

/** `printToFileAsync` defaults to US Letter, and takes the orientation from the size alone. */
const A4_SIZES_PT = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
/** Without it, Android's WebView applies the system font size, which would overflow the fixed row heights. */
const TEXT_ZOOM_PERCENT = 100;

export const printer: Printer = {
  async sharePdf({ fileName, html, orientation }) {
    // The `margins` option exists on iOS only. It stays at zero, and `html` pads its own pages.
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZES_PT[orientation],
      textZoom: TEXT_ZOOM_PERCENT
    });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", dialogTitle: fileName });
  }
};
