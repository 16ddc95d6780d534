import type { Group } from "@classcourt/domain";
import type { ReactElement } from "react";

import { ListCard } from "../ui";
import type { ExportMenu } from "./exportMenu";
import { ReportRow } from "./ReportRow";
import { SchoolExportRow } from "./SchoolExportRow";

interface ExportListProps {
  group: Group;
  menu: ExportMenu;
  /** A first row, which names the subject. */
  header?: ReactElement;
}

export function ExportList({ group, menu, header }: ExportListProps): ReactElement {
  return (
    <ListCard>
      {header}
      {menu.options.map((option) => (
        <ReportRow key={option.title} option={option} />
      ))}
      {menu.schoolSource && <SchoolExportRow group={group} source={menu.schoolSource} />}
    </ListCard>
  );
}
