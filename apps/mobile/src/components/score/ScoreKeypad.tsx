import {
  appendDraftDigit,
  deleteDraftDigit,
  getOppositeSide,
  selectDraftSide,
  type ScoreDraft
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { spacing, touchSize } from "../../theme";
import { Card } from "../ui";
import { ScoreKey } from "./ScoreKey";

const NONZERO_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

interface ScoreKeypadProps {
  draft: ScoreDraft;
  onChange(draft: ScoreDraft): void;
}

export function ScoreKeypad({ draft, onChange }: ScoreKeypadProps): ReactElement {
  const { isShort, hasLargeText } = useLayout();
  const keyStyle = isShort ? styles.singleRowKey : [styles.key, !hasLargeText && styles.tallKey];

  function renderDigitKey(digit: number): ReactElement {
    return (
      <ScoreKey
        key={digit}
        label={String(digit)}
        text={digit}
        textVariant="title"
        onPress={() => onChange(appendDraftDigit(draft, digit))}
        style={keyStyle}
      />
    );
  }

  return (
    <Card role="group" aria-label="Keypad" padding="none" style={styles.keypad}>
      {NONZERO_DIGITS.map(renderDigitKey)}
      <ScoreKey
        label="Delete digit"
        icon="backspace-outline"
        onPress={() => onChange(deleteDraftDigit(draft))}
        style={keyStyle}
      />
      {renderDigitKey(0)}
      <ScoreKey
        label="Next score"
        text="Next"
        onPress={() => onChange(selectDraftSide(draft, getOppositeSide(draft.activeSide)))}
        style={keyStyle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", padding: spacing.xs },
  key: { width: "33.33%" },
  tallKey: { minHeight: touchSize.primary },
  singleRowKey: { flexGrow: 1 }
});
