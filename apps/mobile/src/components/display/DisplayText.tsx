import type { ComponentProps, ReactElement } from "react";

import { AppText } from "../ui";
import { LINE_HEIGHT_RATIO } from "./fitText";

type DisplayTextProps = ComponentProps<typeof AppText> & { fontSize: number };

/** Text whose size comes from the display's layout, which already accounts for the user's text size. */
export function DisplayText({
  fontSize,
  variant = "title",
  style,
  ...textProps
}: DisplayTextProps): ReactElement {
  return (
    <AppText
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT_RATIO) }, style]}
    />
  );
}
