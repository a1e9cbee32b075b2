import { omit } from 'es-toolkit/object';
import { getSettings } from '@/services/journal/journal';
import { getNote } from '@/services/note.service';
import { listTags } from '@/services/tag.service';
import type { TestPhone } from './TestPhone';

/** Returns each night with its timeline and heart rate, without how and when it was stored. */
export function readNights(phone: TestPhone) {
  const { nights } = phone.journal;
  return phone.listNights().map((night) => ({
    ...omit(night, ['origin', 'importedAt']),
    isManual: night.origin === 'manual',
    timeline: nights.getTimeline(night.id),
    heart: nights.getHeartSamples(night.id),
  }));
}

/** Returns all that an export has to preserve. */
export function readJournal(phone: TestPhone) {
  const { journal } = phone;
  const { notes, manualNights, corrections, exclusions, experiments, acceptedChanges } =
    journal.tables;
  return {
    nights: readNights(phone),
    tags: listTags(journal),
    notes: notes.listIds().flatMap((id) => getNote(journal, id) ?? []),
    manualNights: manualNights.listRows(),
    corrections: corrections.listRows(),
    exclusions: exclusions.listIds().map((id) => ({ id, ...exclusions.getRow(id) })),
    experiments: experiments.listRows(),
    acceptedChanges: acceptedChanges.listRows(),
    preferredSourceName: getSettings(journal).preferredSourceName,
  };
}

/** Returns every stored value, including those that remain in a cleared file, as one text. */
export function readRawStorage({ storage }: TestPhone): string {
  const entries = [...storage.files.values()].flatMap((values) => [...values]);
  return [...entries.flat(), ...[...storage.residue.values()].flat()].join('\n');
}
