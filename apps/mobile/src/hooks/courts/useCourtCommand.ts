import type { Booking, PlayerNames } from "@classcourt/domain";

import { formatCourtCalls } from "../../messages/courtMessages";
import { useApp } from "../../providers/AppProvider";
import type { App } from "../../state/createApp";
import { showToast } from "../../state/feedback";
import { useAction, type Action } from "../common/useAction";

interface CourtCommandRunner extends Pick<Action, "isPending" | "error"> {
  runCommand(successMessage: string, command: (app: App) => Promise<Booking[]>): void;
}

/**
 * Runs a court command and announces the matches that it put on court. A sheet passes `closeSheet`, and then
 * shows `error` itself.
 */
export function useCourtCommand(names: PlayerNames, closeSheet?: () => void): CourtCommandRunner {
  const app = useApp();
  const { runAction, isPending, error } = useAction(closeSheet ? "inline" : "toast");
  return {
    isPending,
    error,
    runCommand: (message, command) =>
      runAction(async () => {
        const calls = await command(app);
        closeSheet?.();
        showToast({ message, detail: formatCourtCalls(calls, names) });
      })
  };
}
