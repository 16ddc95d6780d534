import { DEFAULT_ATP_SCALE, isSameAtpScale } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { showErrorToast, useAction } from "../../hooks/common/useAction";
import { useApp, useAppState } from "../../providers/AppProvider";
import { showToast } from "../../state/feedback";
import { Button, Card, Row, Section } from "../ui";
import { AtpScaleGrid } from "./AtpScaleGrid";
import { AtpScaleSheet } from "./AtpScaleSheet";

export function AtpScaleSection(): ReactElement {
  const app = useApp();
  const atpScale = useAppState((state) => state.settings.atpScale);
  const { runAction } = useAction();
  const [isEditing, setIsEditing] = useState(false);

  async function resetScale(): Promise<void> {
    await app.updateSettings({ atpScale: DEFAULT_ATP_SCALE });
    showToast({
      message: "Default scale restored",
      action: { label: "Undo", onPress: () => app.updateSettings({ atpScale }).catch(showErrorToast) }
    });
  }

  return (
    <Section title="ATP scale" description="Points per position in a new cycle">
      <Card>
        <AtpScaleGrid atpScale={atpScale} />
        <Row wrap>
          <Button icon="create-outline" label="Edit scale" flex onPress={() => setIsEditing(true)} />
          <Button
            icon="refresh"
            label="Reset"
            accessibilityLabel="Reset scale"
            flex
            isDisabled={isSameAtpScale(atpScale, DEFAULT_ATP_SCALE)}
            onPress={() => runAction(resetScale)}
          />
        </Row>
      </Card>
      {isEditing && <AtpScaleSheet atpScale={atpScale} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
