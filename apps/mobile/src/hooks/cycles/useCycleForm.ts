import { cycleInputSchema, type CycleInput } from "@classcourt/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

// react-hook-form reads undefined as "use the default value", so a cleared endDate is "".
const cycleFormSchema = z
  .object({ name: z.string(), startDate: z.string(), endDate: z.string() })
  .transform((values): CycleInput => ({ ...values, endDate: values.endDate || undefined }))
  .pipe(cycleInputSchema);

export type CycleForm = UseFormReturn<z.input<typeof cycleFormSchema>, unknown, CycleInput>;

export function useCycleForm({ name, startDate, endDate = "" }: CycleInput): {
  form: CycleForm;
  isDirty: boolean;
} {
  const form = useForm({
    resolver: zodResolver(cycleFormSchema),
    mode: "onChange",
    defaultValues: { name, startDate, endDate }
  });
  const { isDirty } = useFormState({ control: form.control });
  return { form, isDirty };
}
