import { getCalendarDate } from "@classcourt/domain";
import { useState } from "react";

import { useApp } from "../../providers/AppProvider";
import { getTimestamp } from "../../state/getTimestamp";

/** The local date at mount, as YYYY-MM-DD. */
export function useToday(): string {
  const app = useApp();
  const [today] = useState(() => getCalendarDate(getTimestamp(app)));
  return today;
}
