import { zodResolver } from '@hookform/resolvers/zod';
import { intersection, union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { getLabelKey, newLabelSchema, noteTextSchema } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { getNoteDraft } from '@/services/note.service';
import { listTagsByRecentUse } from '@/services/tag.service';
import { saveDraft } from '@/stores/notes/note.actions';
import { getJournal } from '@/stores/session/session';
import { useDates, useSession } from '@/stores/session/SessionContext';
import { useJournalQuery } from '@/stores/session/useJournalQuery';

const formSchema = z.object({
  tagLabels: z.array(z.string()),
  text: noteTextSchema,
  newLabel: z.string(),
});
export type NoteFormValues = z.infer<typeof formSchema>;

export interface NoteForm {
  control: Control<NoteFormValues>;
  /** The one night that `submitNote` saves. */
  nightId: DateKey;
  /** The user's tags, then those typed in this form, which exist only once the note is saved. */
  offeredLabels: string[];
  hasSavedNote: boolean;
  hasChanges: boolean;
  /** True when `selectNight(nextId)` would discard typed text. */
  wouldLoseText: (nextId: DateKey) => boolean;
  /** Loads the note of `nextId`. The draft keeps its new tags, and its text when both notes have none. */
  selectNight: (nextId: DateKey) => void;
  /** Selects the tag named in `newLabel`, new or existing. Returns false for an invalid label. */
  submitNewTag: () => boolean;
  submitNote: () => Promise<void>;
}

export function useNoteForm(initialNightId: DateKey, onSaved: () => void): NoteForm {
  const session = useSession();
  const tags = useJournalQuery(listTagsByRecentUse, useDates().tonightId);
  const [nightId, setNightId] = useState(initialNightId);
  const [saved, setSaved] = useState(() => getNoteDraft(getJournal(session), nightId));
  const [typedLabels, setTypedLabels] = useState<string[]>([]);
  const { control, setValue, setError, handleSubmit } = useForm<NoteFormValues>({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { ...saved, newLabel: '' },
  });
  const offeredLabels = union(
    tags.map(({ label }) => label),
    typedLabels,
  );
  const [tagLabels, text, newLabel] = useWatch({
    control,
    name: ['tagLabels', 'text', 'newLabel'],
  });
  const isTextChanged = text.trim() !== saved.text;

  function isNoteChanged(selectedLabels: string[]): boolean {
    return isTextChanged || xor(selectedLabels, saved.tagLabels).length > 0;
  }

  function canMoveText(nextId: DateKey): boolean {
    return saved.text === '' && getNoteDraft(getJournal(session), nextId).text === '';
  }

  function selectNight(nextId: DateKey): void {
    const next = getNoteDraft(getJournal(session), nextId);
    if (!canMoveText(nextId)) setValue('text', next.text, { shouldValidate: true });
    setValue('tagLabels', union(next.tagLabels, intersection(tagLabels, typedLabels)));
    setSaved(next);
    setNightId(nextId);
  }

  function submitNewTag(): boolean {
    const parsed = newLabelSchema.safeParse(newLabel);
    if (!parsed.success) {
      setError('newLabel', { message: parsed.error.issues[0]?.message });
      return false;
    }
    const key = getLabelKey(parsed.data);
    const label = offeredLabels.find((offered) => getLabelKey(offered) === key) ?? parsed.data;
    setTypedLabels([...typedLabels, label]);
    setValue('tagLabels', union(tagLabels, [label]));
    setValue('newLabel', '');
    return true;
  }

  async function submitNote(): Promise<void> {
    // A label that was typed but not added is meant to be part of the note.
    if (newLabel.trim() !== '' && !submitNewTag()) return;
    await handleSubmit((draft) => {
      if (!isNoteChanged(draft.tagLabels) || saveDraft(session, nightId, draft)) onSaved();
    })();
  }

  return {
    control,
    nightId,
    offeredLabels,
    hasSavedNote: saved.tagLabels.length > 0 || saved.text !== '',
    hasChanges: isNoteChanged(tagLabels) || newLabel.trim() !== '',
    wouldLoseText: (nextId) => isTextChanged && !canMoveText(nextId),
    selectNight,
    submitNewTag,
    submitNote,
  };
}
