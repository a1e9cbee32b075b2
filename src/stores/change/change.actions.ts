import type { DateKey } from '@/domain/time';
import * as changeService from '@/services/change.service';
import { commitWithConfirmation } from '../session/commitChange';
import type { Session } from '../session/session';

export function acceptChange(session: Session, since: DateKey): boolean {
  return commitWithConfirmation(session, 'This is your normal now', (journal, now) =>
    changeService.acceptChange(journal, since, now),
  );
}
