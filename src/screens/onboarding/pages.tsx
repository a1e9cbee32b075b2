import type { HealthWording } from '@/stores/health/healthWording';
import type { PageContent } from './components/OnboardingPage';
import {
  CrescentPicture,
  PhonePicture,
  UsualNightsPicture,
  WatchPicture,
} from './components/Pictures';

export const SLEEP_FOCUS_PAGE_INDEX = 2;

export function createPages(wording: HealthWording): PageContent[] {
  return [
    {
      picture: <CrescentPicture />,
      caption: '“You fell asleep 20 minutes earlier than usual and slept right through.”',
      title: 'Every night, explained',
      message:
        'Your watch records the night. Each morning you get a plain reading and one thing to try.',
    },
    {
      picture: <UsualNightsPicture />,
      caption: 'Each night is compared with your own usual, never with other people.',
      title: 'A journal, not a doctor',
      message:
        'Sleep Journal is not medical advice and makes no diagnosis. See a doctor about anything that persists.',
    },
    {
      picture: <WatchPicture />,
      caption: 'No watch? Add nights yourself, and follow your bedtime and time in bed.',
      title: wording.sleepFocusTitle,
      message: wording.sleepFocusSteps,
    },
    {
      picture: <PhonePicture />,
      caption: 'No account, no server and no analytics.',
      title: 'Stays on your phone',
      message: `Sleep Journal reads sleep and heart rate from ${wording.healthStoreName}, and keeps everything on this phone.`,
    },
  ];
}
