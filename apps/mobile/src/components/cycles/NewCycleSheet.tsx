import { suggestCycleName, type CycleInput, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useToday } from "../../hooks/common/useToday";
import { useCycleForm } from "../../hooks/cycles/useCycleForm";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { createCycle } from "../../state/cycleCommands";
import { GroupPicker, Sheet, SubmitFooter } from "../ui";
import { CycleFields } from "./CycleFields";

interface NewCycleSheetProps {
  group: Group;
  onChangeGroup(groupId: string): void;
  onClose(): void;
}

export function NewCycleSheet({ group, onChangeGroup, onClose }: NewCycleSheetProps): ReactElement {
  const app = useApp();
  const suggestedName = suggestCycleName(group);
  const { form, isDirty } = useCycleForm({ name: suggestedName, startDate: useToday() });
  const { getFieldState, resetField } = form;

  // The name follows the selected group until the teacher edits it.
  useEffect(() => {
    if (!getFieldState("name").isDirty) resetField("name", { defaultValue: suggestedName });
  }, [getFieldState, resetField, suggestedName]);

  async function saveCycle(input: CycleInput): Promise<void> {
    const cycleId = await createCycle(app, group.id, input);
    onClose();
    router.push(paths.toCycle(cycleId));
  }

  return (
    <Sheet
      title="New cycle"
      subtitle={`For ${group.name}`}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<SubmitFooter label="Create cycle" onSubmit={form.handleSubmit(saveCycle)} />}
    >
      <GroupPicker groupId={group.id} onChange={onChangeGroup} />
      <CycleFields control={form.control} />
    </Sheet>
  );
}
