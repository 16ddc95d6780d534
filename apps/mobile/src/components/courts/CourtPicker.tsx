import { listCourtNumbers } from "@classcourt/domain";
import type { ReactElement } from "react";

import { createStyleHook, radius, touchSize } from "../../theme";
import { AppText, Column, Row, Touchable } from "../ui";

interface CourtPickerProps {
  label: string;
  courtCount: number;
  selectedCourts: readonly number[];
  onToggle(court: number): void;
}

export function CourtPicker({ label, courtCount, selectedCourts, onToggle }: CourtPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <Row wrap>
        {listCourtNumbers(courtCount).map((court) => {
          const isSelected = selectedCourts.includes(court);
          return (
            <Touchable
              key={court}
              role="checkbox"
              label={`Court ${court}`}
              isSelected={isSelected}
              onPress={() => onToggle(court)}
              style={[styles.court, isSelected && styles.selected]}
            >
              <AppText variant={isSelected ? "section" : "body"} color={isSelected ? "onAccent" : "muted"}>
                {court}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  court: {
    minWidth: touchSize.standard,
    minHeight: touchSize.standard,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    borderRadius: radius.md
  },
  selected: { borderStyle: "solid", borderColor: colors.accentBorder, backgroundColor: colors.accent }
}));
