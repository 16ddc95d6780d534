import type { CourtErrorValues } from "../courts/errors";
import type { CsvErrorValues } from "../csv/errors";
import type { CycleErrorValues } from "../cycle/errors";
import type { DrawErrorValues } from "../draw/errors";
import type { GroupErrorValues } from "../group/errors";
import type { LadderErrorValues } from "../ladder/errors";
import type { RosterErrorValues } from "../roster/errors";
import type { ScoreErrorValues } from "../score/errors";
import type { TournamentErrorValues } from "../tournament/errors";
import { CodedError } from "./CodedError";

/** Maps every error code to the values that its error carries. Each topic declares its own codes. */
export type DomainErrorValues = CourtErrorValues &
  CsvErrorValues &
  CycleErrorValues &
  DrawErrorValues &
  GroupErrorValues &
  LadderErrorValues &
  RosterErrorValues &
  ScoreErrorValues &
  TournamentErrorValues;

type DomainErrorCode = keyof DomainErrorValues;

export class DomainError<Code extends DomainErrorCode = DomainErrorCode> extends CodedError<
  Code,
  DomainErrorValues[Code]
> {
  override readonly name = "DomainError";
}

export function throwIfError(error: DomainError | undefined): void {
  if (error) throw error;
}
