/** Counts the changes that have left the queue since it was last empty. */
export interface SendingProgress {
  sentCount: number;
  unsentCount: number;
}

export function updateSendingProgress(
  previous: SendingProgress,
  unsentCount: number,
): SendingProgress {
  const sentCount = previous.sentCount + Math.max(0, previous.unsentCount - unsentCount);
  return { sentCount: unsentCount === 0 ? 0 : sentCount, unsentCount };
}
