import type { ReactElement, ReactNode } from "react";

import { Column, Section } from "../../ui";

export function OptionGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {children}
      </Column>
    </Section>
  );
}
