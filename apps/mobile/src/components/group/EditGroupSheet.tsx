import type { Group } from "@classcourt/domain";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { useAction } from "../../hooks/common/useAction";
import { useGroupForm } from "../../hooks/group/useGroupForm";
import { useApp } from "../../providers/AppProvider";
import { saveGroupDetails } from "../../state/groupCommands";
import { Button } from "../ui";
import { FormSheet } from "./FormSheet";
import { GroupFields } from "./GroupFields";

interface EditGroupSheetProps {
  group: Group;
  onDelete(): void;
  onClose(): void;
}

export function EditGroupSheet({ group, onDelete, onClose }: EditGroupSheetProps): ReactElement {
  const app = useApp();
  const form = useGroupForm(group);
  const { isDirty } = useFormState({ control: form.control });
  const action = useAction("inline");

  const submitForm = form.handleSubmit(async (input) => {
    if (await action.runAction(() => saveGroupDetails(app, group.id, input))) onClose();
  });

  return (
    <FormSheet
      title="Edit group"
      action={action}
      hasUnsavedChanges={isDirty}
      closeLabel="Cancel"
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <GroupFields form={form} onSubmit={submitForm} />
      <Button variant="danger" icon="trash-outline" label="Delete group" onPress={onDelete} />
    </FormSheet>
  );
}
