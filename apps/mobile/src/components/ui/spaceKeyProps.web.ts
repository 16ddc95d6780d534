import type { KeyboardEvent } from "react";

/** react-native-web activates only the button role with Space. These props do it for the other roles. */
export function getSpaceKeyProps(onPress: () => void): object | undefined {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    }
  };
}
