import { Directory, File, Paths } from "expo-file-system";

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

/** A location for a file that the share sheet presents under `fileName`. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
