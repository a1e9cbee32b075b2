import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, listDates, shiftDate } from '@/domain/time';
import { saveExperimentFixture } from '../../dev/fixtures/saveExperimentFixture';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { createWatchSleep } from '../logic/samples';
import { TODAY } from '../logic/TestPhone';
import * as app from './driver';

function launchWithExperiment(name, nightCount = 30) {
  const adapters = app.createOnboarded(app.createNights(nightCount));
  saveExperimentFixture(openSupportedJournal(adapters.storage), name, TODAY);
  return app.launchApp(adapters);
}

async function advanceClock({ clock }: app.TestAdapters, durationMs: number) {
  clock.time += durationMs;
  await app.returnToForeground();
}

async function openTagPage(label: string) {
  await app.openTab('Settings');
  await app.press(/^Manage tags/);
  await app.press(label);
}

async function openExperiments() {
  await app.openTab('Settings');
  await app.press(/^Experiments/);
}

describe('"Try it" on a tip', () => {
  test('starts an experiment', async () => {
    await launchWithExperiment('none');
    await app.press('Try it');
    app.expectText('You’re trying · night 1 of 14');
  });

  test('creates no tag', async () => {
    const { storage } = await launchWithExperiment('none');
    await app.press('Try it');
    expect(openSupportedJournal(storage).tables.tags.listIds()).toHaveLength(6);
  });

  test('asks its first question that afternoon', async () => {
    const adapters = await launchWithExperiment('none');
    await app.press('Try it');
    app.expectNoText(/^Did you/);
    await advanceClock(adapters, 6 * HOUR_MS);
    app.expectText('Did you today?');
  });

  test('can be stopped before the first night', async () => {
    await launchWithExperiment('none');
    await app.press('Try it');
    await app.press('Trying it');
    await app.press('Stop experiment');
    await app.press('Stop it');
    app.expectText('Try it');
    app.expectNoText(/You’re trying/);
  });
});

describe('a running experiment', () => {
  test('keeps the answer for last night over a relaunch', async () => {
    const adapters = await launchWithExperiment('running');
    await app.press('Yes', 'radio');
    await app.relaunchApp(adapters);
    app.expectLabel('3 yes, 1 no, of 14 nights');
  });

  test('counts a night with the avoided tag as no', async () => {
    await launchWithExperiment('running');
    await app.press('Coffee', 'checkbox');
    app.expectText('No, tagged Coffee');
  });

  test('takes the answer for an earlier night', async () => {
    await launchWithExperiment('running');
    await app.press(/^You’re trying/);
    fireEvent.press(
      within(screen.getByLabelText('Fri – Sat, Mar 7')).getByRole('radio', { name: 'Yes' }),
    );
    await app.advanceTime();
    app.expectText('Night 5 of 14 · 3 yes, 1 no');
  });

  test('says what a result lacks once it is stopped', async () => {
    await launchWithExperiment('running');
    await app.press(/^You’re trying/);
    await app.press('Stop experiment');
    await app.press('Stop it');
    app.expectText('You answered yes for 2 nights. A result needs 7.');
  });

  test('ends by itself', async () => {
    await advanceClock(await launchWithExperiment('running'), 10 * DAY_MS);
    app.expectText('Your experiment has ended');
  });
});

describe('a finished experiment', () => {
  test('tells its result with both counts', async () => {
    await launchWithExperiment('finished');
    app.expectText('No clear difference');
    app.expectText('Deep sleep: 14 nights when you did it, against 16 before you started.');
  });

  test('tells its result only once', async () => {
    const adapters = await launchWithExperiment('finished');
    await app.press('Got it');
    await app.relaunchApp(adapters);
    app.expectNoText('Your experiment has ended');
  });

  test('can be read again from Settings, without a purchase', async () => {
    await launchWithExperiment('finished');
    await app.press('Got it');
    await openExperiments();
    await app.press(/^No coffee after 2:00.PM, No clear difference/);
    app.expectText(/14 nights when you did it/);
  });
});

test('an experiment with an hour more sleep on every night is a clear pattern', async () => {
  const adapters = await launchWithExperiment('none');
  await app.press('Try it');
  for (let dayCount = 1; dayCount <= 14; dayCount++) {
    const nights = listDates({ start: shiftDate(TODAY, 1), end: shiftDate(TODAY, dayCount) });
    const sleepSamples = [
      ...app.createNights(30),
      ...nights.flatMap((id) => createWatchSleep(id, 480)),
    ];
    adapters.health.setData({ sleepSamples, heartSamples: [] });
    await advanceClock(adapters, DAY_MS);
    await app.press('Yes', 'radio');
  }
  app.expectText('Clear pattern');
});

test('the empty list says how to start an experiment', async () => {
  await launchWithExperiment('none');
  await openExperiments();
  app.expectText('No experiments yet');
});

describe("a tag's page", () => {
  test('starts an experiment without the tag', async () => {
    await launchWithExperiment('none');
    await openTagPage('Alcohol');
    await app.press('Try 14 nights without it');
    app.expectText('Going without “Alcohol”');
  });

  test('replaces a running experiment after a confirmation', async () => {
    await launchWithExperiment('running');
    await openTagPage('Alcohol');
    await app.press('Try 14 nights without it');
    await app.press('Stop it and start this');
    await app.press('Past experiments');
    app.expectText(/Stopped$/);
  });

  test('offers no experiment before there are 7 nights', async () => {
    await launchWithExperiment('none', 6);
    await openTagPage('Alcohol');
    expect(screen.getByRole('button', { name: 'Try 14 nights without it' })).toBeDisabled();
  });
});
