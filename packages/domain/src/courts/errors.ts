export interface CourtErrorValues {
  tooManyCourts: { courtCount: number };
  tooFewCourts: { courtCount: number };
}
