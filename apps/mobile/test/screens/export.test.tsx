import { screen } from "expo-router/testing-library";

import { createReportGroup } from "../../../../packages/domain/test/support/reports";
import { paths } from "../../src/navigation/paths";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

test("every report of the panel reaches its service, and none writes to the store", async () => {
  const services = createTestServices([createReportGroup()]);
  await renderApp(services, paths.toImportExport());
  const setSpy = jest.spyOn(services.store, "set");
  for (const title of ["Players", "Statistics", "Ladder", "Final ranking", "Match results", "ATP ranking"]) {
    await pressControl(`${title} as CSV`);
  }
  await pressControl("Change tournament");
  await pressControl(/^Winter, 4 Jan 2027/);
  await pressControl("Pool sheets as PDF");
  const calls = [...services.files.shareTextFile.mock.calls, ...services.printer.sharePdf.mock.calls];
  expect(calls.map(([{ fileName }]) => fileName)).toEqual([
    "5B_Players_2027-01-08.csv",
    "5B_All-time_Statistics_2027-01-08.csv",
    "5B_Ladder_2027-01-08.csv",
    "5B_Winter_Final-ranking_2027-01-06.csv",
    "5B_Winter_Match-results_2027-01-06.csv",
    "5B_Winter_ATP-ranking_2027-01-08.csv",
    "5B_Winter_Pool-sheets_2027-01-04.pdf"
  ]);
  expect(setSpy).not.toHaveBeenCalled();
});

test("a failed PDF offers a retry", async () => {
  const services = createTestServices([createReportGroup()]);
  services.printer.sharePdf.mockRejectedValueOnce(new Error("rendering failed"));
  await renderApp(services, paths.toPlayerStats("group", "p1"));
  await pressControl("Export");
  await pressControl("Player statistics as PDF");
  expect(screen.getByText("The PDF could not be exported.")).toBeTruthy();
  await pressControl("Retry");
  expect(screen.queryByLabelText("Retry")).toBeNull();
  expect(services.printer.sharePdf).toHaveBeenCalledTimes(2);
  expect(services.printer.sharePdf.mock.lastCall[0].html).toContain("First1 LAST1");
});

test("a cycle's grades are shared and copied, and a refused copy is reported", async () => {
  const services = createTestServices([createReportGroup()]);
  services.clipboard.writeText.mockRejectedValueOnce(new Error("clipboard unavailable"));
  await renderApp(services, paths.toCycle("cycle"));
  for (const label of ["Export", /^School software format,/, "Export CSV", "Copy", /^Values only/])
    await pressControl(label);
  expect(services.files.shareTextFile.mock.lastCall[0].text).toContain("LAST3;First3;20\r\n");
  expect(screen.getByText(/^Nothing was copied/)).toBeTruthy();
  await pressControl(/^Values only/);
  expect(screen.getByText("5 lines copied")).toBeTruthy();
  expect(services.clipboard.writeText).toHaveBeenLastCalledWith("5\n15\n20\n10\n");
});
