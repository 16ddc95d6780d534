import type { Cycle, CycleInput } from "@classcourt/domain";
import type { ReactElement } from "react";

import { showErrorToast } from "../../hooks/common/useAction";
import { useCycleForm } from "../../hooks/cycles/useCycleForm";
import { navigateBack } from "../../navigation/navigateBack";
import { useApp } from "../../providers/AppProvider";
import { deleteCycle, editCycle } from "../../state/cycleCommands";
import { requestConfirmation, showToast } from "../../state/feedback";
import { Button, Divider, Sheet, SubmitFooter } from "../ui";
import { CycleFields } from "./CycleFields";

export function EditCycleSheet({ cycle, onClose }: { cycle: Cycle; onClose(): void }): ReactElement {
  const app = useApp();
  const { form, isDirty } = useCycleForm(cycle);

  async function saveCycle(input: CycleInput): Promise<void> {
    await editCycle(app, cycle, input);
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${cycle.name}?`,
      message: "Its ATP ranking will be lost. Its tournaments and their results stay in the group.",
      confirmLabel: "Delete",
      isDestructive: true
    });
    if (!isConfirmed) return;
    // Navigating first keeps the "Not found" state out of the closing transition.
    navigateBack();
    await deleteCycle(app, cycle).then(() => showToast({ message: `${cycle.name} deleted` }), showErrorToast);
  }

  return (
    <Sheet
      title="Edit cycle"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<SubmitFooter label="Save" onSubmit={form.handleSubmit(saveCycle)} />}
    >
      <CycleFields control={form.control} />
      <Divider />
      <Button variant="danger" icon="trash-outline" label="Delete cycle" onPress={confirmDeletion} />
    </Sheet>
  );
}
