import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import {
  changeDraftAttendance,
  findPlayerOverlap,
  groupSchema,
  listTournaments,
  putTournament,
  updateSides,
  withdrawPlayers
} from "../../src";
import { createClassArbitrary, listIds, PROPERTY_OPTIONS } from "../draw/drawArbitraries";
import { createPlayers, createTestGroup } from "../support/players";
import { applyDraft, createDraft, resolveSides } from "./setupFixtures";

const GROUP = createTestGroup(createPlayers(12));

const listEntrantIds = ({ entrants }) => entrants.map(({ playerId }) => playerId);

test("a pair shares no player and no court, whatever the moves", () => {
  const movesArbitrary = fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 64 }).map((index) => `p${index}`),
      fc.constantFrom(0, 1)
    )
  );
  fc.assert(
    fc.property(
      createClassArbitrary({ minLength: 6 }),
      fc.constantFrom("level", "gender"),
      movesArbitrary,
      (players, splitCriterion, moves) => {
        const group = createTestGroup(players);
        const sideOverrides = Object.fromEntries(moves);
        const draft = createDraft(group, { splitCriterion, sideOverrides, courtCount: 5 });
        fc.pre(resolveSides(group, draft).every((side) => side.players.length >= 3));
        const pair = listTournaments(applyDraft(group, draft));
        assert.deepEqual(pair.flatMap(listEntrantIds).sort(), listIds(players).sort());
        assert.deepEqual(
          pair.flatMap(({ courtPlan }) => courtPlan.courtNumbers),
          [1, 2, 3, 4, 5]
        );
        pair.forEach((tournament, sideIndex) => {
          assert.equal(tournament.linkedTournamentId, pair[1 - sideIndex].id);
          assert.deepEqual(tournament.split, { criterion: splitCriterion, sideIndex });
          assert.ok(listEntrantIds(tournament).every((id) => sideOverrides[id] !== 1 - sideIndex));
        });
      }
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100 }
  );
});

test("the draft's attendance replaces the absent flags and selects the entrants", () => {
  const group = createTestGroup(createPlayers(6, (index) => ({ absent: index === 0, deleted: index === 5 })));
  const draft = changeDraftAttendance(createDraft(group, { courtCount: 1 }), {
    absentPlayerIds: ["p2"],
    refereeOnlyIds: ["p3", "p6"]
  });
  const nextGroup = applyDraft(group, draft);
  const [tournament] = listTournaments(nextGroup);
  assert.deepEqual(listIds(nextGroup.players.filter(({ absent }) => absent)), ["p2"]);
  assert.deepEqual(listEntrantIds(tournament).sort(), ["p1", "p4", "p5"]);
  assert.deepEqual([tournament.courtPlan.hasReferees, tournament.courtPlan.refereeOnlyIds], [true, ["p3"]]);
  assert.ok(v.safeParse(groupSchema, JSON.parse(JSON.stringify(nextGroup))).success);
});

test("an invalid draft throws its reason", () => {
  const attendance = { absentPlayerIds: listIds(GROUP.players.slice(2)), refereeOnlyIds: [] };
  assert.throws(() => applyDraft(GROUP, createDraft(GROUP, { attendance })), { code: "tooFewPlayers" });
  assert.throws(() => applyDraft(GROUP, createDraft(GROUP, { splitCriterion: "level", courtCount: 1 })), {
    code: "tooFewCourts"
  });
  assert.throws(
    () =>
      applyDraft(
        GROUP,
        updateSides(createDraft(GROUP), [0], () => ({ name: "x".repeat(41) }))
      ),
    /40 characters/
  );
});

test("generating one draft twice creates one tournament, and a second draft gets a numbered name", () => {
  const draft = createDraft(GROUP);
  const group = applyDraft(applyDraft(GROUP, draft), draft);
  assert.deepEqual(
    applyDraft(group, createDraft(group)).tournamentEntries.map(({ name }) => name),
    ["Badminton 4 Jan", "Badminton 4 Jan (2)"]
  );
});

test("findPlayerOverlap lists the players of running tournaments who are not withdrawn", () => {
  const attendance = { absentPlayerIds: listIds(GROUP.players.slice(4)), refereeOnlyIds: [] };
  const draft = createDraft(GROUP, { attendance });
  const startedGroup = applyDraft(GROUP, draft);
  const group = putTournament(
    startedGroup,
    withdrawPlayers(listTournaments(startedGroup)[0], ["p1"]).tournament
  );
  assert.equal(findPlayerOverlap(group, resolveSides(group, draft)), undefined);
  assert.deepEqual(findPlayerOverlap(group, resolveSides(group, createDraft(GROUP))), {
    tournamentNames: ["Badminton 4 Jan"],
    playerIds: ["p2", "p3", "p4"]
  });
});
