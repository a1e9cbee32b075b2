import { useSessionState } from '../session/SessionContext';

interface NightPhrases {
  name: string;
  noteTitle: string;
  experimentQuestion: string;
}

interface NightWording {
  lastNight: NightPhrases;
  tonight: NightPhrases;
  missingNightTitle: string;
}

const NIGHT_SLEEPER_WORDING: NightWording = {
  lastNight: {
    name: 'Last night',
    noteTitle: 'Last night’s note',
    experimentQuestion: 'Did you yesterday?',
  },
  tonight: { name: 'Tonight', noteTitle: 'Tonight’s note', experimentQuestion: 'Did you today?' },
  missingNightTitle: 'No sleep recorded last night.',
};

const DAY_SLEEPER_WORDING: NightWording = {
  lastNight: {
    name: 'Latest sleep',
    noteTitle: 'Note on your latest sleep',
    experimentQuestion: 'Did you before sleeping?',
  },
  tonight: {
    name: 'Next sleep',
    noteTitle: 'Note for your next sleep',
    experimentQuestion: 'Done it since you woke?',
  },
  missingNightTitle: 'No sleep recorded today.',
};

/** Returns the words for last night and tonight, which differ for a day sleeper. */
export function useNightWording(): NightWording {
  const isDaySleeper = useSessionState(({ view }) => view.dayWakeMinute !== null);
  return isDaySleeper ? DAY_SLEEPER_WORDING : NIGHT_SLEEPER_WORDING;
}
