import {
  createSetupDraft,
  mergeAbsenceChanges,
  optionalTitleSchema,
  resolveSetup,
  type Group,
  type ResolvedSetup,
  type SetupDraft
} from "@classcourt/domain";
import { valibotResolver } from "@hookform/resolvers/valibot";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useForm, useFormState, useWatch, type Control, type Resolver } from "react-hook-form";
import * as v from "valibot";

import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { dismissToast } from "../../state/feedback";
import { getTimestamp } from "../../state/getTimestamp";
import { startTournaments } from "../../state/setupCommands";
import { requestDiscard } from "../common/requestDiscard";
import { useAction } from "../common/useAction";
import { useUnsavedChangesGuard } from "../common/useUnsavedChangesGuard";

export interface SetupFormOptions {
  group: Group;
  onSelectGroup(groupId: string): void;
}

export interface SetupForm {
  group: Group;
  draft: SetupDraft;
  setup: ResolvedSetup;
  control: Control<SetupDraft>;
  isSaving: boolean;
  saveError: unknown;
  updateDraft(getChanges: (draft: SetupDraft) => Partial<SetupDraft>): void;
  selectGroup(groupId: string): Promise<void>;
  submitDraft(): Promise<void>;
}

/** Only the names are free text: every other control produces valid values. */
const namesSchema = v.object({ sides: v.array(v.object({ name: optionalTitleSchema })) });
const resolver = valibotResolver(namesSchema, undefined, { raw: true }) as unknown as Resolver<SetupDraft>;

/** The draft belongs to `group`, so the calling component must be keyed by its id. */
export function useSetupForm(
  kind: SetupDraft["kind"],
  { group, onSelectGroup }: SetupFormOptions
): SetupForm {
  const app = useApp();
  const { ids, haptics } = app.services;
  const [defaultValues] = useState(() =>
    createSetupDraft(group, kind, {
      ...ids,
      defaultPointsToWin: app.state.getState().settings.defaultPointsToWin
    })
  );
  const { control, getValues, setValues } = useForm({ defaultValues, resolver, mode: "onChange" });
  const draft = useWatch({ control }) as SetupDraft;
  const { isDirty } = useFormState({ control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const { runAction, isPending, error, clearError } = useAction("inline");
  const setup = resolveSetup(group, draft, getTimestamp(app));

  // The group editor can open above the setup, and the draft must not overwrite an absence that is set there.
  const previousPlayersRef = useRef(group.players);
  useEffect(() => {
    if (previousPlayersRef.current === group.players) return;
    setValues({
      attendance: mergeAbsenceChanges(getValues("attendance"), previousPlayersRef.current, group.players)
    });
    previousPlayersRef.current = group.players;
  }, [group.players, getValues, setValues]);

  async function submitDraft(): Promise<void> {
    if (setup.error) return haptics.signalRefusal();
    if (!(await runAction(() => startTournaments(app, group.id, draft)))) return;
    disableGuard();
    dismissToast();
    router.replace(paths.toBoard(draft.sides[0].tournamentId));
  }

  return {
    group,
    draft,
    setup,
    control,
    isSaving: isPending,
    saveError: error,
    submitDraft,
    updateDraft: (getChanges) => {
      clearError();
      setValues(getChanges(getValues()), { shouldDirty: true });
    },
    selectGroup: async (groupId) => {
      if (groupId !== group.id) await requestDiscard(isDirty, () => onSelectGroup(groupId));
    }
  };
}
