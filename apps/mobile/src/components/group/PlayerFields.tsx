import { formatFullName, getNameKey, type Player, type PlayerEdit } from "@classcourt/domain";
import type { ReactElement } from "react";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";

import { useLayout } from "../../layout/useLayout";
import { Column, Grid, Notice, SegmentedControl } from "../ui";
import { FormTextField } from "../ui/FormTextField";
import { GENDER_OPTIONS, LEVEL_OPTIONS } from "./playerOptions";

interface PlayerFieldsProps {
  form: UseFormReturn<PlayerEdit>;
  /** The rest of the roster, for the duplicate warning. */
  otherPlayers: readonly Player[];
  /** For repeated entry: the keyboard opens at once and stays, and both names share a row above it. */
  isQuickEntry?: boolean;
  onSubmit(): void;
}

export function PlayerFields({
  form,
  otherPlayers,
  isQuickEntry,
  onSubmit
}: PlayerFieldsProps): ReactElement {
  const { control } = form;
  const { isTablet } = useLayout();
  const gender = useController({ control, name: "gender" }).field;
  const level = useController({ control, name: "level" }).field;
  const [firstName, lastName] = useWatch({ control, name: ["firstName", "lastName"] });
  const playersByNameKey = new Map(otherPlayers.map((player) => [getNameKey(player), player]));
  const duplicate = playersByNameKey.get(getNameKey({ firstName, lastName }));

  return (
    <Column gap="lg">
      <Grid columnCount={isQuickEntry || isTablet ? 2 : 1}>
        <FormTextField
          control={control}
          name="firstName"
          label="First name"
          autoFocus={isQuickEntry}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("lastName")}
        />
        <FormTextField
          control={control}
          name="lastName"
          label="Last name"
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior={isQuickEntry ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => onSubmit()}
        />
      </Grid>
      <SegmentedControl
        label="Gender"
        options={GENDER_OPTIONS}
        value={gender.value}
        onChange={gender.onChange}
      />
      <SegmentedControl
        label="Level (4 is the strongest)"
        options={LEVEL_OPTIONS}
        value={level.value}
        onChange={level.onChange}
      />
      {duplicate && (
        <Notice tone="warning" message={`${formatFullName(duplicate)} is already in this group.`} />
      )}
    </Column>
  );
}
