import type { ReactElement, ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  View,
  type ViewStyle
} from "react-native";

import { getSpaceKeyProps } from "./spaceKeyProps";
import { recordTap } from "./TapBlocker";

type ControlRole = "button" | "checkbox" | "radio" | "switch" | "tab";

export interface TouchableProps {
  label: string;
  onPress(): void;
  role?: ControlRole;
  /** The checked or selected state of every role but "button". */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** For a control that its press removes: the second tap of a double tap never reaches what replaces it. */
  blocksDoubleTap?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of every control: role, label, pressed state and keyboard activation. */
export function Touchable({
  label,
  onPress,
  role = "button",
  isSelected = false,
  isDisabled,
  blocksDoubleTap,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isButton = role === "button";
  return (
    <Pressable
      {...pressableProps}
      {...(!isButton && !isDisabled && getSpaceKeyProps(onPress))}
      role={role}
      aria-label={label}
      aria-selected={role === "tab" ? isSelected : undefined}
      aria-checked={isButton || role === "tab" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={(event?: GestureResponderEvent) => {
        recordTap(event?.nativeEvent, blocksDoubleTap);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

type OptionalTouchableProps = Pick<TouchableProps, "label" | "testID" | "style" | "children"> & {
  onPress?(): void;
};

/** A button or, without `onPress`, a group that a screen reader gets as one item. */
export function OptionalTouchable({ label, onPress, ...viewProps }: OptionalTouchableProps): ReactElement {
  return onPress ? (
    <Touchable {...viewProps} label={label} onPress={onPress} />
  ) : (
    <View {...viewProps} accessible role="group" aria-label={label} />
  );
}
