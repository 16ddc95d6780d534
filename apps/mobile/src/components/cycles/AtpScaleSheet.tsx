import {
  atpScaleSchema,
  formatOrdinal,
  getAtpPoints,
  MAX_ATP_SCALE_LENGTH,
  MIN_ATP_POINTS
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import * as v from "valibot";

import { useApp } from "../../providers/AppProvider";
import { AppText, Button, Grid, Notice, Row, Sheet, SubmitFooter, TextField } from "../ui";
import { ATP_SCALE_RULE } from "./AtpScaleGrid";

interface AtpScaleSheetProps {
  atpScale: readonly number[];
  onClose(): void;
}

export function AtpScaleSheet({ atpScale, onClose }: AtpScaleSheetProps): ReactElement {
  const app = useApp();
  const [texts, setTexts] = useState(() => atpScale.map(String));
  // A scale is often invalid between two edits, so errors appear only after the first attempt to save.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = v.safeParse(atpScaleSchema, texts.map(Number));
  const issues = isSubmitted ? (draft.issues ?? []) : [];

  async function saveScale(): Promise<void> {
    setIsSubmitted(true);
    if (!draft.success) return app.services.haptics.signalRefusal();
    await app.updateSettings({ atpScale: draft.output });
    onClose();
  }

  function addPosition(): void {
    setTexts([
      ...texts,
      String(draft.success ? getAtpPoints(texts.length + 1, draft.output) : MIN_ATP_POINTS)
    ]);
  }

  return (
    <Sheet
      title="ATP scale"
      subtitle="Existing cycles keep their scale until you apply this one"
      hasUnsavedChanges={texts.join() !== atpScale.join()}
      onClose={onClose}
      footer={
        <>
          {issues.length > 0 && (
            <Notice
              tone="danger"
              message={`Check the points for ${formatOrdinal(Number(v.getDotPath(issues[0])) + 1)}`}
            />
          )}
          <SubmitFooter label="Save scale" onSubmit={saveScale} />
        </>
      }
    >
      <Grid columnCount={2}>
        {texts.map((text, index) => (
          <TextField
            key={index}
            label={`Points for ${formatOrdinal(index + 1)}`}
            // A sheet receives `texts` one commit late, so a controlled native field would revert each keystroke.
            defaultValue={text}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            errorMessage={issues.find(({ path }) => path?.[0].key === index)?.message}
            onChangeText={(nextText) =>
              setTexts(texts.map((other, otherIndex) => (otherIndex === index ? nextText : other)))
            }
          />
        ))}
      </Grid>
      <Row wrap>
        <Button
          icon="add"
          label="Add position"
          flex
          isDisabled={texts.length >= MAX_ATP_SCALE_LENGTH}
          onPress={addPosition}
        />
        <Button
          icon="remove"
          label="Remove last"
          flex
          isDisabled={texts.length <= 1}
          onPress={() => setTexts(texts.slice(0, -1))}
        />
      </Row>
      <AppText color="muted">{ATP_SCALE_RULE}</AppText>
    </Sheet>
  );
}
