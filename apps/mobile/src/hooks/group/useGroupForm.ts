import { groupInputSchema, type GroupInput } from "@classcourt/domain";
import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, type UseFormReturn } from "react-hook-form";

export function useGroupForm(group?: GroupInput): UseFormReturn<GroupInput> {
  return useForm({
    resolver: valibotResolver(groupInputSchema),
    defaultValues: { name: group?.name ?? "", activity: group?.activity ?? "" }
  });
}
