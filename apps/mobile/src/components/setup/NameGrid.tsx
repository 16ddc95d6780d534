import { foldText, type Player, type PlayerNames } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { spacing } from "../../theme";
import { Grid } from "../ui";

const MAX_GRID_WIDTH = 640;
const TABLET_WIDTH_FRACTION = 0.58;
const CHIP_FRAME_WIDTH = 44;
const CHARACTER_WIDTH = 7;
const MIN_NAME_LENGTH = 9;
/** A longer name wraps to a second line. */
const MAX_NAME_LENGTH = 16;

interface NameGridProps {
  players: readonly Player[];
  names: PlayerNames;
  renderChip(player: Player, name: string): ReactElement;
}

/** One chip per player in alphabetical order, in as many columns as the longest name allows. */
export function NameGrid({ players, names, renderChip }: NameGridProps): ReactElement {
  const { width, isTablet, fontScale } = useLayout();
  const entries = players
    .map((player) => ({ player, sortKey: foldText(names.getShortName(player.id)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const nameLength = Math.max(MIN_NAME_LENGTH, ...entries.map(({ sortKey }) => sortKey.length));
  const chipWidth = CHIP_FRAME_WIDTH + Math.min(nameLength, MAX_NAME_LENGTH) * CHARACTER_WIDTH * fontScale;
  const gridWidth =
    Math.min(MAX_GRID_WIDTH, isTablet ? width * TABLET_WIDTH_FRACTION : width) - 2 * spacing.lg;
  return (
    <Grid columnCount={Math.max(1, Math.floor(gridWidth / chipWidth))} gap="sm">
      {entries.map(({ player }) => renderChip(player, names.getShortName(player.id)))}
    </Grid>
  );
}
