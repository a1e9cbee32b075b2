import { getJournal, refreshView, type Session } from '../session/session';

/** Returns a function that refreshes the view if a night has changed since it last did. */
export function createViewRefresher(session: Session): () => void {
  const { nights } = getJournal(session);
  let shownChangeCount = nights.changeCount;
  return () => {
    if (nights.changeCount === shownChangeCount) return;
    shownChangeCount = nights.changeCount;
    refreshView(session);
  };
}
