import type { SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../hooks/setup/useSetupForm";
import { FormTextField } from "../ui/FormTextField";

const SPLIT_LABELS = ["First tournament's name", "Second tournament's name"];

/** Left empty, it shows the default name as its placeholder. */
export function NameField({ form, side }: { form: SetupForm; side: SetupSide }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name={`sides.${side.sideIndex}.name`}
      label={form.setup.sides.length > 1 ? SPLIT_LABELS[side.sideIndex] : "Tournament name"}
      placeholder={side.name}
      returnKeyType="done"
    />
  );
}
