import {
  getReportFileStem,
  renderCsv,
  renderPdfDocument,
  type CsvOptions,
  type Report
} from "@classcourt/domain/report";

import type { App } from "./createApp";

// Neither command uses the Store or its write queue, so both work while the storage is full.

export async function exportPdf({ services }: App, report: Report): Promise<void> {
  await services.printer.sharePdf(renderPdfDocument(report, services.clock.getNow().toISOString()));
}

export async function exportCsv({ services }: App, report: Report, options?: CsvOptions): Promise<void> {
  await services.files.shareTextFile({
    fileName: `${getReportFileStem(report, services.clock.getNow().toISOString())}.csv`,
    mimeType: "text/csv",
    text: renderCsv(report, options)
  });
}
