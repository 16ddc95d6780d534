import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { typography } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stacks";
import { FieldError, Input } from "./TextField";

const INPUT_WIDTH = 52;
const LABEL_MIN_WIDTH = 110;

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Receives integers in [min, max] only. */
  onChange(value: number): void;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  onChange
}: StepperProps): ReactElement {
  const { fontScale } = useLayout();
  const [draft, setDraft] = useState<{ text: string; initialValue: number }>();
  const isInRange = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  const errorMessage =
    draft?.text && !isInRange(draft.text) ? `Enter a whole number from ${min} to ${max}` : undefined;

  function changeText(text: string): void {
    const initialValue = draft?.initialValue ?? value;
    setDraft({ text, initialValue });
    // Typing "100" passes through the valid prefix "10", which must not remain as the value.
    onChange(isInRange(text) ? Number(text) : initialValue);
  }

  function addStep(delta: number): void {
    setDraft(undefined);
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Column gap="xs">
      <Row wrap>
        <Column gap="none" flex style={{ minWidth: LABEL_MIN_WIDTH * fontScale }}>
          <AppText variant="cardTitle">{label}</AppText>
          {description ? <AppText color="muted">{description}</AppText> : null}
        </Column>
        <Row gap="xs">
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            isOutlined
            isDisabled={value <= min}
            onPress={() => addStep(-step)}
          />
          <Input
            label={label}
            value={draft?.text ?? String(value)}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            errorMessage={errorMessage}
            onChangeText={changeText}
            onBlur={() => setDraft(undefined)}
            style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
          />
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            isOutlined
            isDisabled={value >= max}
            onPress={() => addStep(step)}
          />
        </Row>
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 0,
    textAlign: "center",
    fontSize: typography.section.fontSize,
    fontWeight: typography.section.fontWeight
  }
});
