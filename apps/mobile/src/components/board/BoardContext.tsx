import type { PlayerNames } from "@classcourt/domain";
import { createContext, use, type ReactElement, type ReactNode } from "react";

/** What the cards and tables of one tournament read. No field changes with a score. */
interface Board {
  tournamentId: string;
  groupId: string;
  names: PlayerNames;
  /** The width of the board inside its padding, in dp. */
  contentWidth: number;
  playerCount: number;
  /** Scroll offsets and bracket column indexes by view key. It outlives a tab and a side. */
  viewOffsets: Map<string, number>;
  onOpenMatch(tournamentId: string, matchId: string): void;
}

const BoardContext = createContext<Board | undefined>(undefined);

export function BoardProvider({
  tournamentId,
  groupId,
  names,
  contentWidth,
  playerCount,
  viewOffsets,
  onOpenMatch,
  children
}: Board & { children: ReactNode }): ReactElement {
  const board = { tournamentId, groupId, names, contentWidth, playerCount, viewOffsets, onOpenMatch };
  return <BoardContext value={board}>{children}</BoardContext>;
}

export function useBoard(): Board {
  const board = use(BoardContext);
  if (!board) throw new Error("useBoard requires a BoardProvider ancestor");
  return board;
}
