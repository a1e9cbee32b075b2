import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { UK_LOCALE } from '../../dev/FakeDevice';
import { createPhoneSleep, createWatchSleep } from '../logic/samples';
import { getPastDate, listRecentDates, TODAY } from '../logic/TestPhone';
import * as app from './driver';

describe('Today', () => {
  test('shows time in bed for a phone-only night', async () => {
    await app.launchApp(app.createOnboarded(createPhoneSleep(TODAY)));
    app.expectLabel('Time in bed, 8h 00m, No usual yet');
    app.expectText('Deep sleep and awakenings need a watch.');
  });

  test('offers the newest night when last night is missing', async () => {
    await app.launchApp(app.createOnboarded(createWatchSleep(getPastDate(3))));
    app.expectText('No sleep recorded last night.');
    await app.press(/^Fri – Sat, Mar 7/);
    app.expectText('Stages');
  });

  test('reads a new night on pull to refresh', async () => {
    const { health } = await app.launchApp(app.createOnboarded());
    health.setData({ sleepSamples: app.createNights(1), heartSamples: [] });
    await app.pullToRefresh();
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('reads a new night on return to the foreground', async () => {
    const { health } = await app.launchApp(app.createOnboarded());
    health.setData({ sleepSamples: app.createNights(1), heartSamples: [] });
    await app.returnToForeground();
    app.expectLabel(/^Duration, 7h 00m/);
  });

  test('follows the date while the app is open', async () => {
    const { clock } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    clock.time += DAY_MS;
    await app.advanceTime(MINUTE_MS);
    app.expectText('Wednesday, March 11');
    app.expectText('No sleep recorded last night.');
  });

  test("follows a change of the phone's clock format", async () => {
    const { device } = await app.launchApp(app.createOnboarded(app.createNights(3)));
    device.locale = UK_LOCALE;
    await app.returnToForeground();
    app.expectText(/You fell asleep at 23:00/);
  });

  test('opens a night from the strip of the last seven', async () => {
    await app.launchApp(app.createOnboarded(app.createNights(20)));
    await app.press('Thursday, March 5, score 100');
    app.expectText('Wed – Thu, Mar 5');
  });
});

/** Returns `count` nights that end the day before `TODAY`. */
function createEarlierNights(count, createSleep = (nightId) => createWatchSleep(nightId, 420)) {
  return listRecentDates(count + 1)
    .slice(0, -1)
    .flatMap(createSleep);
}

describe('a watch night of 6 hours against a usual 7', () => {
  beforeEach(() =>
    app.launchApp(
      app.createOnboarded([...createEarlierNights(19), ...createWatchSleep(TODAY, 360)]),
    ),
  );

  test('the card shows the conclusion, the duration and the usual score', () => {
    app.expectText('Shorter than usual');
    app.expectText('asleep · usually 7h 00m');
    app.expectText('Your usual score is 100');
    app.expectLabel('Asleep from 11:00 PM to 5:00 AM');
  });

  test("the reading's key figure is a text of its own", () => {
    app.expectText(/^You slept 1 hour less than usual\./);
    app.expectText('1 hour less');
  });

  test('the ring opens the score', async () => {
    await app.press('Sleep score 93 of 100');
    app.expectText('42.9 of 50');
  });

  test('the rest of the card opens the night', async () => {
    await app.press('Open this night');
    app.expectText('Mon – Tue, Mar 10');
  });

  test('trying the tip turns it into the experiment', async () => {
    await app.press('Try it');
    app.expectText('Keep to your experiment');
    app.expectNoText('Try tonight');
  });

  test("a tag's row opens the tag's page", async () => {
    await app.press('Coffee', 'checkbox');
    await app.press('You tagged this night Coffee.');
    expect(screen.getByRole('heading', { name: 'Coffee' })).toBeOnTheScreen();
  });
});

test('the seventh night says that scores start tomorrow', async () => {
  await app.launchApp(app.createOnboarded(app.createNights(7)));
  app.expectText('Scores start tomorrow');
});

test("a first watch night's card and chips show the time in bed that the reading compares", async () => {
  const samples = [
    ...listRecentDates(20).flatMap(createPhoneSleep),
    ...createWatchSleep(TODAY, 420),
  ];
  await app.launchApp(app.createOnboarded(samples));
  app.expectText('in bed · usually 8h 00m');
  app.expectText('7h 00m of it asleep');
  app.expectLabel('Time in bed, 8h 00m, The same as usual');
  app.expectLabel('Bedtime, 10:30 PM, The same as usual');
});

describe('without a watch', () => {
  test('there is no chip for what was not measured', async () => {
    await app.launchApp(app.createOnboarded(listRecentDates(20).flatMap(createPhoneSleep)));
    app.expectLabel(/^Bedtime, 10:30 PM/);
    expect(screen.queryByLabelText(/^(Deep sleep|Awakenings),/)).not.toBeOnTheScreen();
  });

  test('a missing night does not mention a watch', async () => {
    await app.launchApp(app.createOnboarded(createEarlierNights(10, createPhoneSleep)));
    app.expectText('No sleep recorded last night.');
    app.expectNoText(/watch/i);
  });

  test('one Save makes the usual times last night', async () => {
    await app.launchApp(app.createOnboarded(createEarlierNights(10, createPhoneSleep)));
    await app.press(/^Save · /);
    app.expectText(/^You went to bed at 10:30 PM and spent 8h 00m in bed/);
  });
});

describe('a user who sleeps from 08:30 to 15:30', () => {
  function createDaySleep(nightId) {
    return createWatchSleep(nightId, 420).map(({ start, end, ...sample }) => ({
      ...sample,
      start: start + 9.5 * HOUR_MS,
      end: end + 9.5 * HOUR_MS,
    }));
  }

  function launchAt(time: string) {
    const adapters = app.createOnboarded(createEarlierNights(10, createDaySleep));
    adapters.clock.time = Date.parse(`${TODAY}T${time}Z`);
    return app.launchApp(adapters);
  }

  test("still has yesterday's tip at bedtime", async () => {
    await launchAt('08:00');
    app.expectText('Try before your next sleep');
  });

  test('starts an experiment with the sleep that is about to begin', async () => {
    await launchAt('08:00');
    await app.press('Try it');
    app.expectText('Done it since you woke?');
  });

  test('chooses between the latest and the next sleep in the note sheet', async () => {
    await launchAt('08:00');
    await app.press('Add note');
    expect(screen.getByRole('radio', { name: 'Next sleep' })).toBeChecked();
  });

  test("is told in the afternoon that today's sleep is missing", async () => {
    await launchAt('16:00');
    app.expectText('No sleep recorded today.');
  });
});

test('a month of short nights is only normal for these weeks', async () => {
  const samples = listRecentDates(70).flatMap((nightId, index) =>
    createWatchSleep(nightId, index < 38 ? 450 : 345),
  );
  await app.launchApp(app.createOnboarded(samples));
  await app.advanceTime(1000);
  app.expectText('Normal for these weeks');
  app.expectText(/Lately you have been sleeping 1h 45m less than before\.$/);
});

describe('a partial night', () => {
  beforeEach(() =>
    app.launchApp(
      app.createOnboarded([...createEarlierNights(19), ...createWatchSleep(TODAY, 86)]),
    ),
  );

  test('asks, and shows no score or comparison', () => {
    app.expectText('Only part of the night?');
    app.expectText('asleep, 11:00 PM – 12:26 AM');
    app.expectNoText(/usual|Score/i);
  });

  test('is marked in the week strip', () => {
    app.expectLabel('Tuesday, March 10, partial night');
  });

  test('is scored once the user confirms it', async () => {
    await app.press('That was the whole night');
    app.expectLabel('Sleep score 60 of 100');
  });
});
