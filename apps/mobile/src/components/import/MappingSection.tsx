import { assignColumn, ROSTER_FIELDS, type RosterColumn, type RosterField } from "@classcourt/domain/csv";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RosterPreview } from "../../hooks/import/useRosterPreview";
import { spacing, touchSize } from "../../theme";
import {
  AppText,
  Badge,
  Column,
  Icon,
  ListCard,
  Notice,
  OptionCard,
  Row,
  Section,
  Sheet,
  Touchable
} from "../ui";
import { FIELD_LABELS, formatColumnSamples, getColumnLabel } from "./importText";

const UNMAPPED_LABEL = "No column";

interface FieldRowProps {
  field: RosterField;
  column: RosterColumn | undefined;
  onPress(): void;
}

function FieldRow({ field, column, onPress }: FieldRowProps): ReactElement {
  const columnLabel = column ? getColumnLabel(column) : UNMAPPED_LABEL;
  return (
    <Touchable label={`${FIELD_LABELS[field]}: ${columnLabel}`} onPress={onPress} style={styles.row}>
      <Column gap="xs" flex>
        <Row gap="xs" justify="between" wrap>
          <AppText variant="cardTitle" color={column ? "text" : "muted"}>
            {FIELD_LABELS[field]}
          </AppText>
          <Badge label={columnLabel} tone={column ? "accent" : "neutral"} />
        </Row>
        {column && (
          <AppText color="muted" numberOfLines={1}>
            {formatColumnSamples(column)}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

export function MappingSection({ preview }: { preview: RosterPreview }): ReactElement {
  const { columns, mapping, setMapping } = preview;
  const [openField, setOpenField] = useState<RosterField>();

  function selectColumn(field: RosterField, columnIndex?: number): void {
    setMapping(assignColumn(mapping, field, columnIndex));
    setOpenField(undefined);
  }

  return (
    <Section title="Columns" description="Tap a field to change its column. Other columns are never stored.">
      {(mapping.firstName ?? mapping.fullName) === undefined && (
        <Notice tone="warning" message="Choose the column that holds the first name, or the full name." />
      )}
      <ListCard>
        {ROSTER_FIELDS.map((field) => (
          <FieldRow
            key={field}
            field={field}
            column={columns.find(({ index }) => index === mapping[field])}
            onPress={() => setOpenField(field)}
          />
        ))}
      </ListCard>
      {openField && (
        <Sheet
          title={FIELD_LABELS[openField]}
          subtitle="Choose its column"
          onClose={() => setOpenField(undefined)}
        >
          <Column gap="sm" role="radiogroup" aria-label="Column">
            <OptionCard
              title={UNMAPPED_LABEL}
              description="Leave this field out"
              isSelected={mapping[openField] === undefined}
              onPress={() => selectColumn(openField)}
            />
            {columns.map((column) => (
              <OptionCard
                key={column.index}
                title={getColumnLabel(column)}
                description={formatColumnSamples(column)}
                isSelected={mapping[openField] === column.index}
                onPress={() => selectColumn(openField, column.index)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg
  }
});
