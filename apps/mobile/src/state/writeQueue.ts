interface QueuedWrite {
  write: () => Promise<unknown>;
  coalesceKey: string | undefined;
  completion: Promise<unknown>;
}

/**
 * Runs `write` after every earlier write has settled, once, and settles as it does. When the last waiting
 * write has the same `coalesceKey`, `write` replaces it and both callers get its outcome.
 */
export type EnqueueWrite = <Result>(write: () => Promise<Result>, coalesceKey?: string) => Promise<Result>;

export function createWriteQueue(onPendingCountChange: (pendingCount: number) => void): EnqueueWrite {
  let tail: Promise<unknown> = Promise.resolve();
  let lastWaiting: QueuedWrite | undefined;
  let pendingCount = 0;

  return <Result>(write: () => Promise<Result>, coalesceKey?: string) => {
    if (coalesceKey !== undefined && lastWaiting?.coalesceKey === coalesceKey) {
      lastWaiting.write = write;
      return lastWaiting.completion as Promise<Result>;
    }
    const completion = tail.then(async () => {
      if (lastWaiting === queued) lastWaiting = undefined;
      try {
        return await queued.write();
      } finally {
        onPendingCountChange(--pendingCount);
      }
    });
    const queued: QueuedWrite = { write, coalesceKey, completion };
    lastWaiting = queued;
    tail = completion.catch(() => undefined);
    onPendingCountChange(++pendingCount);
    return completion as Promise<Result>;
  };
}
