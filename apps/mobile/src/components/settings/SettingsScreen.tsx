import { MAX_SCORE } from "@classcourt/domain";
import type { ReactElement } from "react";

import { showErrorToast } from "../../hooks/common/useAction";
import { useApp, useAppState } from "../../providers/AppProvider";
import type { Settings } from "../../storage/settings";
import { AtpScaleSection } from "../cycles/AtpScaleSection";
import { Card, Screen, Section, SegmentedControl, Stepper } from "../ui";
import { DataSection } from "./DataSection";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" }
] as const;

export function SettingsScreen(): ReactElement {
  const app = useApp();
  const settings = useAppState((state) => state.settings);

  function saveSettings(changes: Partial<Settings>): void {
    app.updateSettings(changes).catch(showErrorToast);
  }

  return (
    <Screen title="Settings">
      <Section title="Appearance">
        <SegmentedControl
          label="Theme"
          isLabelHidden
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
      </Section>
      <Section title="Matches" description="The default for a group's first tournament">
        <Card>
          <Stepper
            label="Points to win"

            value={settings.defaultPointsToWin}
            min={1}
            max={MAX_SCORE}
            onChange={(defaultPointsToWin) => saveSettings({ defaultPointsToWin })}
          />
        </Card>
      </Section>
      <AtpScaleSection />
      <DataSection />
    </Screen>
  );
}
