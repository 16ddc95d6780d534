import { cycleInputSchema, type CycleInput } from "@classcourt/domain";
import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, useFormState, type UseFormReturn } from "react-hook-form";
import * as v from "valibot";

// react-hook-form reads undefined as "use the default value", so a cleared endDate is "".
const cycleFormSchema = v.pipe(
  v.object({ name: v.string(), startDate: v.string(), endDate: v.string() }),
  v.transform((values): CycleInput => ({ ...values, endDate: values.endDate || undefined })),
  cycleInputSchema
);

export type CycleForm = UseFormReturn<v.InferInput<typeof cycleFormSchema>, unknown, CycleInput>;

export function useCycleForm({ name, startDate, endDate = "" }: CycleInput): {
  form: CycleForm;
  isDirty: boolean;
} {
  const form = useForm({
    resolver: valibotResolver(cycleFormSchema),
    mode: "onChange",
    defaultValues: { name, startDate, endDate }
  });
  const { isDirty } = useFormState({ control: form.control });
  return { form, isDirty };
}
