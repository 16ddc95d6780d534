import { MAX_SCORE, SIDES, type Match, type PlayerNames, type Score, type Side } from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../../layout/useLayout";
import { bindInitials } from "../../../messages/courtMessages";
import { getSideNames } from "../../../messages/scoreMessages";
import { spacing, touchSize } from "../../../theme";
import { AppText, Column, Input, Row } from "../../ui";

const TWO_DIGIT_WIDTH = 32;

interface CurrentScoreRowProps {
  match: Match;
  names: PlayerNames;
  /** An empty field counts as 0. */
  onChange(score: Score): void;
}

export function CurrentScoreRow({ match, names, onChange }: CurrentScoreRowProps): ReactElement {
  const { fontScale, hasLargeText } = useLayout();
  const { court, label, liveScore } = match;
  const [texts, setTexts] = useState({
    A: String(liveScore?.scoreA ?? ""),
    B: String(liveScore?.scoreB ?? "")
  });
  const sideNames = getSideNames(match, names);
  const isTied = Number(texts.A) > 0 && Number(texts.A) === Number(texts.B);

  function changeText(side: Side, text: string): void {
    const nextTexts = { ...texts, [side]: text.replace(/\D/g, "") };
    setTexts(nextTexts);
    onChange({ scoreA: Number(nextTexts.A), scoreB: Number(nextTexts.B) });
  }

  const inputs = SIDES.map((side) => (
    <Input
      key={side}
      label={`Current score of ${sideNames[side]}`}
      value={texts[side]}
      placeholder="0"
      inputMode="numeric"
      returnKeyType="done"
      maxLength={String(MAX_SCORE).length}
      selectTextOnFocus
      onChangeText={(text) => changeText(side, text)}
      style={[styles.input, { width: Math.max(touchSize.standard, TWO_DIGIT_WIDTH * fontScale) }]}
    />
  ));
  return (
    <Column gap="xs" style={styles.row}>
      <AppText variant="caption" color={isTied ? "warning" : "muted"} align="center">
        {`${court === undefined ? label : `Court ${court}`}${isTied ? " · a tied score is not taken" : ""}`}
      </AppText>
      {hasLargeText ? (
        SIDES.map((side, index) => (
          <Row key={side}>
            <AppText variant="label" flex>
              {bindInitials(sideNames[side])}
            </AppText>
            {inputs[index]}
          </Row>
        ))
      ) : (
        <Row>
          <AppText variant="label" align="right" flex>
            {bindInitials(sideNames.A)}
          </AppText>
          {inputs}
          <AppText variant="label" flex>
            {bindInitials(sideNames.B)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  input: { paddingHorizontal: 0, textAlign: "center" }
});
