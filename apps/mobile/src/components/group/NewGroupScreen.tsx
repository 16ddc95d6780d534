import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { useAction } from "../../hooks/common/useAction";
import { useUnsavedChangesGuard } from "../../hooks/common/useUnsavedChangesGuard";
import { useGroupForm } from "../../hooks/group/useGroupForm";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { saveNewGroup } from "../../state/groupCommands";
import { Button, ErrorNotice, Notice, Screen } from "../ui";
import { GroupFields } from "./GroupFields";

export function NewGroupScreen(): ReactElement {
  const app = useApp();
  const form = useGroupForm();
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const { runAction, isPending, error } = useAction("inline");

  const submitForm = form.handleSubmit((input) =>
    runAction(async () => {
      const { id } = await saveNewGroup(app, input);
      // A second tap, while this screen closes, must not create the group again.
      form.reset();
      disableGuard();
      router.replace(paths.toGroup(id));
    })
  );

  return (
    <Screen
      title="New group"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant="primary"
            blocksDoubleTap
            label="Create group"
            isPending={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <GroupFields form={form} autoFocus onSubmit={submitForm} />
      <Notice
        icon="people-outline"
        message="Players come next: type them, paste your class list, or import your school's CSV file."
      />
    </Screen>
  );
}
