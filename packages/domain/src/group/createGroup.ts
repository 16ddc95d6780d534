import * as v from "valibot";

import { groupInputSchema, type Group, type GroupInput } from "./schema";

export function createGroup(id: string, createdAt: string, input: GroupInput): Group {
  return {
    ...v.parse(groupInputSchema, input),
    id,
    createdAt,
    players: [],
    tournamentEntries: [],
    challenges: [],
    cycles: []
  };
}
