import {
  getReportFileStem,
  renderCsv,
  renderPdfDocument,
  type CsvOptions,
  type Report
} from "@classcourt/domain/report";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

// Neither command uses the Store or its write queue, so both work while the storage is full.

export async function exportPdf(app: App, report: Report): Promise<void> {
  await app.services.printer.sharePdf(renderPdfDocument(report, getTimestamp(app)));
}

export async function exportCsv(app: App, report: Report, options?: CsvOptions): Promise<void> {
  await app.services.files.shareTextFile({
    fileName: `${getReportFileStem(report, getTimestamp(app))}.csv`,
    mimeType: "text/csv",
    text: renderCsv(report, options)
  });
}
