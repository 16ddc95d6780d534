export interface CourtErrorValues {
  tooManyCourts: { courtCount: number };
}
