/**
 * Returns the `updatedAt` of a row that replaces `previous`. It never decreases, so that after the
 * clock was set back a restore still takes the later edit for the newer one.
 */
export function getUpdateTime(previous: { updatedAt: number } | undefined, now: number): number {
  return Math.max(now, previous?.updatedAt ?? now);
}
