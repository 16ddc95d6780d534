import { Directory, File, Paths } from "expo-file-system";

const EXPORT_DIRECTORY_NAME = "exports";
/** The output directories of expo-document-picker and expo-print, on both platforms. */
const LIBRARY_DIRECTORY_NAMES = ["DocumentPicker", "Print"];

/** A location for a file that the share sheet presents under `fileName`. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
