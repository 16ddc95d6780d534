import { formatCount } from "@classcourt/domain";
import {
  formatCell,
  listSchoolHeaders,
  type SchoolExportOptions,
  type SchoolRow
} from "@classcourt/domain/report";
import { useState, type ReactElement } from "react";

import { AppText, Button, Card, Column, TableHeader, TableRow, type TableColumn } from "../ui";

/** More than a class, and few enough to render at once. */
const PAGE_ROW_COUNT = 40;

function getRowFlag({ values, missedSessionCount }: SchoolRow): string | undefined {
  if (!values) return "No result";
  return missedSessionCount ? `Missed ${missedSessionCount}` : undefined;
}

function createColumns({ valueKind, decimalSeparator }: SchoolExportOptions): TableColumn<SchoolRow>[] {
  const [lastNameHeader, firstNameHeader, valueHeader] = listSchoolHeaders(valueKind);
  const formatValue = ({ values }: SchoolRow): string => formatCell(values?.[valueKind], decimalSeparator);
  return [
    { label: lastNameHeader, getText: ({ player }) => player.lastName ?? "" },
    { label: firstNameHeader, getText: ({ player }) => player.firstName },
    {
      label: valueHeader,
      width: 64,
      getText: (row) => [formatValue(row), getRowFlag(row)].filter(Boolean).join(", "),
      renderCell: (row) => (
        <>
          {row.values && <AppText variant="cardTitle">{formatValue(row)}</AppText>}
          {getRowFlag(row) ? (
            <AppText variant="caption" color="warning">
              {getRowFlag(row)}
            </AppText>
          ) : null}
        </>
      )
    }
  ];
}

interface SchoolPreviewProps {
  rows: readonly SchoolRow[];
  options: SchoolExportOptions;
}

export function SchoolPreview({ rows, options }: SchoolPreviewProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_ROW_COUNT);
  const columns = createColumns(options);
  const emptyCount = rows.filter(({ values }) => !values).length;
  return (
    <Column gap="xs">
      <AppText variant="label">
        {`Preview · ${formatCount(rows.length, "player")}${emptyCount > 0 ? `, ${emptyCount} without a value` : ""}`}
      </AppText>
      <Card padding="none">
        {options.hasHeader && <TableHeader columns={columns} />}
        {rows.slice(0, visibleCount).map((row) => (
          <TableRow key={row.player.id} columns={columns} item={row} />
        ))}
      </Card>
      {rows.length > visibleCount && (
        <Button variant="ghost" label="Show more" onPress={() => setVisibleCount(2 * visibleCount)} />
      )}
    </Column>
  );
}
