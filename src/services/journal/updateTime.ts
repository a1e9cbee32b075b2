/**
 * Returns the `updatedAt` of a row that replaces `previous`. It always increases, so that after
 * the clock was set back a restore still takes the later edit for the newer one.
 */
export function getUpdateTime(previous: { updatedAt: number } | undefined, now: number): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

/** Returns the earlier row and the later one. On a tie, `local` counts as the later. */
export function sortByUpdateTime<Row extends { updatedAt: number }>(
  local: Row,
  restored: Row,
): [Row, Row] {
  return restored.updatedAt > local.updatedAt ? [local, restored] : [restored, local];
}
