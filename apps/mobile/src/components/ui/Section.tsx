import type { ReactElement, ReactNode } from "react";

import { AppText } from "./AppText";
import { Column, Row } from "./Stacks";

interface SectionProps {
  title: string;
  description?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row>
        <Column gap="none" flex>
          <AppText variant="section" headingLevel={2}>
            {title}
          </AppText>
          {description ? <AppText color="muted">{description}</AppText> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
