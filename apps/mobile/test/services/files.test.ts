import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "../../src/services/files";

// expo-file-system runs on the in-memory native module that its package provides to jest-expo.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: "5B_Players_2027-01-07.csv", mimeType: "text/csv", text: "\uFEFFé" };

function createFile(directory, relativePath, content = "") {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockReset().mockResolvedValue(null);
});

describe("pickFile", () => {
  test("gives the name, the size and the undecoded bytes", async () => {
    const { uri } = createFile(Paths.cache, "DocumentPicker/copy.csv", Uint8Array.of(0x4c, 0xe9, 0x61));
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "class list.csv" }] });
    const pickedFile = await files.pickFile();
    expect(pickedFile).toMatchObject({ fileName: "class list.csv", byteCount: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([0x4c, 0xe9, 0x61]);
  });

  test("resolves to undefined when the pick is cancelled", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await expect(files.pickFile()).resolves.toBeUndefined();
  });

  test("rejects when the picker fails", async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error("picking in progress"));
    await expect(files.pickFile()).rejects.toThrow("picking in progress");
  });
});

describe("shareTextFile", () => {
  test("shares UTF-8 bytes, with the byte order mark, under the file name", async () => {
    await files.shareTextFile(CSV_FILE);
    const file = new File(Paths.cache, "exports", CSV_FILE.fileName);
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: "text/csv",
      dialogTitle: CSV_FILE.fileName
    });
    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  test("resolves after a cancelled share sheet, and the next export replaces the file", async () => {
    // Both native modules resolve to null, whether the teacher shares or cancels.
    await expect(files.shareTextFile(CSV_FILE)).resolves.toBe(true);
    await files.shareTextFile({ ...CSV_FILE, text: "x" });
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("x");
  });

  test("rejects and shares nothing when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow("No space left on device");
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("rejects when the share sheet fails", async () => {
    shareAsync.mockRejectedValueOnce(new Error("sharing in progress"));
    await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow("sharing in progress");
  });
});

test("clearCache deletes picked, printed and shared files only, and can be repeated", async () => {
  const cachedFiles = ["DocumentPicker/a.csv", "Print/b.pdf", "exports/c.csv"].map((relativePath) =>
    createFile(Paths.cache, relativePath)
  );
  const backupFile = createFile(Paths.document, "backups/d.json");
  await files.clearCache();
  await files.clearCache();
  expect([...cachedFiles, backupFile].map(({ exists }) => exists)).toEqual([false, false, false, true]);
});
