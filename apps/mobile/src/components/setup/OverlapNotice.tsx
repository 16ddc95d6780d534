import {
  findPlayerOverlap,
  formatList,
  getPlayerNames,
  type Group,
  type SetupSide
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { Notice } from "../ui";

const MAX_LISTED_NAME_COUNT = 4;

function abbreviateList(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return formatList([...listedNames, `${names.length - listedNames.length} others`]);
}

export function OverlapNotice({ group, sides }: { group: Group; sides: SetupSide[] }): ReactElement | null {
  const overlap = findPlayerOverlap(group, sides);
  if (!overlap) return null;
  const playerNames = overlap.playerIds.map(getPlayerNames(group.players).getShortName);
  const tournamentNames = overlap.tournamentNames.map((name) => `“${name}”`);
  const verb = playerNames.length === 1 ? "is" : "are";
  return (
    <Notice
      tone="warning"
      message={`${abbreviateList(playerNames)} ${verb} still playing in ${abbreviateList(tournamentNames)}`}
    />
  );
}
