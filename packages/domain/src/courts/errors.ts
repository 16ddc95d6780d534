export interface CourtErrorValues {
  tooManyCourts: { courtCount: number };
  tooFewCourts: { courtCount: number };
  courtNotFound: { court: number };
  courtDuplicated: { court: number };
  playerOnCourt: { court: number };
  matchNotOnCourt: { matchId: string };
  noReplacementMatch: { court: number };
}
