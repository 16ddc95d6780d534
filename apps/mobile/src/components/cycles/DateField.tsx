import { formatDate } from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText, Column, FieldError, Icon, Touchable } from "../ui";
import { MonthCalendar } from "./MonthCalendar";

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or "" for no date. */
  value: string;
  /** The calendar opens on the month of this date while `value` is "". */
  fallbackDate: string;
  errorMessage?: string;
  onChange(date: string): void;
}

/** A date chosen on an inline calendar, so that no keyboard opens and no invalid date exists. */
export function DateField({
  label,
  value,
  fallbackDate,
  errorMessage,
  onChange
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : "Not set";

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: string): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Touchable
        label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={toggleCalendar}
        style={[styles.field, errorMessage !== undefined && styles.invalid]}
      >
        <Icon name="calendar-outline" color="accentText" />
        <AppText variant="input" color={value ? "text" : "muted"} flex>
          {text}
        </AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="muted" />
      </Touchable>
      <FieldError message={errorMessage} />
      {isOpen && (
        <MonthCalendar
          key={value}
          label={label}
          selectedDate={value}
          initialDate={value || fallbackDate}
          onSelect={selectDate}
        />
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card
  },
  invalid: { borderColor: colors.danger }
}));
