import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { getExportDirectory, prepareExportFile } from "./exportCache";
import type { Files } from "./Services";

/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

export const files: Files = {
  async pickFile() {
    // No type filter: file providers label CSV and JSON with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return undefined;
    const file = new File(assets[0].uri);
    return {
      fileName: assets[0].name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      readText: () => file.text()
    };
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    // expo-sharing resolves in the same way whether the teacher shares or cancels.
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    return true;
  },
  async clearCache() {
    for (const directory of [getExportDirectory(), new Directory(Paths.cache, PICKER_DIRECTORY_NAME)]) {
      if (directory.exists) directory.delete();
    }
  }
};
