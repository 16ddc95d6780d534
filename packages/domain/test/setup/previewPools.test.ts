import assert from "node:assert/strict";
import { test } from "node:test";

import { createEditedPools, editPools, listTournaments, previewPools, updateSides } from "../../src";
import { listIds } from "../draw/drawArbitraries";
import { createPlayers, createTestGroup } from "../support/players";
import { applyDraft, createDraft, resolveSides } from "./setupFixtures";

const GROUP = createTestGroup(createPlayers(12));

function createEditedDraft() {
  const draft = createDraft(GROUP);
  const [side] = resolveSides(GROUP, draft);
  const drawnPools = previewPools(side).pools;
  const { pools } = editPools(drawnPools, drawnPools[0][0].id, { playerId: drawnPools[1][3].id });
  return { pools, draft: updateSides(draft, [0], () => ({ editedPools: createEditedPools(side, pools) })) };
}

const changeFormula = (draft, changes) =>
  updateSides(draft, [0], ({ formula }) => ({ formula: { ...formula, ...changes } }));

test("edited pools are generated, also after a change of the final phase", () => {
  const { draft, pools } = createEditedDraft();
  const [tournament] = listTournaments(applyDraft(GROUP, changeFormula(draft, { repechage: true })));
  assert.deepEqual(
    tournament.pools.map(({ playerIds }) => playerIds),
    pools.map(listIds)
  );
});

test("a change of the players or of a draw setting gives a new draw", () => {
  const { draft } = createEditedDraft();
  const changedDrafts = [
    { ...draft, attendance: { absentPlayerIds: ["p1"], refereeOnlyIds: [] } },
    changeFormula(draft, { poolSize: 3 }),
    changeFormula(draft, { seeding: "level" }),
    changeFormula(draft, { mixedBalancing: true })
  ];
  for (const changedDraft of changedDrafts)
    assert.equal(previewPools(resolveSides(GROUP, changedDraft)[0]).isEdited, false);
});
