import { drawPools, getDrawOrder, type PoolDraw } from "../draw";
import type { Player } from "../roster/schema";
import type { SetupSide } from "./resolveSetup";
import type { SideDraft } from "./setupDraft";

interface PoolPreview extends PoolDraw {
  isEdited: boolean;
}

function getDrawKey({ players, formula, randomSeed }: SetupSide): string {
  const playerIds = players.map(({ id }) => id).sort();
  return [randomSeed, formula.poolSize, formula.seeding, formula.mixedBalancing, ...playerIds].join();
}

/** The pools that generation will use: the edited ones while their draw is current, else a new draw. */
export function previewPools(side: SetupSide): PoolPreview {
  const { players, formula, randomSeed, editedPools } = side;
  if (editedPools?.drawKey !== getDrawKey(side)) {
    return { ...drawPools(getDrawOrder(players, randomSeed), formula, randomSeed), isEdited: false };
  }
  const playersById = new Map(players.map((player) => [player.id, player]));
  const pools = editedPools.poolPlayerIds.map((ids) => ids.flatMap((id) => playersById.get(id) ?? []));
  return { pools, hasCrossLevelExchange: false, isEdited: true };
}

/** The value of `SideDraft.editedPools` that makes `previewPools(side)` return `pools`. */
export function createEditedPools(side: SetupSide, pools: Player[][]): SideDraft["editedPools"] {
  return { drawKey: getDrawKey(side), poolPlayerIds: pools.map((pool) => pool.map(({ id }) => id)) };
}
