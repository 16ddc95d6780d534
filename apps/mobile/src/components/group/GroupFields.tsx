import type { GroupInput } from "@classcourt/domain";
import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";

import { Column } from "../ui";
import { FormTextField } from "../ui/FormTextField";

interface GroupFieldsProps {
  form: UseFormReturn<GroupInput>;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function GroupFields({ form, autoFocus, onSubmit }: GroupFieldsProps): ReactElement {
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="For example 5B"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("activity")}
      />
      <FormTextField
        control={form.control}
        name="activity"
        label="Activity (optional)"
        placeholder="For example Badminton"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  );
}
