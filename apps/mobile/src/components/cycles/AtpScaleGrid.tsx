import { ATP_POINTS_STEP, formatOrdinal, MIN_ATP_POINTS } from "@classcourt/domain";
import type { ReactElement } from "react";

import { AppText, Figure, Grid } from "../ui";

export const ATP_SCALE_RULE = `Each later position earns ${ATP_POINTS_STEP} points fewer. Every player gets at least ${MIN_ATP_POINTS}.`;

export function AtpScaleGrid({ atpScale }: { atpScale: readonly number[] }): ReactElement {
  return (
    <>
      <Grid columnCount={4}>
        {atpScale.map((points, index) => (
          <Figure key={index} label={formatOrdinal(index + 1)} value={points} />
        ))}
      </Grid>
      <AppText color="muted">{ATP_SCALE_RULE}</AppText>
    </>
  );
}
