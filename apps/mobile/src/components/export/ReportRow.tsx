import type { ReportFormat } from "@classcourt/domain/report";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import { useLayout } from "../../layout/useLayout";
import { useApp } from "../../providers/AppProvider";
import { exportCsv, exportPdf } from "../../state/exportCommands";
import { spacing } from "../../theme";
import { AppText, Button, Column, ErrorNotice, Row } from "../ui";
import type { ReportOption } from "./reportOptions";

const FORMATS = {
  pdf: { label: "PDF", exportReport: exportPdf },
  csv: { label: "CSV", exportReport: exportCsv }
};
/** With less width for the text, the buttons move to their own line. */
const MIN_TEXT_WIDTH = 130;

export function ReportRow({ option }: { option: ReportOption }): ReactElement {
  const { title, description, disabledReason, isPdfOnly, buildReport } = option;
  const app = useApp();
  const { fontScale } = useLayout();
  const { runAction, isPending, error } = useAction("inline");
  const [lastFormat, setLastFormat] = useState<ReportFormat>("pdf");
  const formats: ReportFormat[] = isPdfOnly ? ["pdf"] : ["pdf", "csv"];

  function startExport(format: ReportFormat): void {
    void runAction(() => {
      setLastFormat(format);
      return FORMATS[format].exportReport(app, buildReport());
    });
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Row wrap>
        <Column gap="none" flex style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText color="muted">{disabledReason ?? description}</AppText>
        </Column>
        <Row>
          {formats.map((format) => (
            <Button
              key={format}
              label={FORMATS[format].label}
              accessibilityLabel={`${title} as ${FORMATS[format].label}`}
              isPending={isPending && format === lastFormat}
              isDisabled={disabledReason !== undefined}
              onPress={() => startExport(format)}
            />
          ))}
        </Row>
      </Row>
      <ErrorNotice error={error} defaultMessage={`The ${FORMATS[lastFormat].label} could not be exported.`} />
      {error !== undefined && <Button label="Retry" icon="refresh" onPress={() => startExport(lastFormat)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.lg, padding: spacing.md } });
