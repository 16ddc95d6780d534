import { getCalendarDate } from "@classcourt/domain";
import { useState } from "react";

import { useApp } from "../../providers/AppProvider";

/** The local date at mount, as YYYY-MM-DD. */
export function useToday(): string {
  const { clock } = useApp().services;
  const [today] = useState(() => getCalendarDate(clock.getNow().toISOString()));
  return today;
}
