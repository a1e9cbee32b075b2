import { zodResolver } from '@hookform/resolvers/zod';
import { union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { noteTextSchema, tagLabelSchema } from '@/domain/notes';
import type { DateKey } from '@/domain/time';
import { getNote, type NoteDraft } from '@/services/note.service';
import { addTag } from '@/stores/notes/tag.actions';
import { saveNotes } from '@/stores/notes/note.actions';
import { getJournal } from '@/stores/session/session';
import { useSession } from '@/stores/session/SessionContext';

const formSchema = z.object({
  /** One draft for each night that the sheet offers, so that switching nights loses nothing. */
  drafts: z.array(z.object({ tagIds: z.array(z.string()), text: noteTextSchema })),
  newLabel: z.string(),
});
type FormValues = z.infer<typeof formSchema>;

export interface NoteForm {
  form: UseFormReturn<FormValues>;
  /** The index of the night being edited, in the `nightIds` of `useNoteForm`. */
  draftIndex: number;
  selectDraft: (index: number) => void;
  isEditingSavedNote: boolean;
  /** Selects the tag named in `newLabel`, new or existing. Returns false on a failure. */
  submitNewTag: () => boolean;
  submitNotes: () => Promise<void>;
}

export function useNoteForm(
  nightIds: DateKey[],
  initialIndex: number,
  onSaved: () => void,
): NoteForm {
  const session = useSession();
  const [draftIndex, selectDraft] = useState(initialIndex);
  const [savedDrafts] = useState(() =>
    nightIds
      .map((nightId) => getNote(getJournal(session), nightId))
      .map((note): NoteDraft => ({ tagIds: note?.tagIds ?? [], text: note?.text ?? '' })),
  );
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { drafts: savedDrafts, newLabel: '' },
  });

  function submitNewTag(): boolean {
    const label = tagLabelSchema.safeParse(form.getValues('newLabel'));
    if (!label.success) {
      form.setError('newLabel', { message: label.error.issues[0]?.message });
      return false;
    }
    const tag = addTag(session, label.data);
    if (!tag) return false;
    const field = `drafts.${draftIndex}.tagIds` as const;
    form.setValue(field, union(form.getValues(field), [tag.id]), { shouldDirty: true });
    form.setValue('newLabel', '', { shouldDirty: true });
    return true;
  }

  function saveChangedDrafts({ drafts }: FormValues): void {
    const changedDrafts = new Map<DateKey, NoteDraft>();
    nightIds.forEach((nightId, index) => {
      const draft = drafts[index];
      if (draft && !isEqual(draft, savedDrafts[index])) changedDrafts.set(nightId, draft);
    });
    if (changedDrafts.size === 0 || saveNotes(session, changedDrafts)) onSaved();
  }

  async function submitNotes(): Promise<void> {
    // A label that was typed but not added is meant to be part of the note.
    if (form.getValues('newLabel').trim() !== '' && !submitNewTag()) return;
    await form.handleSubmit(saveChangedDrafts, (errors) =>
      selectDraft(
        Math.max(
          nightIds.findIndex((_, index) => errors.drafts?.[index]),
          0,
        ),
      ),
    )();
  }

  const savedDraft = savedDrafts[draftIndex];
  const isEditingSavedNote = !isEqual(savedDraft, { tagIds: [], text: '' });
  return { form, draftIndex, selectDraft, isEditingSavedNote, submitNewTag, submitNotes };
}
