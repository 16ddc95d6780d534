import { fullFormulaSchema, listFinalPhaseRoutes, type FormulaSummary } from "@classcourt/domain";
import type { ReactElement } from "react";

import { AccentProvider } from "../../../theme";
import { Column, Section } from "../../ui";
import { describePhaseMatches, PLACEMENT_LABELS } from "../setupText";
import { FormulaOption } from "./FormulaOption";
import { OptionGroup } from "./OptionGroup";
import { RouteDiagram } from "./RouteDiagram";
import { describeMatchesPerPlayer, type SideEditor } from "./sideEditor";

function describePhase(
  summary: FormulaSummary,
  phase: keyof FormulaSummary["noEffectReasons"],
  consequence: string
): string {
  const reason = summary.noEffectReasons[phase];
  return reason
    ? `No effect. ${reason}`
    : `${describePhaseMatches(summary.matchCounts[phase], phase)} · ${consequence}`;
}

function describePlacement(summary: FormulaSummary): string {
  const positions = summary.isEveryPositionDecided ? "every position decided" : "some positions shared";
  return describePhase(summary, "placement", `${positions} · ${describeMatchesPerPlayer(summary)}`);
}

export function FinalPhaseStep({ editor }: { editor: SideEditor }): ReactElement {
  const isSplit = editor.form.setup.sides.length > 1;
  return (
    <>
      <Section title="Second chances">
        <Column gap="sm">
          <FormulaOption
            editor={editor}
            title="Repechage"
            field="repechage"
            value
            describeEffect={(summary) =>
              describePhase(summary, "repechage", "round-1 losers can win their way back")
            }
          />
          <FormulaOption
            editor={editor}
            title="Consolation"
            field="consolation"
            value
            describeEffect={(summary) =>
              describePhase(summary, "consolation", `${summary.consolationPlayerCount} players keep playing`)
            }
          />
          {editor.sides.map(({ sideIndex, shortName, players, formula }) => (
            <AccentProvider key={sideIndex} accentIndex={sideIndex}>
              <RouteDiagram
                title={isSplit ? `${shortName}, after the pools` : "After the pools"}
                routes={listFinalPhaseRoutes(players.length, formula)}
              />
            </AccentProvider>
          ))}
        </Column>
      </Section>
      <OptionGroup title="Placement matches">
        {fullFormulaSchema.entries.placement.options.map((placement) => (
          <FormulaOption
            key={placement}
            editor={editor}
            title={PLACEMENT_LABELS[placement]}
            field="placement"
            value={placement}
            describeEffect={describePlacement}
          />
        ))}
      </OptionGroup>
    </>
  );
}
