import {
  formatOrdinal,
  getAtpPoints,
  getGrade,
  isSplitByLevel,
  listLinkedTournaments,
  MAX_GRADE,
  listPositionRanges,
  type Group,
  type PairScale,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { SIDE_TITLES } from "../../messages/sideTitles";
import { AccentProvider } from "../../theme";
import { AppText, Card, Column, OptionCard, Row } from "../ui";
import { PAIR_SCALE_LABELS } from "./cycleText";

interface PairScaleChoiceProps {
  group: Group;
  tournament: Tournament;
  value: PairScale;
  onChange(pairScale: PairScale): void;
  /** The preview shows the points of this scale, or grades without one. */
  atpScale?: readonly number[];
}

/** Renders nothing unless `tournament` is one side of a pair split by level. */
export function PairScaleChoice({
  group,
  tournament,
  value,
  onChange,
  atpScale
}: PairScaleChoiceProps): ReactElement | null {
  const tournaments = listLinkedTournaments(group, tournament);
  if (!isSplitByLevel(tournaments)) return null;
  const [upperName, lowerName] = tournaments.map(({ name }) => name);
  const descriptions: Record<PairScale, string> = {
    class: `The positions of ${lowerName} continue after those of ${upperName}`,
    separate: `Both start at 1st, so the winner of ${lowerName} outscores most of ${upperName}`
  };
  return (
    <Column gap="sm">
      <AppText variant="label">These two tournaments are split by level</AppText>
      <Column gap="sm" role="radiogroup" aria-label="Scale for the two tournaments">
        {(["class", "separate"] as const).map((pairScale) => (
          <OptionCard
            key={pairScale}
            title={PAIR_SCALE_LABELS[pairScale]}
            description={descriptions[pairScale]}
            isSelected={pairScale === value}
            onPress={() => onChange(pairScale)}
          />
        ))}
      </Column>
      <Card padding="compact" aria-live="polite">
        {listPositionRanges(tournaments, value).map(
          ({ firstPosition, lastPosition, playerCount }, sideIndex) => {
            const { id, name, split } = tournaments[sideIndex];
            const [best, worst] = [firstPosition, lastPosition].map((position) =>
              atpScale ? getAtpPoints(position, atpScale) : getGrade(position, playerCount)
            );
            return (
              <AccentProvider key={id} accentIndex={split?.sideIndex}>
                <Row>
                  <Column gap="none" flex>
                    <AppText variant="label" color="accentText">
                      {name}
                    </AppText>
                    <AppText variant="caption" color="muted">
                      {SIDE_TITLES.level[sideIndex]} · {formatOrdinal(firstPosition)} to{" "}
                      {formatOrdinal(lastPosition)}
                    </AppText>
                  </Column>
                  <Column gap="none" align="end">
                    <AppText variant="cardTitle">
                      {best} to {worst}
                    </AppText>
                    <AppText variant="caption" color="muted">
                      {atpScale ? "points" : `out of ${MAX_GRADE}`}
                    </AppText>
                  </Column>
                </Row>
              </AccentProvider>
            );
          }
        )}
      </Card>
    </Column>
  );
}
