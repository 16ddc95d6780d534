import { isSameAtpScale, type Cycle } from "@classcourt/domain";
import type { ReactElement } from "react";

import { showErrorToast, useAction } from "../../hooks/common/useAction";
import { useApp, useAppState } from "../../providers/AppProvider";
import { changeCycleScale } from "../../state/cycleCommands";
import { requestConfirmation, showToast } from "../../state/feedback";
import { Button, Card, ListRow } from "../ui";

/** Offers the Settings scale. Renders nothing while `cycle` already uses it. */
export function ScaleOfferNotice({ cycle }: { cycle: Cycle }): ReactElement | null {
  const app = useApp();
  const settingsScale = useAppState((state) => state.settings.atpScale);
  const { runAction } = useAction();
  if (isSameAtpScale(settingsScale, cycle.atpScale)) return null;

  async function applyScale(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Apply the Settings scale?",
      message: `Every session is counted again, so ranks and grades may change.\n\nThis cycle: ${cycle.atpScale.join(", ")}\nSettings: ${settingsScale.join(", ")}`,
      confirmLabel: "Apply"
    });
    if (!isConfirmed) return;
    await changeCycleScale(app, cycle, settingsScale);
    showToast({
      message: "Scale applied",
      action: {
        label: "Undo",
        onPress: () => changeCycleScale(app, cycle, cycle.atpScale).catch(showErrorToast)
      }
    });
  }

  return (
    <Card padding="none">
      <ListRow
        title="Settings has a different ATP scale"
        trailing={
          <Button
            label="Apply"
            accessibilityLabel="Apply the Settings scale"
            onPress={() => runAction(applyScale)}
          />
        }
      />
    </Card>
  );
}
