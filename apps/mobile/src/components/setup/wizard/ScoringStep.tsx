import { changeScoring } from "@classcourt/domain";
import type { ReactElement } from "react";

import { Card, Section } from "../../ui";
import { ScoringFields } from "../ScoringFields";
import type { SideEditor } from "./sideEditor";

export function ScoringStep({ editor: { form, sides } }: { editor: SideEditor }): ReactElement {
  const sideIndexes = sides.map(({ sideIndex }) => sideIndex);
  return (
    <Section title="How a match ends">
      <Card>
        <ScoringFields
          scoring={sides[0].scoring}
          onChange={(scoring) => form.updateDraft((draft) => changeScoring(draft, sideIndexes, scoring))}
        />
      </Card>
    </Section>
  );
}
