export interface GroupErrorValues {
  groupNotFound: { groupId: string };
  tournamentNotFound: { tournamentId: string };
}
