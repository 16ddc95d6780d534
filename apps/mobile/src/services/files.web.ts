import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "./Services";

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const files: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        fileName: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        readText: () => file.text()
      }
    );
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File([text], fileName, { type: mimeType });
    // The share dialog of a desktop system cannot save a file, so only touch devices use it.
    if (matchMedia("(pointer: coarse)").matches && navigator.canShare?.({ files: [file] })) {
      try {
        await navigator.share({ files: [file] });
        return true;
      } catch (error) {
        // Chromium's canShare accepts JSON, which its share then refuses with NotAllowedError.
        if ((error as DOMException).name === "AbortError") return false;
      }
    }
    downloadFile(file);
    return true;
  },
  // A browser reads a picked file in place and keeps no copy of a shared one.
  clearCache: () => Promise.resolve()
};
