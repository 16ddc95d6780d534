import { DEFAULT_GENDER, DEFAULT_LEVEL, formatCount } from "@classcourt/domain";
import type { ReactElement } from "react";

import { isSelectedByDefault, type RosterPreview } from "../../hooks/import/useRosterPreview";
import { Badge, Button, Notice, Row, Section } from "../ui";
import { formatLineNumbers } from "./importText";

function listAssumptions({ rows, selectedRows, ignoredLineNumbers }: RosterPreview): string[] {
  const lineNumbers = rows.map(({ lineNumber }) => lineNumber);
  const sharedLineNumbers = new Set(
    lineNumbers.filter((lineNumber, index) => lineNumber === lineNumbers[index - 1])
  );
  const genderCount = [...selectedRows].filter(({ hasDefaultGender }) => hasDefaultGender).length;
  const levelCount = [...selectedRows].filter(({ hasDefaultLevel }) => hasDefaultLevel).length;
  return [
    genderCount > 0 &&
      `No gender for ${formatCount(genderCount, "player")}: set to ${DEFAULT_GENDER} (other).`,
    levelCount > 0 && `No level for ${formatCount(levelCount, "player")}: set to ${DEFAULT_LEVEL}.`,
    sharedLineNumbers.size > 0 && `Read as several players: ${formatLineNumbers([...sharedLineNumbers])}.`,
    ignoredLineNumbers.length > 0 && `Left out as titles or totals: ${formatLineNumbers(ignoredLineNumbers)}.`
  ].filter((sentence) => sentence !== false);
}

export function PreviewSummary({ preview }: { preview: RosterPreview }): ReactElement {
  const { rows, selectedRows, selectRows, swapNames } = preview;
  const playerRows = rows.filter((row) => row.status !== "invalid");
  const newRows = playerRows.filter(isSelectedByDefault);
  const guessedRows = playerRows.filter(({ isNameOrderGuessed }) => isNameOrderGuessed);
  const duplicateCount = playerRows.filter(({ status }) => status === "duplicate").length;
  const invalidCount = rows.length - playerRows.length;
  const assumptions = listAssumptions(preview);
  const hasSelection = selectedRows.size > 0;

  return (
    <Section
      title="Preview"
      action={
        newRows.length > 1 && (
          <Button
            variant="ghost"
            label={hasSelection ? "Untick all" : "Tick all new"}
            onPress={() => selectRows(hasSelection ? playerRows : newRows, !hasSelection)}
          />
        )
      }
    >
      <Row wrap>
        <Badge tone="success" icon="checkmark" label={`${selectedRows.size} to add`} />
        {duplicateCount > 0 && (
          <Badge tone="warning" icon="copy-outline" label={formatCount(duplicateCount, "duplicate")} />
        )}
        {invalidCount > 0 && <Badge tone="danger" icon="close" label={`${invalidCount} skipped`} />}
      </Row>
      {guessedRows.length > 0 && (
        <Notice
          tone="warning"
          title={`Name order guessed for ${formatCount(guessedRows.length, "player")}`}
          message={`First name “${guessedRows[0].player.firstName}”, last name “${guessedRows[0].player.lastName}”.`}
          action={{ label: "Swap first and last names", onPress: () => swapNames(guessedRows) }}
        />
      )}
      {assumptions.length > 0 && <Notice message={assumptions.join("\n")} />}
    </Section>
  );
}
