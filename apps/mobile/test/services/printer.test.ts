import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { printer } from "../../src/services/printer";

// expo-file-system runs on the in-memory native module that its package provides to jest-expo.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF_DOCUMENT = {
  fileName: "6ème_Ladder_2027-01-07.pdf",
  html: "<p>Ladder</p>",
  orientation: "portrait"
};

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue(null);
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "Print", "generated.pdf");
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test.each([
  ["portrait", 595, 842],
  ["landscape", 842, 595]
])("a %s document prints on A4, whatever the system font size", async (orientation, width, height) => {
  await printer.sharePdf({ ...PDF_DOCUMENT, orientation });
  expect(printToFileAsync).toHaveBeenCalledWith({ html: PDF_DOCUMENT.html, width, height, textZoom: 100 });
});

test("the PDF is shared under its readable name", async () => {
  await printer.sharePdf(PDF_DOCUMENT);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}exports/${PDF_DOCUMENT.fileName}`);
  expect(options).toEqual({ mimeType: "application/pdf", dialogTitle: PDF_DOCUMENT.fileName });
  expect(await getSharedFile().text()).toBe(PDF_DOCUMENT.html);
});

test("a cancelled share sheet is no error, and the next export replaces the file", async () => {
  // Both native modules resolve to null on cancellation.
  await expect(printer.sharePdf(PDF_DOCUMENT)).resolves.toBeUndefined();
  await printer.sharePdf({ ...PDF_DOCUMENT, html: "<p>Updated</p>" });
  expect(await getSharedFile().text()).toBe("<p>Updated</p>");
});

test("a rendering failure rejects and shares nothing, and a retry succeeds", async () => {
  printToFileAsync.mockRejectedValueOnce(new Error("rendering failed"));
  await expect(printer.sharePdf(PDF_DOCUMENT)).rejects.toThrow("rendering failed");
  expect(shareAsync).not.toHaveBeenCalled();
  await printer.sharePdf(PDF_DOCUMENT);
  expect(getSharedFile().exists).toBe(true);
});

test("a share sheet failure rejects", async () => {
  shareAsync.mockRejectedValueOnce(new Error("sharing in progress"));
  await expect(printer.sharePdf(PDF_DOCUMENT)).rejects.toThrow("sharing in progress");
});
