import type { Tag } from '@/domain/notes';
import type { JournalView } from '@/services/journal/view';
import { listTags } from '@/services/tag.service';
import { useJournalQuery } from '../session/useJournalQuery';

export function useTags(): Tag[] {
  return useJournalQuery(queryTags);
}

function queryTags({ journal }: JournalView): Tag[] {
  return listTags(journal);
}
