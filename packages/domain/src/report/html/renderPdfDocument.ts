import { formatDate, formatDateTime } from "../../common";
import { getReportFileStem } from "../fileName";
import type { Report } from "../types";
import { renderFittedText } from "./fitText";
import { layoutSections } from "./layoutSections";
import { markup, type Markup } from "./markup";
import { getContentSize, type PageOrientation } from "./page";
import { paginateBlocks } from "./paginate";
import { createStyleSheet } from "./styleSheet";

const GROUP_NAME_WIDTH = 260;

/** The input of a print engine. `html` is self-contained and already divided into A4 pages. */
export interface PdfDocument {
  fileName: string;
  html: string;
  orientation: PageOrientation;
}

function renderHeader({ title, subjectName = "", groupName }: Report, date: string, width: number): Markup {
  const titleWidth = width - GROUP_NAME_WIDTH;
  const heading = renderFittedText(title, { width: titleWidth, height: 36 }, 30);
  const subject = renderFittedText(subjectName, { width: titleWidth, height: 24 }, 16);
  const group = renderFittedText(groupName, { width: GROUP_NAME_WIDTH, height: 36 }, 30);
  return markup`<header>
<div style="width:${titleWidth}px"><h1>${heading}</h1><p>${subject}</p></div>
<div style="width:${GROUP_NAME_WIDTH}px"><strong>${group}</strong><p>${formatDate(date)}</p></div>
</header>`;
}

export function renderPdfDocument(report: Report, exportedAt: string): PdfDocument {
  const orientation = report.sections.some(({ kind }) => kind === "tree") ? "landscape" : "portrait";
  const contentSize = getContentSize(orientation);
  const header = renderHeader(report, report.date ?? exportedAt, contentSize.width);
  const origin = `ClassCourt · ${formatDateTime(exportedAt)}`;
  const pages = paginateBlocks(layoutSections(report.sections, contentSize), contentSize).map(
    (blocks, index, { length }) => markup`<section class="page">${header}
<main>${blocks.map(({ content }) => content)}</main>
<footer><p>${report.note}</p><p>${origin} · Page ${index + 1} of ${length}</p></footer>
</section>`
  );
  const fileStem = getReportFileStem(report, exportedAt);
  const document = markup`<!DOCTYPE html><html lang="en">
<head><meta charset="utf-8"><title>${fileStem}</title><style>${createStyleSheet(orientation)}</style></head>
<body>${pages}</body></html>`;
  return { fileName: `${fileStem}.pdf`, html: document.source, orientation };
}
