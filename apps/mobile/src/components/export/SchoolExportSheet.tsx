import {
  buildSchoolReport,
  DEFAULT_CSV_OPTIONS,
  type SchoolExportOptions,
  type SchoolList
} from "@classcourt/domain/report";
import { useState, type ReactElement, type ReactNode } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useLayout } from "../../layout/useLayout";
import { useApp } from "../../providers/AppProvider";
import { exportCsv } from "../../state/exportCommands";
import { Button, Column, ErrorNotice, Grid, Row, SegmentedControl, Sheet, ToggleRow } from "../ui";
import { SchoolCopySheet } from "./SchoolCopySheet";
import { SchoolPreview } from "./SchoolPreview";

export const SCHOOL_EXPORT_TITLE = "School software format";

const VALUE_OPTIONS = [
  { value: "grade", label: "Grade /20" },
  { value: "position", label: "Position" },
  { value: "atpPoints", label: "ATP", accessibilityLabel: "ATP points" }
] as const;

interface SchoolExportSheetProps {
  list: SchoolList;
  onClose(): void;
  /** The notices and choices that are specific to a tournament or a cycle. */
  children: ReactNode;
}

export function SchoolExportSheet({ list, onClose, children }: SchoolExportSheetProps): ReactElement {
  const app = useApp();
  const { isTablet } = useLayout();
  const { runAction, isPending, error } = useAction("inline");
  const [options, setOptions] = useState<SchoolExportOptions>({ ...DEFAULT_CSV_OPTIONS, valueKind: "grade" });
  const [isCopyOpen, setIsCopyOpen] = useState(false);

  const footer = (
    <>
      <ErrorNotice error={error} defaultMessage="The CSV could not be exported. Try again." />
      <Row align="stretch" wrap>
        <Button flex size="large" icon="copy-outline" label="Copy" onPress={() => setIsCopyOpen(true)} />
        <Button
          flex
          variant="primary"
          label="Export CSV"
          isPending={isPending}
          onPress={() => runAction(() => exportCsv(app, buildSchoolReport(list, options.valueKind), options))}
        />
      </Row>
    </>
  );

  return (
    <>
      <Sheet isWide title={SCHOOL_EXPORT_TITLE} subtitle={list.subjectName} footer={footer} onClose={onClose}>
        <Grid columnCount={isTablet ? 2 : 1} gap="xl">
          <Column>
            <SegmentedControl
              label="Value"
              options={VALUE_OPTIONS}
              value={options.valueKind}
              onChange={(valueKind) => setOptions({ ...options, valueKind })}
            />
            {children}
            <ToggleRow
              label="Header line"
              value={options.hasHeader}
              onChange={(hasHeader) => setOptions({ ...options, hasHeader })}
            />
            <ToggleRow
              label="Decimal point"
              description="14.5 instead of 14,5"
              value={options.decimalSeparator === "."}
              onChange={(hasPoint) => setOptions({ ...options, decimalSeparator: hasPoint ? "." : "," })}
            />
          </Column>
          <SchoolPreview rows={list.rows} options={options} />
        </Grid>
      </Sheet>
      {isCopyOpen && <SchoolCopySheet list={list} options={options} onClose={() => setIsCopyOpen(false)} />}
    </>
  );
}
