import { getTournamentProgress, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { AccentProvider, createStyleHook, radius, spacing } from "../../theme";
import { AppText, Icon, ProgressBar, Row, Touchable } from "../ui";

interface SideButtonProps {
  tournament: Tournament;
  isSelected: boolean;
  onSelect(tournament: Tournament): void;
}

function SideButton({ tournament, isSelected, onSelect }: SideButtonProps): ReactElement {
  const styles = useStyles();
  const { percent, readyCount } = getTournamentProgress(tournament);
  const summary = tournament.status === "done" ? "Finished" : `${percent}% · ${readyCount} ready`;
  return (
    <Touchable
      role="radio"
      label={`${tournament.name}, ${summary}`}
      isSelected={isSelected}
      onPress={() => onSelect(tournament)}
      style={[styles.side, isSelected && styles.selected]}
    >
      <Row gap="xs" align="start" style={styles.title}>
        <AppText variant="cardTitle" color="accentText" numberOfLines={2} flex>
          {tournament.name}
        </AppText>
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          size={18}
          color={isSelected ? "accentText" : "muted"}
        />
      </Row>
      <AppText variant="caption" color={isSelected ? "text" : "muted"}>
        {summary}
      </AppText>
      <ProgressBar fraction={percent / 100} />
    </Touchable>
  );
}

interface SideSwitchProps extends Pick<SideButtonProps, "onSelect"> {
  tournaments: readonly Tournament[];
  selectedId: string;
}

/** Chooses between two linked tournaments. */
export function SideSwitch({ tournaments, selectedId, onSelect }: SideSwitchProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Tournament" align="stretch">
      {tournaments.map((tournament) => (
        <AccentProvider key={tournament.id} accentIndex={tournament.split?.sideIndex}>
          <SideButton tournament={tournament} isSelected={tournament.id === selectedId} onSelect={onSelect} />
        </AccentProvider>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  side: {
    flex: 1,
    gap: 2,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.md
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  title: { flexGrow: 1 }
}));
