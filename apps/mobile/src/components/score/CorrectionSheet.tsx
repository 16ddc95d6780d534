import {
  formatCount,
  getMatchResult,
  type CorrectionOptions,
  type CorrectionPreview,
  type Match,
  type PlayerNames
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { bindInitials } from "../../messages/courtMessages";
import { describeResult, formatSideNames, getSideNames } from "../../messages/scoreMessages";
import { Button, ErrorNotice, ListCard, ListRow, Notice, Row, Sheet } from "../ui";

interface CorrectionSheetProps {
  /** The change, in the teacher's words. */
  description: string;
  preview: CorrectionPreview;
  names: PlayerNames;
  onConfirm(options: CorrectionOptions): Promise<void>;
  onCancel(): void;
}

function DiscardedResultRow({ match, names }: { match: Match; names: PlayerNames }): ReactElement {
  const sideNames = getSideNames(match, names);
  const result = getMatchResult(match);
  return (
    <ListRow
      title={bindInitials(formatSideNames(sideNames))}
      description={result && `${match.label}\n${describeResult(result, sideNames)}`}
    />
  );
}

/** The warning before a correction that a played match depends on. */
export function CorrectionSheet({
  description,
  preview: { discardedMatches, canKeepBracket },
  names,
  onConfirm,
  onCancel
}: CorrectionSheetProps): ReactElement {
  const { runAction, isPending, error } = useAction("inline");
  const hasDiscards = discardedMatches.length > 0;
  const resultCountText = formatCount(discardedMatches.length, "result");
  const footer = (
    <>
      <ErrorNotice error={error} />
      {canKeepBracket && (
        <Button
          blocksDoubleTap
          variant="primary"
          label="Keep the bracket"
          isPending={isPending}
          onPress={() => runAction(() => onConfirm({ keepsBracket: true }))}
        />
      )}
      <Row wrap>
        <Button flex size="large" label="Cancel" isDisabled={isPending} onPress={onCancel} />
        <Button
          flex
          blocksDoubleTap
          size="large"
          variant={canKeepBracket ? "danger" : hasDiscards ? "destructive" : "primary"}
          label={hasDiscards ? `Discard ${resultCountText}` : "Confirm"}
          isPending={isPending && !canKeepBracket}
          onPress={() => runAction(() => onConfirm({}))}
        />
      </Row>
    </>
  );
  return (
    <Sheet title="Later matches are already played" subtitle={description} onClose={onCancel} footer={footer}>
      {canKeepBracket && (
        <Notice
          tone="accent"
          message="Keep the bracket to change only this score and the pool table. The qualifiers and later results stay, even after other pool corrections."
        />
      )}
      {hasDiscards ? (
        <>
          <Notice
            tone="warning"
            message={`${canKeepBracket ? "Otherwise, this" : "This"} correction discards ${resultCountText}:`}
          />
          <ListCard>
            {discardedMatches.map((match) => (
              <DiscardedResultRow key={match.id} match={match} names={names} />
            ))}
          </ListCard>
        </>
      ) : (
        <Notice tone="success" message="No result will be discarded: the same players still meet." />
      )}
    </Sheet>
  );
}
