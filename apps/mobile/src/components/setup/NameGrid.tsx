import { foldText, sortByKeys, type Player, type PlayerNames } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useNameWidth } from "../../hooks/setup/useNameWidth";
import { useLayout } from "../../layout/useLayout";
import { spacing } from "../../theme";
import { Grid } from "../ui";

/** The border, the padding, the icon, and the gap between chips. */
const CHIP_FRAME_WIDTH = 42;
const VISIBLE_ROW_COUNTS = { phone: 4, tablet: 12 };

interface NameGridProps {
  players: readonly Player[];
  names: PlayerNames;
  width: number;
  renderChip(player: Player, name: string): ReactElement;
}

/** One chip per player in alphabetical order, in as many columns as the longest name allows. */
export function NameGrid({ players, names, width, renderChip }: NameGridProps): ReactElement {
  const sortedPlayers = sortByKeys(players, ({ id }) => [foldText(names.getShortName(id))]);
  const chipWidth = CHIP_FRAME_WIDTH + useNameWidth(players, names);
  const columnCount = Math.max(1, Math.floor((width + spacing.sm) / chipWidth));
  const initialRowCount = VISIBLE_ROW_COUNTS[useLayout().isTablet ? "tablet" : "phone"];
  return (
    <Grid columnCount={columnCount} gap="sm" initialRowCount={initialRowCount}>
      {sortedPlayers.map((player) => renderChip(player, names.getShortName(player.id)))}
    </Grid>
  );
}
