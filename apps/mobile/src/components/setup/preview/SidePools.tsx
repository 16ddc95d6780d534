import {
  formatCount,
  MIN_POOL_SIZE,
  previewPools,
  summarizeFormula,
  type SetupSide
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useNameWidth } from "../../../hooks/setup/useNameWidth";
import { AppText, Button, Grid, Notice, Section } from "../../ui";
import { usePaneWidths } from "../SetupPanes";
import { describePhaseMatches, describePoolSizes } from "../setupText";
import { PoolCard } from "./PoolCard";
import type { PoolEditor } from "./usePoolEditor";

/** The handle, the gender and level, and the gap between cards. */
const CARD_FRAME_WIDTH = 78;
/** Keeps each line of a card's header from wrapping. */
const MIN_CARD_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;
/** By side index: the second side starts below the first screenful. */
const VISIBLE_ROW_COUNTS = [2, 0];

export function SidePools({ side, editor }: { side: SetupSide; editor: PoolEditor }): ReactElement {
  const { pools, hasCrossLevelExchange, isEdited } = previewPools(side);
  const poolSizes = pools.map((pool) => pool.length);
  const cardWidth = Math.max(MIN_CARD_WIDTH, CARD_FRAME_WIDTH + useNameWidth(side.players, editor.names));
  const fittingColumnCount = Math.max(1, Math.floor(usePaneWidths().mainWidth / cardWidth));
  const rowCount = Math.ceil(pools.length / Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const { matchCounts } = summarizeFormula(side.players.length, side.formula);
  const isEditable = pools.length > 1;
  return (
    <Section
      title={side.name}
      description={`${formatCount(side.players.length, "player")} · ${describePhaseMatches(matchCounts.pool, "pool")}`}
      action={
        isEditable && (
          <Button
            icon="shuffle"
            label="Redraw"
            accessibilityLabel={`Redraw ${side.name}`}
            onPress={() => editor.redrawPools(side, isEdited)}
          />
        )
      }
    >
      {Math.max(...poolSizes) > side.formula.poolSize && (
        <Notice
          message={`A pool needs at least ${MIN_POOL_SIZE} players, so these ${side.players.length} form ${describePoolSizes(poolSizes)}`}
        />
      )}
      {hasCrossLevelExchange && (
        <Notice message="To even out girls and boys, players of the nearest levels had to be exchanged" />
      )}
      {isEditable && <AppText color="muted">Drag or tap a player to change their pool</AppText>}
      <Grid
        columnCount={Math.ceil(pools.length / rowCount)}
        gap="sm"
        initialRowCount={VISIBLE_ROW_COUNTS[side.sideIndex]}
      >
        {pools.map((players, poolIndex) => (
          <PoolCard key={poolIndex} side={side} poolIndex={poolIndex} players={players} editor={editor} />
        ))}
      </Grid>
    </Section>
  );
}
