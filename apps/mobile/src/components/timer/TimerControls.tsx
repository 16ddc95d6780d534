import type { TimerAction, TimerState, Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useApp } from "../../providers/AppProvider";
import { updateTimer } from "../../state/timerCommands";
import { createStyleHook, radius, touchSize } from "../../theme";
import { Icon, IconButton, Touchable } from "../ui";
import { TIMER_STATUSES } from "./timerStatuses";

interface TimerControlsProps {
  tournament: Tournament;
  status: TimerState["status"];
}

/** The reset button, then the start or pause button. The parent lays them out. */
export function TimerControls({ tournament, status }: TimerControlsProps): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const { runAction } = useAction();
  const isRunning = status === "running";

  function applyAction(action: TimerAction): void {
    runAction(() => updateTimer(app, tournament, action));
  }

  return (
    <>
      <IconButton
        icon="refresh"
        label="Reset timer"
        isOutlined
        isDisabled={status === "idle"}
        onPress={() => applyAction("reset")}
      />
      <Touchable
        label={`${TIMER_STATUSES[status].actionLabel} timer`}
        onPress={() => applyAction(isRunning ? "pause" : "start")}
        style={styles.mainButton}
      >
        <Icon name={isRunning ? "pause" : "play"} size={28} color="onAccent" />
      </Touchable>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  mainButton: {
    width: touchSize.primary,
    height: touchSize.primary,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent
  }
}));
