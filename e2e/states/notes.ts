import { fill, openNight, openNote, openSettings, openTags, press, small } from './steps';
import type { ScreenState } from './steps';

const running = { ...small, experiment: 'running' } as const;
const finished = { scenario: 'nightWorker', experiment: 'finished' } as const;
const openExperiments = [openSettings, press(/^Experiments/)];

export const NOTES_STATES: Record<string, ScreenState> = {
  'note-sheet': {
    options: small,
    steps: [
      openNote,
      press('Coffee', 'checkbox'),
      fill('Note', 'Finished a film, then kept scrolling.'),
    ],
  },
  'note-sheet-errors': {
    options: small,
    steps: [openNote, fill('Note', 'Too long. '.repeat(30)), press('New tag'), press('Add')],
  },
  'note-sheet-extreme': {
    options: { scenario: 'extremeNight' },
    steps: [press('Edit note')],
  },
  'note-discard': {
    options: small,
    steps: [openNote, press('Coffee', 'checkbox'), press('Close')],
  },
  'note-delete': {
    options: { scenario: 'extremeNight' },
    steps: [openNight, press('Delete your note')],
  },
  'experiment-card': { options: running, now: new Date('2027-01-24T19:30:00-05:00') },
  'experiment-card-result': { options: finished },
  'experiment-running': { options: running, steps: [press(/^You’re trying/)] },
  'experiment-result': { options: finished, steps: [press(/^Your experiment has ended/)] },
  experiments: { options: finished, steps: openExperiments },
  'experiments-empty': { options: small, steps: openExperiments },
  'settings-tags': { options: { scenario: 'extremeNight' }, steps: openTags },
  'settings-tag-rename': {
    options: small,
    steps: [...openTags, press('Rename Coffee'), fill('Tag name', 'alcohol'), press('Save')],
  },
  'settings-tag-delete': { options: small, steps: [...openTags, press('Delete Coffee')] },
};
