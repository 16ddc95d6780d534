import * as v from "valibot";

import { DomainError, finiteNumberSchema, hasDuplicates, isJsonEqual, throwIfError } from "../../common";
import { courtPlanSchema } from "../../courts/schema";
import { getDrawOrder } from "../../draw/drawOrder";
import { drawPools } from "../../draw/drawPools";
import { findPlayerCountError } from "../../draw/playerCount";
import { formulaSchema, MIN_POOL_SIZE } from "../../draw/schema";
import { playerSchema, type Player } from "../../roster/schema";
import { scoringSchema } from "../../score/schema";
import { createPool, MAX_ROUND_ROBIN_PLAYER_COUNT } from "../pools";
import type { DrawTournamentInput, Tournament } from "../types";
import { parseInput } from "./parseInput";
import { settleChange } from "./settleChange";

type PoolPlayerIds = readonly (readonly string[])[];

/** The inputs that decide the draw, or that `decodeTournament` would refuse later. */
const inputSchema = v.object({
  players: v.array(v.pick(playerSchema, ["id", "gender", "level"])),
  formula: formulaSchema,
  scoring: scoringSchema,
  randomSeed: finiteNumberSchema,
  courtNumbers: v.optional(
    v.pipe(
      courtPlanSchema.entries.courtNumbers,
      v.check((courts) => !hasDuplicates(courts), "a court is listed twice")
    ),
    []
  )
});

function findDuplicateError(playerIds: readonly string[]): DomainError | undefined {
  if (!hasDuplicates(playerIds)) return undefined;
  const [playerId] = playerIds.filter((id, index) => playerIds.indexOf(id) !== index);
  return new DomainError("entrantDuplicated", { playerId }, `players lists playerId ${playerId} twice`);
}

function findPoolsError(poolPlayerIds: PoolPlayerIds, playerIds: readonly string[]): DomainError | undefined {
  const poolSizes = poolPlayerIds.map((pool) => pool.length);
  const minSize = Math.min(...poolSizes);
  const isPartition = isJsonEqual(poolPlayerIds.flat().sort(), [...playerIds].sort());
  if (isPartition && minSize >= MIN_POOL_SIZE && Math.max(...poolSizes) <= minSize + 1) return undefined;
  return new DomainError(
    "poolsInvalid",
    { poolSizes, playerCount: playerIds.length },
    `poolPlayerIds of sizes ${poolSizes.join(", ")} is not a valid partition of ${playerIds.length} present players`
  );
}

function listPoolPlayerIds(
  { formula, poolPlayerIds, randomSeed }: DrawTournamentInput,
  drawOrder: Player[]
): PoolPlayerIds {
  const playerIds = drawOrder.map(({ id }) => id);
  throwIfError(findDuplicateError(playerIds));
  if (formula.kind === "quick") return playerIds.length <= MAX_ROUND_ROBIN_PLAYER_COUNT ? [playerIds] : [];
  if (!poolPlayerIds)
    return drawPools(drawOrder, formula, randomSeed).pools.map((pool) => pool.map(({ id }) => id));
  throwIfError(findPoolsError(poolPlayerIds, playerIds));
  return poolPlayerIds;
}

/** Creates a tournament of the present `players`, with its first matches on court. */
export function drawTournament(input: DrawTournamentInput): Tournament {
  const { formula, scoring, courtNumbers } = parseInput(inputSchema, input, "input");
  const {
    players,
    poolPlayerIds,
    courtNumbers: _,
    isCourtPerPool,
    hasReferees,
    refereeOnlyIds,
    ...fields
  } = input;
  const drawOrder = getDrawOrder(players, input.randomSeed);
  throwIfError(findPlayerCountError(drawOrder.length, formula.kind));
  const pools = listPoolPlayerIds(input, drawOrder).map((playerIds, index) =>
    createPool(input.id, index, playerIds)
  );
  const tournament: Tournament = {
    ...fields,
    formula,
    scoring,
    status: pools.length > 0 ? "pools" : "final",
    entrants: drawOrder.map(({ id, level }) => ({ playerId: id, level })),
    pools,
    results: [],
    withdrawnPlayerIds: [],
    liveScores: {},
    courtPlan: v.parse(courtPlanSchema, {
      courtNumbers,
      isCourtPerPool,
      hasReferees,
      refereeOnlyIds,
      assignments: []
    })
  };
  return settleChange(tournament, tournament).tournament;
}
