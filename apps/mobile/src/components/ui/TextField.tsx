import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import {
  createStyleHook,
  MAX_FONT_SCALE,
  radius,
  spacing,
  touchSize,
  typography,
  useTheme
} from "../../theme";
import { AppText } from "./AppText";
import { Column } from "./Stacks";

export interface InputProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** A text box whose `label` is for screen readers only. */
export function Input({ label, errorMessage, style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        errorMessage !== undefined && styles.invalid,
        style
      ]}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" color="danger">
      {message}
    </AppText>
  ) : null;
}

export function TextField(props: InputProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{props.label}</AppText>
      <Input {...props} />
      <FieldError message={props.errorMessage} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minHeight: touchSize.standard,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.input.fontSize
  },
  multiline: { height: 148, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger }
}));
