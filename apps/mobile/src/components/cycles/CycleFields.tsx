import { addDays, DAYS_PER_WEEK } from "@classcourt/domain";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { CycleForm } from "../../hooks/cycles/useCycleForm";
import { Chip, Column, ScrollRow } from "../ui";
import { FormTextField } from "../ui/FormTextField";
import { DateField } from "./DateField";

const WEEK_COUNTS = [6, 8, 10];

export function CycleFields({ control }: Pick<CycleForm, "control">): ReactElement {
  const { field: start } = useController({ control, name: "startDate", rules: { deps: "endDate" } });
  const { field: end, fieldState: endState } = useController({ control, name: "endDate" });
  const presets = [
    { label: "No end", endDate: "" },
    ...WEEK_COUNTS.map((weekCount) => ({
      label: `${weekCount} weeks`,
      endDate: addDays(start.value, weekCount * DAYS_PER_WEEK - 1)
    }))
  ];
  return (
    <Column>
      <FormTextField control={control} name="name" label="Cycle name" returnKeyType="done" />
      <DateField
        label="Start date"
        value={start.value}
        fallbackDate={start.value}
        onChange={start.onChange}
      />
      <DateField
        label="End date"
        value={end.value}
        fallbackDate={start.value}
        errorMessage={endState.error?.message}
        onChange={end.onChange}
      />
      <ScrollRow
        role="radiogroup"
        label="Length"
        selectedIndex={presets.findIndex(({ endDate }) => endDate === end.value)}
      >
        {presets.map(({ label, endDate }) => (
          <Chip
            key={label}
            label={label}
            isSelected={endDate === end.value}
            onPress={() => end.onChange(endDate)}
          />
        ))}
      </ScrollRow>
    </Column>
  );
}
