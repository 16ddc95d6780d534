import { foldText, type Player, type PlayerNames } from "@classcourt/domain";
import type { ReactElement } from "react";

import { Grid } from "../ui";
import { useNameWidth } from "./useNameWidth";

const CHIP_FRAME_WIDTH = 44;

interface NameGridProps {
  players: readonly Player[];
  names: PlayerNames;
  width: number;
  renderChip(player: Player, name: string): ReactElement;
}

/** One chip per player in alphabetical order, in as many columns as the longest name allows. */
export function NameGrid({ players, names, width, renderChip }: NameGridProps): ReactElement {
  const entries = players
    .map((player) => ({ player, sortKey: foldText(names.getShortName(player.id)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const chipWidth = CHIP_FRAME_WIDTH + useNameWidth(players, names);
  return (
    <Grid columnCount={Math.max(1, Math.floor(width / chipWidth))} gap="sm">
      {entries.map(({ player }) => renderChip(player, names.getShortName(player.id)))}
    </Grid>
  );
}
