import {
  DEFAULT_GENDER,
  DEFAULT_LEVEL,
  playerEditSchema,
  type Player,
  type PlayerEdit
} from "@classcourt/domain";
import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, type UseFormReturn } from "react-hook-form";

const NEW_PLAYER: PlayerEdit = {
  firstName: "",
  lastName: "",
  gender: DEFAULT_GENDER,
  level: DEFAULT_LEVEL,
  absent: false
};

export function usePlayerForm(
  player: Pick<Player, keyof PlayerEdit> = NEW_PLAYER
): UseFormReturn<PlayerEdit> {
  const { firstName, lastName = "", gender, level, absent } = player;
  return useForm({
    resolver: valibotResolver(playerEditSchema),
    defaultValues: { firstName, lastName, gender, level, absent }
  });
}
