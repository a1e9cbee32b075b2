import { press, fill, openNote, openTags, small, type ScreenState } from './steps';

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
    steps: [press('Edit last night’s note')],
  },
  'note-discard': {
    options: small,
    steps: [openNote, press('Coffee', 'checkbox'), press('Close')],
  },
  'note-delete': {
    options: { scenario: 'extremeNight' },
    steps: [press('Delete last night’s note')],
  },
  'settings-tags': { options: { scenario: 'extremeNight' }, steps: openTags },
  'settings-tag-rename': {
    options: small,
    steps: [...openTags, press('Rename Coffee'), fill('Tag name', 'alcohol'), press('Save')],
  },
  'settings-tag-delete': { options: small, steps: [...openTags, press('Delete Coffee')] },
};
