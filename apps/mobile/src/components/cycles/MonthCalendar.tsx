import { formatDate, formatMonthAndYear, getMonthStart, listMonthWeeks } from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useToday } from "../../hooks/common/useToday";
import { createStyleHook, radius, touchSize } from "../../theme";
import { AppText, Card, IconButton, Row, Touchable } from "../ui";

const MAX_WEEK_COUNT = 6;
const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];

interface MonthCalendarProps {
  label: string;
  selectedDate: string;
  /** A date in the month that is shown first. */
  initialDate: string;
  onSelect(date: string): void;
}

export function MonthCalendar({
  label,
  selectedDate,
  initialDate,
  onSelect
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(initialDate));
  return (
    <Card padding="none">
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText variant="cardTitle" align="center" aria-live="polite" flex>
          {formatMonthAndYear(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAY_LABELS.map((weekday) => (
          <AppText key={weekday} variant="caption" color="muted" align="center" flex>
            {weekday}
          </AppText>
        ))}
      </Row>
      <View role="radiogroup" aria-label={label} style={styles.weeks}>
        {listMonthWeeks(monthStart).map((dates, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {dates.map((date, dayIndex) => {
              if (!date) return <View key={dayIndex} style={styles.day} />;
              const isSelected = date === selectedDate;
              return (
                <Touchable
                  key={dayIndex}
                  role="radio"
                  label={formatDate(date)}
                  isSelected={isSelected}
                  blocksDoubleTap
                  onPress={() => onSelect(date)}
                  style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
                >
                  <AppText variant="label" color={isSelected ? "onAccent" : "text"}>
                    {Number(date.slice(-2))}
                  </AppText>
                </Touchable>
              );
            })}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  // A constant height keeps the month buttons under the finger.
  weeks: { minHeight: MAX_WEEK_COUNT * touchSize.standard },
  day: {
    flex: 1,
    minHeight: touchSize.standard,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.lg
  },
  today: { borderColor: colors.controlBorder },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent }
}));
