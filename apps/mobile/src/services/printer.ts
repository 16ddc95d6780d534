import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { prepareExportFile } from "./exportCache";
import type { Printer } from "./Services";

const A4_SIZES_PT = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

export const printer: Printer = {
  async sharePdf({ fileName, html, orientation }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZES_PT[orientation] });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", dialogTitle: fileName });
  }
};
