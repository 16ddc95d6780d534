import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteCachedFiles, prepareExportFile } from "./exportCache";
import type { Files } from "./Services";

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
    // Bytes, so that no native string conversion can drop a leading byte order mark.
    file.write(new TextEncoder().encode(text));
    // expo-sharing resolves in the same way whether the teacher shares or cancels.
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    return true;
  },
  async clearCache() {
    deleteCachedFiles();
  }
};
