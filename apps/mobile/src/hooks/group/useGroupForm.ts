import { groupInputSchema, type GroupInput } from "@classcourt/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

export function useGroupForm(group?: GroupInput): UseFormReturn<GroupInput> {
  return useForm({
    resolver: zodResolver(groupInputSchema),
    defaultValues: { name: group?.name ?? "", activity: group?.activity ?? "" }
  });
}
