import { titleSchema } from "@classcourt/domain";
import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import * as v from "valibot";

import { useAction } from "../../../hooks/common/useAction";
import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { useApp } from "../../../providers/AppProvider";
import { renameTournament } from "../../../state/tournamentCommands";
import { Button, ErrorNotice, Sheet } from "../../ui";
import { FormTextField } from "../../ui/FormTextField";

const renameFormSchema = v.object({ name: titleSchema });

export function RenameSheet({ tournament, onClose }: TournamentSheetProps): ReactElement {
  const app = useApp();
  const { runAction, isPending, error } = useAction("inline");
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(renameFormSchema),
    mode: "onChange",
    defaultValues: { name: tournament.name }
  });
  const { isDirty } = useFormState({ control });

  function submitName(): Promise<boolean> {
    return runAction(
      handleSubmit(async ({ name }) => {
        await renameTournament(app, tournament, name);
        onClose();
      })
    );
  }

  return (
    <Sheet
      title="Rename"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button variant="primary" label="Save" isPending={isPending} blocksDoubleTap onPress={submitName} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Tournament name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
