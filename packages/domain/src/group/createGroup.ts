import { groupInputSchema, type Group, type GroupInput } from "./schema";

export function createGroup(id: string, createdAt: string, input: GroupInput): Group {
  return {
    ...groupInputSchema.parse(input),
    id,
    createdAt,
    players: [],
    tournamentEntries: [],
    challenges: [],
    cycles: []
  };
}
